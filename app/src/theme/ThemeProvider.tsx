import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { installerThemes, themes } from './themes';
import { useAppearance } from './useAppearance';
import { ThemeContext, useTheme } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppearance((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Navy headers and orange accents, so that installer mode is never mistaken for everyday use. */
export function InstallerTheme({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  // A notification can open a household screen, with its white header, on top.
  const onTop = useIsFocused();
  return (
    <ThemeContext value={installerThemes[scheme]}>
      {onTop && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
