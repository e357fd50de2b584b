import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { RestoreButton } from '../../components/restore-button';
import { useExportBackup } from '../../components/use-export-backup';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeader } from '../../ui/page-header';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function BackupScreen(): ReactElement {
  const exportBackup = useExportBackup();
  return (
    <Screen>
      <PageHeader
        planet="moon"
        icon={Archive}
        title={t('backup.title')}
        message={t('backup.message')}
      />
      <Card>
        <Section title={t('backup.export.title')}>
          <Text color="textSecondary">{t('backup.export.message')}</Text>
          <Button icon={Share} label={t('backup.export.button')} onPress={exportBackup} />
        </Section>
      </Card>
      <Card>
        <Section title={t('backup.restore.title')}>
          <Text color="textSecondary">{t('backup.restore.message')}</Text>
          <RestoreButton label={t('backup.restore.button')} />
        </Section>
      </Card>
    </Screen>
  );
}
