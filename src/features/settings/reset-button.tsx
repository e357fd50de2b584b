import { useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useConfirmedDelete } from '../../components/use-confirmed-delete';
import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { useServices } from '../../state/store';
import { Button } from '../../ui/button';
import { deleteNotificationsAndFiles, resetDatabaseAtom } from './reset';

export function ResetButton(): ReactElement {
  const services = useServices();
  const resetDatabase = useSetAtom(resetDatabaseAtom);

  const submitCleanup = useSubmit(() => deleteNotificationsAndFiles(services), {
    successMessage: t('settings.reset.succeeded'),
    failureMessage: t('settings.reset.cleanupFailed'),
  });
  const confirmReset = useConfirmedDelete(
    {
      title: t('settings.reset.title'),
      message: t('settings.reset.message'),
      confirmLabel: t('settings.reset.confirm'),
    },
    async () => {
      resetDatabase();
      await submitCleanup();
    },
  );

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={t('settings.reset.button')}
      onPress={confirmReset}
    />
  );
}
