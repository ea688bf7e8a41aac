import { expect, it } from 'vitest';
import { MINUTE } from '../time';
import { checkThermometer, UNTRIED } from '.';

/** Each measurement is `[minute, temp]`, and is repeated every minute until the next. */
function hear(measurements, until = measurements.at(-1)[0]) {
  let trust = UNTRIED;
  const verdicts = [];
  for (let minute = 0; minute <= until; minute++) {
    const [at, temp] = measurements.findLast(([at]) => at <= minute);
    const verdict = checkThermometer(trust, { temp, measuredAt: at * MINUTE }, minute * MINUTE);
    trust = verdict.trust;
    verdicts.push({ temp: verdict.believed?.temp ?? null, faulty: verdict.faulty });
  }
  return verdicts;
}

const everyMinute = (...temps) => temps.map((temp, minute) => [minute, temp]);
const believed = (...args) => hear(...args).map(({ temp }) => temp);

it.each([0, 4, -40, 85, 327.67])('passes over a lone reading of %s°', (glitch) => {
  expect(hear(everyMinute(19, glitch, 19.1))).toEqual(
    [19, 19, 19.1].map((temp) => ({ temp, faulty: false })),
  );
});

it('passes over the glitch of a thermometer that speaks hourly', () => {
  const verdicts = hear([
    [0, 19],
    [60, 0],
    [120, 19],
  ]);
  expect(verdicts).toEqual(Array(121).fill({ temp: 19, faulty: false }));
});

it('believes a window at once, however wide', () => {
  const fall = [21, 19.4, 15, 11, 8.5, 6, 4.5];
  expect(believed(everyMinute(...fall))).toEqual(fall);
});

it('believes a leap as soon as the next measurement goes on from it', () => {
  expect(believed(everyMinute(21, 12, 10.5))).toEqual([21, 21, 10.5]);
});

it('believes a leap that is measured again ten minutes later, but no repeat of it', () => {
  const leap = everyMinute(19, 4);
  expect(believed([...leap, [11, 4]]).slice(-2)).toEqual([19, 4]);
  expect(believed(leap, 60).at(-1)).toBe(19);
});

it('believes 0° only of a room that was nearly there', () => {
  expect(believed(everyMinute(1, 0.5, 0, -0.5))).toEqual([1, 0.5, 0, -0.5]);
  expect(believed(everyMinute(5.5, 0, 5.5))).toEqual([5.5, 5.5, 5.5]);
  expect(believed(everyMinute(0, 19))).toEqual([null, 19]);
});

it('believes a cold house after ten hours without power, but not after ten hours at 21°', () => {
  const { trust } = checkThermometer(UNTRIED, { temp: 21, measuredAt: 0 }, 0);
  const cold = { temp: 3, measuredAt: 600 * MINUTE };
  expect(checkThermometer(trust, cold, cold.measuredAt).believed).toEqual(cold);
  const still = [
    [0, 21],
    [600, 3],
  ];
  expect(believed(still).at(-1)).toBe(21);
});

it('gives up on a thermometer that stays at 0°, until it makes sense again', () => {
  const verdicts = hear(everyMinute(19, ...Array(300).fill(0), 18));
  expect(verdicts[75]).toEqual({ temp: 19, faulty: false });
  expect(verdicts[76]).toEqual({ temp: null, faulty: true });
  expect(verdicts.slice(-2)).toEqual([
    { temp: null, faulty: true },
    { temp: 18, faulty: false },
  ]);
});

it('calls a thermometer faulty at its third glitch, and still uses its good readings', () => {
  const verdicts = hear(everyMinute(19, 0, 19.1, 0, 19.2, 0, 19.3), 400);
  expect(verdicts.findIndex(({ faulty }) => faulty)).toBe(5);
  expect(verdicts[6]).toEqual({ temp: 19.3, faulty: true });
  expect(verdicts.at(-1).faulty).toBe(false);
});
