import type { Emitter, SystemMode } from '../contract';

interface Guess {
  usual: number;
  /** A standard deviation among rooms. */
  spread: number;
  /** Heat flows one way only. */
  least: number;
}

const guess = (usual: number, spread: number, least = -Infinity): Guess => ({
  usual,
  spread,
  least,
});

const HEAT = {
  radiator: [guess(0.8, 1, -0.15), guess(1.2, 1.5, -0.3), guess(0.5, 1.5, 0), guess(0.3, 1.5, 0)],
  floor: [guess(0, 0.15, -0.15), guess(0.1, 0.5, -0.3), guess(1, 1.5, 0), guess(0.5, 1.5, 0)],
  unknown: [guess(0.3, 1, -0.15), guess(0.6, 1.5, -0.3), guess(0.8, 1.5, 0), guess(0.4, 1.5, 0)],
};

/** What ordinary rooms are like, in the order of `TERM`. */
export function firstGuess(systemMode: SystemMode, emitter: Emitter | null): Guess[] {
  // Chilled water is much nearer to the room's temperature than hot water is.
  const strength = systemMode === 'heating' ? 1 : 0.5;
  const scaled = ({ usual, spread, least }: Guess): Guess =>
    guess(usual * strength, spread * strength, least * strength);
  return [
    guess(0, 30), // level
    guess(0, 0.2), // passing
    ...HEAT[emitter ?? 'unknown'].map(scaled),
    guess(0.05, 0.05, 0), // outdoor
    guess(0, 2), // sun
    guess(0, 2),
    guess(1, 3, 0),
    guess(0, 0.3), // daily
    guess(0, 0.3),
    guess(0, 0.15),
    guess(0, 0.15),
    guess(0, 0.1), // drift
    guess(0.08, 0.15), // gain
    scaled(guess(0.9, 0.6, 0.1)), // power
    guess(0.022, 0.015, 0.003), // loss
    guess(0.5, 1, 0), // sunGain
  ];
}
