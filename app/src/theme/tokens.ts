import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { tile: 10, card: 12, control: 16, sheet: 24, pill: 999 } as const;

export const size = {
  border: 1.5,
  touch: 44,
  control: 52,
  /** Room for a field's error message between the field and the keyboard. */
  keyboardClearance: 56,
  /** Content stops growing here on tablets. */
  content: 640,
} as const;

/** Android cannot pick a weight within a bundled family, so each weight is a family. */
export const fonts = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

function face(weight: keyof typeof fonts, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight };
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };
const capitals: TextStyle = { textTransform: 'uppercase' };

export const typography = {
  display: { ...face('heavy', 52, 60), ...tabular, letterSpacing: -2 },
  figureLarge: { ...face('heavy', 40, 46), ...tabular, letterSpacing: -1.5 },
  figure: { ...face('heavy', 30, 36), ...tabular, letterSpacing: -1.2 },
  figureSmall: { ...face('heavy', 22, 28), ...tabular, letterSpacing: -0.6 },
  value: { ...face('heavy', 15, 20), ...tabular, letterSpacing: -0.3 },
  hero: { ...face('heavy', 28, 34), letterSpacing: -0.6 },
  title: { ...face('heavy', 22, 28), letterSpacing: -0.4 },
  heading: { ...face('heavy', 17, 22) },
  button: face('bold', 16, 22),
  strong: face('bold', 15, 20),
  body: face('medium', 15, 22),
  label: face('semibold', 13.5, 19),
  small: face('medium', 13.5, 19),
  caption: face('medium', 12.5, 17),
  badge: face('semibold', 12, 16),
  eyebrow: { ...face('bold', 11, 15), ...capitals, letterSpacing: 1 },
  section: { ...face('heavy', 12, 16), ...capitals, letterSpacing: 1.4 },
  header: { ...face('heavy', 15, 20), ...capitals, letterSpacing: 1 },
  wordmark: { ...face('heavy', 15, 20), ...capitals, letterSpacing: 2.4 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
