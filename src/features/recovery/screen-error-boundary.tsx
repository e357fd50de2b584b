import { useNavigation, useRoute } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { onboardingStepAtom } from '../../state/profile';
import { useServices } from '../../state/store';
import { ErrorScreen } from './error-screen';

/** Confines a rendering error to its screen, so that the navigator and other screens still work. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  return (
    <ErrorBoundary onError={services.logError} FallbackComponent={ScreenFallback}>
      {children}
    </ErrorBoundary>
  );
}

function ScreenFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const onboardingStep = useAtomValue(onboardingStepAtom);
  const canOpenSettings = onboardingStep === 'complete' && route.name !== 'Settings';
  return (
    <ErrorScreen
      onRetry={resetErrorBoundary}
      onOpenSettings={
        canOpenSettings
          ? () => navigation.navigate('Settings', undefined, { pop: true })
          : undefined
      }
    />
  );
}
