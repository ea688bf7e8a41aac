import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HomeScreen } from './screens/home/HomeScreen';
import { ServicesContext, type Services } from './services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <HomeScreen />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
