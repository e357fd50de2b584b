import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';

interface RecoveryLayoutProps {
  cause: 'database' | 'unexpected';
  onRetry(): void;
  /** The actions that follow the retry button. */
  children: ReactNode;
}

export function RecoveryLayout({ cause, onRetry, children }: RecoveryLayoutProps): ReactElement {
  return (
    <Screen safeEdges={['top', 'bottom']}>
      <EmptyState
        icon={LifeBuoy}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      >
        <Column gap="sm" style={styles.actions}>
          <Button icon={RotateCw} label={t('common.tryAgain')} onPress={onRetry} />
          {children}
        </Column>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch' },
});
