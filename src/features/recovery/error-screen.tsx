import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useExportBackup } from '../../components/use-export-backup';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { RecoveryLayout } from './recovery-layout';

interface ErrorScreenProps {
  onRetry(): void;
  onOpenSettings?(): void;
}

/** Replaces content that threw while rendering. It exports without mounting another screen. */
export function ErrorScreen({ onRetry, onOpenSettings }: ErrorScreenProps): ReactElement {
  const exportBackup = useExportBackup();
  return (
    <RecoveryLayout cause="unexpected" onRetry={onRetry}>
      {onOpenSettings && (
        <Button
          variant="secondary"
          icon={Settings2}
          label={t('recovery.unexpected.openSettings')}
          onPress={onOpenSettings}
        />
      )}
      <Button
        variant="secondary"
        icon={Share}
        label={t('backup.export.button')}
        onPress={exportBackup}
      />
    </RecoveryLayout>
  );
}
