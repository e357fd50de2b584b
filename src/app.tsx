import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Provider as StoreProvider } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabaseErrorScreen } from './features/recovery/database-error-screen';
import { ErrorScreen } from './features/recovery/error-screen';
import { RootNavigator } from './navigation/root-navigator';
import type { Services } from './services';
import { startClock } from './state/clock';
import { startLocationUpdates } from './state/device-location';
import type { AppStore } from './state/store';
import { useAppStore } from './state/use-app-store';
import { ThemeContext, useSystemTheme } from './ui/theme';
import { HapticContext } from './ui/touchable';
import { FONT_SOURCES } from './ui/typography';

export function App({ services }: { services: Services }): ReactElement {
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <HapticContext value={services.playHaptic}>
            <StatusBar style="auto" />
            <ThemeContext value={theme}>
              <AppLoader services={services} />
            </ThemeContext>
          </HapticContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the database have loaded or failed. */
function AppLoader({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const storeState = useAppStore(services);
  const isLoading = storeState.status === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      services.hideSplashScreen();
    }
  }, [isLoading, services]);

  useEffect(() => {
    if (fontError) {
      services.logError(fontError);
    }
  }, [fontError, services]);

  if (isLoading) {
    return null;
  }
  if (storeState.status === 'failed') {
    return <DatabaseErrorScreen services={services} onRetry={storeState.reopen} />;
  }
  return <AppContent services={services} store={storeState.store} />;
}

function AppContent({ services, store }: { services: Services; store: AppStore }): ReactElement {
  useEffect(() => startClock(store), [store]);
  useEffect(() => startLocationUpdates(store), [store]);

  return (
    <StoreProvider store={store}>
      <ErrorBoundary
        onError={services.logError}
        fallbackRender={({ resetErrorBoundary }) => <ErrorScreen onRetry={resetErrorBoundary} />}
      >
        <RootNavigator />
      </ErrorBoundary>
    </StoreProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
