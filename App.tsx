import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import UiProvider from './components/UiProvider';
import ErrorBoundary from './context/ErrorBoundary';
import { ServicesContext } from './context/ServicesContext';
import ThemeProvider from './context/ThemeProvider';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/startup/RecoveryScreen';
import { fontSources } from './styles/fonts';
import type { NavigationRef } from './navigation/RootNavigator';
import type { Services } from './models/services/services';
import type { AppStore } from './store/createStore';

type AppProps = {
  services: Services;
  loadRuntime: () => Promise<{ store: AppStore }>;
  navigationRef?: NavigationRef;
  /** Called when there is a screen to show in place of the splash screen. */
  onReady?: () => void;
};

export default function App({
  services,
  loadRuntime,
  navigationRef,
  onReady,
}: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [store, setStore] = useState<AppStore | null>(null);
  const [startupError, setStartupError] = useState<string | null>(null);

  const start = useCallback(() => {
    loadRuntime().then(
      runtime => setStore(runtime.store),
      (error: unknown) => setStartupError(String(error)),
    );
  }, [loadRuntime]);
  useEffect(start, [start]);

  const isReady =
    (areFontsLoaded || fontError !== null) &&
    (store !== null || startupError !== null);
  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <UiProvider>
          <StatusBar />
          <ErrorBoundary
            renderFallback={(error, reset) => (
              <RecoveryScreen
                variant="crash"
                detail={String(error)}
                onRetry={reset}
              />
            )}
          >
            {store ? (
              <Provider store={store}>
                <RootNavigator ref={navigationRef} />
              </Provider>
            ) : (
              <RecoveryScreen
                variant="migration"
                detail={startupError ?? ''}
                onRetry={start}
              />
            )}
          </ErrorBoundary>
        </UiProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
