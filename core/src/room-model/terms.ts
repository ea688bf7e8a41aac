/**
 * Where each term's weight stands in a model. A room's temperature is the sum of the terms before
 * `drift`, in °C. The others are what moves `level`, in °C an hour.
 */
export const TERM = {
  /** Walls, floor and furniture. */
  level: 0,
  /** An oven, a visitor, a door: unexplained, and soon over. */
  passing: 1,
  /** What the heating adds after each of four lags. Their mix is the shape of the room's answer. */
  heat: 2,
  /** What draughts and cold windows take at once. */
  outdoor: 6,
  /** The sun at once, the same by morning against afternoon, and the sun of the last hours. */
  sun: 7,
  /** The household's day, as two waves. It takes in the sun where no forecast tells of it. */
  daily: 10,
  /** Wind or a neighbouring room: unexplained, and lasting for hours. */
  drift: 14,
  gain: 15,
  power: 16,
  loss: 17,
  sunGain: 18,
} as const;
export const TERM_COUNT = 19;

/** In hours, each three times the one before: from a fan coil to a thick screed. */
export const HEAT_LAGS = [0.05, 0.15, 0.45, 1.35, 4.05];
export const HEAT_TERMS = HEAT_LAGS.length - 1;
/** The lag after which heat reaches `level`. */
export const POWER_LAG = 2;

export const HOURS = { passing: 1, drift: 4, outdoor: 0.75, sun: 0.3, slowSun: 2.5 };

/** Two neighbouring lags in a row, which start gently as a real room does. */
export function inSeries(faster: number, slower: number): number {
  return 1.5 * slower - 0.5 * faster;
}
