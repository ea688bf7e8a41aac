export type { ColorName, Fill, Tone } from './palettes';
export { InstallerTheme, ThemeProvider } from './ThemeProvider';
export type { Theme } from './themes';
export * from './tokens';
export { useAppearance } from './useAppearance';
export { useFontsReady } from './useFontsReady';
export { makeStyles, ThemeContext, useTheme } from './useTheme';
