import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

interface ErrorScreenProps {
  cause: 'database' | 'unexpected';
  onRetry(): void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen safeEdges={['top', 'bottom']}>
      <EmptyState
        icon={LifeBuoy}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
