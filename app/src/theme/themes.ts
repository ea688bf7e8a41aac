import { dark, installerDark, installerHeader, installerLight, light } from './palettes';
import type { Fill, Palette, Tone } from './palettes';

export interface Theme extends Omit<Palette, 'brightFills'> {
  /** The solid ground of a banner or button in this tone, with its text colour. */
  fill: (tone: Tone) => Fill;
  /** The tone thinly mixed into the card colour. At the default share the tone is readable on it. */
  tint: (tone: Tone, share?: number) => string;
  /** Set where the header has colours of its own. */
  headerTheme?: Theme;
}

function mix(top: string, ground: string, share: number): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) =>
    Math.round(channel(top, at) * share + channel(ground, at) * (1 - share)),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function createTheme({ brightFills, ...palette }: Palette, headerTheme?: Theme): Theme {
  const { colors } = palette;
  return {
    ...palette,
    headerTheme,
    fill: (tone) => brightFills[tone] ?? { background: colors[tone], foreground: colors.onPrimary },
    tint: (tone, share = 0.08) => mix(colors[tone], colors.card, share),
  };
}

export const themes = { light: createTheme(light), dark: createTheme(dark) };

const navyHeader = createTheme(installerHeader);
export const installerThemes = {
  light: createTheme(installerLight, navyHeader),
  dark: createTheme(installerDark, navyHeader),
};
