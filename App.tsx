import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import UiProvider from './components/UiProvider';
import ErrorBoundary from './context/ErrorBoundary';
import { ServicesContext } from './context/ServicesContext';
import ThemeProvider from './context/ThemeProvider';
import RootNavigator from './navigation/RootNavigator';
import RebuildScreen from './screens/startup/RebuildScreen';
import RecoveryScreen from './screens/startup/RecoveryScreen';
import { useStartup } from './screens/startup/useStartup';
import { fontSources } from './styles/fonts';
import type { NavigationRef } from './navigation/RootNavigator';
import type { Services } from './models/services/services';
import type { StartupOptions } from './screens/startup/useStartup';

type AppProps = StartupOptions & {
  services: Services;
  /** Receives the navigation container, for an entry point that opens routes itself. */
  navigationRef?: NavigationRef;
  /** Called when there is a screen to show in place of the splash screen. */
  onReady?: () => void;
};

export default function App({
  services,
  navigationRef,
  onReady,
  ...options
}: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { state, retry } = useStartup(options);

  const isReady =
    (areFontsLoaded || fontError !== null) && state.phase !== 'opening';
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
            {state.phase === 'rebuilding' && (
              <RebuildScreen fraction={state.fraction} />
            )}
            {state.phase === 'failed' && (
              <RecoveryScreen
                variant="migration"
                detail={state.detail}
                onRetry={retry}
              />
            )}
            {state.phase === 'ready' && (
              <Provider store={state.store}>
                <RootNavigator ref={navigationRef} />
              </Provider>
            )}
          </ErrorBoundary>
        </UiProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
