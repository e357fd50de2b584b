import { t } from '../i18n/i18n';
import { useServices } from '../state/store';
import { useSubmit } from './use-submit';

/** Returns the Banner action that opens this app's page in the system settings. */
export function useSystemSettingsAction(): { label: string; onPress(): void } {
  const services = useServices();
  const onPress = useSubmit(() => services.openSystemSettings(), {
    failureMessage: t('common.openSystemSettingsFailed'),
  });
  return { label: t('common.openSystemSettings'), onPress };
}
