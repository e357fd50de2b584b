import { useSetAtom } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import { MAXIMUM_BACKUP_BYTES } from '../database/backup/parse-backup';
import { t } from '../i18n/i18n';
import { type BackupFileError, type BackupPickResult, pickBackupAtom } from '../state/backup';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { RestoreSheet } from './restore-sheet';
import { useSubmit } from './use-submit';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Opens the file picker, then shows the backup's contents or the reason for rejecting it. */
export function RestoreButton({ label }: { label: string }): ReactElement {
  const pickBackup = useSetAtom(pickBackupAtom);
  const [result, setResult] = useState<BackupPickResult | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const submitPick = useSubmit(
    async () => {
      setIsPicking(true);
      setResult(await pickBackup().finally(() => setIsPicking(false)));
    },
    { failureMessage: t('backup.restore.pickerFailed') },
  );

  return (
    <>
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={label}
        isBusy={isPicking}
        onPress={submitPick}
      />
      {result && 'error' in result && (
        <FileErrorSheet {...result} onClose={() => setResult(null)} />
      )}
      {result && 'backup' in result && <RestoreSheet {...result} onClose={() => setResult(null)} />}
    </>
  );
}

function FileErrorSheet({
  error,
  onClose,
}: {
  error: BackupFileError;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet
      title={t(`backup.errors.${error.cause}.title`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="textSecondary">{describeFileError(error)}</Text>
      <Banner icon={ShieldCheck} message={t('backup.errors.nothingChanged')} />
    </Sheet>
  );
}

function describeFileError(error: BackupFileError): string {
  switch (error.cause) {
    case 'invalidField':
      return t('backup.errors.invalidField.message', { path: error.path });
    case 'tooLarge':
      return t('backup.errors.tooLarge.message', {
        megabytes: MAXIMUM_BACKUP_BYTES / BYTES_PER_MEGABYTE,
      });
    default:
      return t(`backup.errors.${error.cause}.message`);
  }
}
