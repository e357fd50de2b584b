import { useSetAtom } from 'jotai';

import { t } from '../i18n/i18n';
import { exportBackupAtom } from '../state/backup';
import { useServices } from '../state/store';
import { useSubmit } from './use-submit';

/** Returns an action that warns that a backup is unencrypted and, if confirmed, shares one. */
export function useExportBackup(): () => Promise<void> {
  const services = useServices();
  const exportBackup = useSetAtom(exportBackupAtom);
  return useSubmit(
    async () => {
      const isConfirmed = await services.showConfirmation({
        title: t('backup.export.warningTitle'),
        message: t('backup.export.warningMessage'),
        confirmLabel: t('backup.export.confirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: false,
      });
      if (isConfirmed) {
        await exportBackup();
      }
    },
    { failureMessage: t('backup.export.failed') },
  );
}
