/** A colour with a meaning. Each can be read as text on the page, on a card and on its own tint. */
export const TONES = [
  'primary',
  'muted',
  'home',
  'away',
  'party',
  'holiday',
  'window',
  'heating',
  'cooling',
  'success',
  'warning',
  'danger',
] as const;
export type Tone = (typeof TONES)[number];

export type ColorName =
  | Tone
  | 'onPrimary'
  | 'text'
  | 'page'
  | 'header'
  | 'headerRule'
  | 'card'
  | 'border'
  | 'knob'
  | 'scrim';

/** A solid ground and the colour of what is written on it. */
export interface Fill {
  background: string;
  foreground: string;
}

export interface Palette {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** Grounds that are brighter than their tone can be as text. */
  brightFills: Partial<Record<Tone, Fill>>;
  /** One colour for each room that a chart can overlay. */
  series: readonly [string, string, string, string];
}

export const light: Palette = {
  scheme: 'light',
  colors: {
    primary: '#0F766E',
    onPrimary: '#FFFFFF',
    page: '#FAF9F6',
    header: '#FFFFFF',
    headerRule: '#D4E6E5',
    card: '#FFFFFF',
    text: '#0F172A',
    muted: '#5B6B80',
    border: '#E2E8F0',
    knob: '#FFFFFF',
    scrim: '#0B0F198C',
    home: '#15803D',
    away: '#57606E',
    party: '#C2410C',
    holiday: '#1D4ED8',
    window: '#7E22CE',
    heating: '#C81E1E',
    cooling: '#0E7490',
    success: '#15803D',
    warning: '#A84E08',
    danger: '#C81E1E',
  },
  brightFills: { party: { background: '#F97316', foreground: '#0B0F19' } },
  series: ['#0F766E', '#D97706', '#DB2777', '#4F46E5'],
};

export const dark: Palette = {
  scheme: 'dark',
  colors: {
    primary: '#2DD4BF',
    onPrimary: '#0B0F19',
    page: '#0B0F19',
    header: '#0F172A',
    headerRule: '#143945',
    card: '#1E293B',
    text: '#F8FAFC',
    muted: '#94A3B8',
    border: '#334155',
    knob: '#F8FAFC',
    scrim: '#03060CA6',
    home: '#4ADE80',
    away: '#B4BCC8',
    party: '#FB923C',
    holiday: '#60A5FA',
    window: '#C084FC',
    heating: '#F87171',
    cooling: '#22D3EE',
    success: '#4ADE80',
    warning: '#FBBF24',
    danger: '#F87171',
  },
  brightFills: light.brightFills,
  series: ['#2DD4BF', '#FBBF24', '#F472B6', '#818CF8'],
};

const NAVY = '#0B1E3F';
const ORANGE = '#FF6B00';

function forInstaller(base: Palette, colors: Partial<Palette['colors']>): Palette {
  return {
    ...base,
    colors: { ...base.colors, header: NAVY, headerRule: ORANGE, ...colors },
    brightFills: { ...base.brightFills, primary: { background: ORANGE, foreground: NAVY } },
  };
}

// The pure orange has a contrast of 2.9 on white, so text takes a darker or lighter one.
export const installerLight = forInstaller(light, { primary: '#B34700' });
export const installerDark = forInstaller(dark, { primary: '#FF8533' });
export const installerHeader = forInstaller(dark, {
  primary: ORANGE,
  page: NAVY,
  card: NAVY,
  border: '#34496E',
});
