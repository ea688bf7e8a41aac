import type { Theme, Tone } from '../../theme';

/** The primary colour unless a tone, or one of `theme.series` as `color`, is given. */
export interface Paint {
  tone?: Tone;
  color?: string;
}

export function colorOf({ tone = 'primary', color }: Paint, theme: Theme): string {
  return color ?? theme.colors[tone];
}
