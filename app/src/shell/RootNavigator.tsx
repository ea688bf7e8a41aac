import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayProvider } from '../components';
import { navigationRef } from '../navigation/navigation-ref';
import { useSession } from '../store/session';
import { useTheme } from '../theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

/** Makes a browser's back button go back a screen. No screen has an address of its own. */
const ONE_ADDRESS = {
  prefixes: [],
  getInitialURL: () => null,
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

export function RootNavigator(): ReactNode {
  const token = useSession((state) => state.session?.token);
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...colors, background: colors.page, notification: colors.primary },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={ONE_ADDRESS}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        {token ? <SignedInStack token={token} /> : <SignedOutStack />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
