import { HOUR, MINUTE } from '@roomtide/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AT_REST, regulate } from './regulator';

function states(temps, { target = 21, systemMode = 'heating', step = 10 * MINUTE } = {}) {
  let regulation = AT_REST;
  return temps.map((temp, index) => {
    regulation = regulate(regulation, index * step, temp, target, systemMode);
    return regulation.state;
  });
}

test('heats from 0.3 below the target until 0.3 above', () => {
  expect(states([20.71, 20.7, 21.29, 21.3, 20.8]).join()).toBe('idle,heating,heating,idle,idle');
});

test('cools from 0.3 above the target until 0.3 below', () => {
  const cooling = states([24.29, 24.3, 23.71, 23.7], { target: 24, systemMode: 'cooling' });
  expect(cooling.join()).toBe('idle,cooling,cooling,idle');
});

test('a noisy sensor moves a valve at most every five minutes', () => {
  const temps = fc.array(fc.double({ min: 19, max: 23, noNaN: true }), { minLength: 60 });
  fc.assert(
    fc.property(temps, (noise) => {
      const moves = states(noise, { step: MINUTE }).flatMap((state, minute, all) =>
        state === (all[minute - 1] ?? 'idle') ? [] : minute,
      );
      return moves.every((minute, index) => index === 0 || minute - moves[index - 1] >= 5);
    }),
    { seed: 1 },
  );
});

test('a new target, off, a changeover and a clock set back act at once', () => {
  const heating = regulate(AT_REST, HOUR, 19, 21, 'heating');
  expect(regulate(heating, HOUR + 1, 19, 7, 'heating').state).toBe('idle');
  expect(regulate(heating, HOUR + 1, 19, null, 'heating').state).toBe('idle');
  expect(regulate(heating, HOUR + 1, 19, 21, 'cooling').state).toBe('idle');
  expect(regulate(heating, 0, 22, 21, 'heating').state).toBe('idle');
});

test('without a sensor it heats a fifth of the time and never cools', () => {
  const day = Array(1440).fill(null);
  const running = (options) =>
    states(day, { step: MINUTE, ...options }).filter((s) => s !== 'idle');
  expect(running({})).toHaveLength(288);
  expect(running({ systemMode: 'cooling' })).toHaveLength(0);
  expect(running({ target: null })).toHaveLength(0);
});
