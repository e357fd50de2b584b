import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { t } from '../../i18n/i18n';
import type { Services } from '../../services';
import { Button } from '../../ui/button';
import { RecoveryLayout } from './recovery-layout';

interface DatabaseErrorScreenProps {
  /** A prop, because useServices and useSubmit need the store, which needs an open database. */
  services: Services;
  onRetry(): void;
}

export function DatabaseErrorScreen({ services, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<void>, failureMessage: string): Promise<void> {
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      services.logError(error);
      services.showToast({ kind: 'error', title: failureMessage });
    }
    setIsBusy(false);
  }

  async function archiveAfterConfirmation(): Promise<void> {
    const isConfirmed = await services.showConfirmation({
      title: t('recovery.archive.title'),
      message: t('recovery.archive.message'),
      confirmLabel: t('recovery.archive.button'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.archiveDatabase();
      onRetry();
    }
  }

  return (
    <RecoveryLayout cause="database" onRetry={onRetry}>
      <Button
        variant="secondary"
        icon={Share}
        label={t('recovery.share.button')}
        isDisabled={isBusy}
        onPress={() => runAction(services.sharer.shareDatabaseFile, t('recovery.share.failed'))}
      />
      <Button
        variant="destructive"
        label={t('recovery.archive.button')}
        isDisabled={isBusy}
        onPress={() => runAction(archiveAfterConfirmation, t('recovery.archive.failed'))}
      />
    </RecoveryLayout>
  );
}
