import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider, ToastHost } from './components';
import { PendingLinkProvider } from './navigation/links/PendingLinkProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Crash';
import { ServicesContext } from './services/ServicesContext';
import { SessionProvider } from './session';
import { StampQueueProvider, StampSync } from './stamp-queue';
import { fontAssets, ThemeProvider } from './theme';

// RootNavigator hides the splash screen once the session and the cache are restored.
SplashScreen.preventAutoHideAsync();

/** `services` holds everything that reaches outside the app; see `createServices`. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ServicesContext value={services}>
            <PendingLinkProvider>
              <StampQueueProvider>
                {/* Inside PendingLinkProvider, so that a retry does not reopen the initial URL. */}
                <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
                  <SessionProvider>
                    <StampSync />
                    <ConfirmProvider>
                      <RootNavigator />
                    </ConfirmProvider>
                  </SessionProvider>
                </ErrorBoundary>
              </StampQueueProvider>
            </PendingLinkProvider>
          </ServicesContext>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

App.propTypes = { services: PropTypes.object.isRequired };
