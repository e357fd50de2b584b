import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import type { MergeCounts } from '../database/backup/merge-rows';
import type { BackupSummary } from '../database/backup/summarize-backup';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { type PickedBackup, restoreBackupAtom } from '../state/backup';
import { storedProfileAtom } from '../state/profile';
import { useServices } from '../state/store';
import { useTimeFormatter } from '../state/time-formatter';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ValueRow } from '../ui/value-row';
import { BirthDetailsChoice } from './birth-details-choice';
import { formatBirthDateTime } from './format-birth';
import { useSubmit } from './use-submit';

interface RestoreSheetProps extends PickedBackup {
  onClose(): void;
}

export function RestoreSheet({ backup, summary, onClose }: RestoreSheetProps): ReactElement {
  const services = useServices();
  const { formatDate, formatTime } = useTimeFormatter();
  const storedProfile = useAtomValue(storedProfileAtom);
  const restoreBackup = useSetAtom(restoreBackupAtom);
  const [replacesProfile, setReplacesProfile] = useState(false);

  const submitRestore = useSubmit(
    () => {
      const counts = restoreBackup(backup, { replacesProfile });
      services.showToast({ kind: 'success', title: describeMerge(counts) });
      onClose();
    },
    { failureMessage: t('backup.restore.failed'), isSingleUse: true },
  );

  return (
    <Sheet
      title={t('backup.summary.title')}
      onClose={onClose}
      footer={<Button label={t('backup.summary.confirm')} onPress={submitRestore} />}
    >
      <Text color="textSecondary">
        {t('backup.summary.message', {
          date: formatDate(summary.exportedAt, 'long'),
          time: formatTime(summary.exportedAt),
        })}
      </Text>
      {summary.hasDifferentBirthDetails && storedProfile && summary.profile && (
        <BirthDetailsChoice
          storedProfile={storedProfile}
          backupProfile={summary.profile}
          replacesProfile={replacesProfile}
          onChange={setReplacesProfile}
        />
      )}
      <BackupContents summary={summary} />
    </Sheet>
  );
}

function BackupContents({ summary }: { summary: BackupSummary }): ReactElement {
  const timeFormatter = useTimeFormatter();
  const { profile, journalEntryCount, eventCount, analysisCount } = summary;
  return (
    <ListCard>
      {profile && !summary.hasDifferentBirthDetails && (
        <ListRow
          leading={<PlanetAvatar planet="sun" />}
          title={profile.name ?? t('profile.unnamed')}
          subtitle={joinDetails([
            formatBirthDateTime(profile.birth, timeFormatter),
            profile.birth.city.name,
          ])}
        />
      )}
      <ValueRow label={t('backup.summary.journalEntries')} value={String(journalEntryCount)} />
      <ValueRow label={t('backup.summary.events')} value={String(eventCount)} />
      <ValueRow label={t('backup.summary.analyses')} value={String(analysisCount)} />
    </ListCard>
  );
}

function describeMerge({ addedCount, updatedCount }: MergeCounts): string {
  return t('backup.restore.succeeded', { count: addedCount + updatedCount });
}
