import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useHomes } from '../api/homes';
import { BrandHeader, QueryView, Screen, ScreenBannerContext } from '../components';
import type { StackParams } from '../navigation/types';
import { PresenceSync } from '../presence/PresenceSync';
import { OfflineBar } from '../realtime/OfflineBar';
import { useLiveConnection } from '../realtime/useLiveConnection';
import { LostHomeWatch } from '../screens/household/LostHomeWatch';
import { IncomingNotifications } from '../screens/notifications/IncomingNotifications';
import { stackScreens } from './stack-screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();
const screens = Object.entries(stackScreens) as [keyof StackParams, ComponentType][];
const banner = <OfflineBar />;

export function SignedInStack({ token }: { token: string }): ReactNode {
  useLiveConnection(token);
  const restoring = useIsRestoring();
  const hasHome = useHomes((homes) => homes.length > 0);

  if (restoring) return null;
  if (hasHome.data === undefined) {
    return (
      <Screen header={<BrandHeader />}>
        <QueryView query={hasHome}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ScreenBannerContext value={banner}>
      <Stack.Navigator
        initialRouteName={hasHome.data ? 'Tabs' : 'AddHome'}
        // Only a swipe from the edge goes back: the dial and schedule blocks are dragged sideways too.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <IncomingNotifications />
      <PresenceSync />
      <LostHomeWatch />
    </ScreenBannerContext>
  );
}
