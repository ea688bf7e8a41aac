import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CacheProvider } from './api/CacheProvider';
import { clearStoredCache } from './api/stored-cache';
import { ErrorBoundary } from './ErrorBoundary';
import { ServicesContext, type Services } from './services';
import { RootNavigator } from './shell/RootNavigator';
import { useStartUp } from './shell/useStartUp';
import { useSession } from './store/session';
import { ThemeProvider, useFontsReady } from './theme';

export function App({ services }: { services: Services }): ReactNode {
  const ready = useStartUp(services);
  const fontsReady = useFontsReady(services);
  const userId = useSession((state) => state.session?.user.id);

  function onCrash(error: Error): void {
    services.crashReporter.record(error);
    // Were a cached answer the cause, every start would crash again.
    if (userId) clearStoredCache(userId).catch(services.crashReporter.record);
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary onCrash={onCrash}>
                {ready && (
                  <CacheProvider key={userId} userId={userId}>
                    {/* The cache is read while the fonts load. */}
                    {fontsReady && <RootNavigator />}
                  </CacheProvider>
                )}
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
