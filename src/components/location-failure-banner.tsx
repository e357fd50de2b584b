import { atom, useAtomValue } from 'jotai';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import { lacksLocationPermissionAtom, locationStatusAtom } from '../state/device-location';
import { settingsAtom } from '../state/settings';
import { Banner } from '../ui/banner';
import { useSystemSettingsAction } from './use-system-settings-action';

const locationFailureAtom = atom((get) => {
  const status = get(locationStatusAtom);
  if (status === 'denied' || status === 'failed') {
    return status;
  }
  const isRevoked = get(settingsAtom).usesDeviceLocation && get(lacksLocationPermissionAtom);
  return isRevoked ? 'denied' : null;
});

/** Explains a denied or failed location request, or a permission that was revoked later. */
export function LocationFailureBanner(): ReactElement | null {
  const failure = useAtomValue(locationFailureAtom);
  const systemSettingsAction = useSystemSettingsAction();
  if (failure === null) {
    return null;
  }
  return (
    <Banner
      tone="care"
      icon={LocateOff}
      title={t(`location.prompt.${failure}Title`)}
      message={t(`location.prompt.${failure}Message`)}
      action={failure === 'denied' ? systemSettingsAction : undefined}
    />
  );
}
