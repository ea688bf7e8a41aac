import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useIsFocused } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { installerThemes, themes } from './themes';
import { useAppearance } from './useAppearance';
import { ThemeContext, useTheme } from './useTheme';

const FONT_FILES = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** Shows its children once the fonts have loaded; should they fail, in the system's font. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const appearance = useAppearance((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  if (!fontsLoaded && !fontError) return null;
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
