const wave = (y: number): string => `M29 ${y}q5.25 -5.5 10.5 0t10.5 0t10.5 0t10.5 0`;

/** A roof over two waves, as one stroke in a box of 100 by 100. */
export const LOGO_PATH = `M26 44L50 24L74 44${wave(55)}${wave(69)}`;
export const LOGO_STROKE = 6;
