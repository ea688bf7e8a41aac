import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { describeWarmUp } from '@roomtide/core/thermal';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { describe, expect, it } from 'vitest';
import { createWeather, randomHouse, steadyWeather } from '../house';
import { HouseRun } from './house-run';

/** Midnight in Berlin. The default schedule has comfort from 06:00 to 22:00. */
const FROM = Date.parse('2027-01-03T23:00Z');
const at = (day, hour) => FROM + day * DAY + hour * HOUR;
const STEADY = { schedule: null, manualTarget: 21 };

/** One empty room, with a sensor that reports each half degree. */
function aRoom(
  emitter,
  { weather = steadyWeather(0), facts, warmOnTime, once = [], ...options } = {},
) {
  const house = randomHouse(11, {
    emitter,
    valves: 'actuators',
    kinds: ['living'],
    sensorStep: 0.5,
  });
  house.rooms[0].habits = [];
  house.rooms[0].hasContact = true;
  const run = new HouseRun({
    house,
    weather,
    from: FROM,
    settings: () => ({ facts, warmOnTime }),
    once: () => once,
    ...options,
  });
  const [{ real, known }] = run.rooms;
  const tempAt = (instant) => run.runUntil(instant) && real.state.air;
  const during = (from, to, read = tempAt) =>
    Array.from({ length: (to - from) / MINUTE }, (_, minute) => read(from + minute * MINUTE));
  const range = (from, to) => {
    const temps = during(from, to);
    return [Math.min(...temps), Math.max(...temps)];
  };
  const restraints = (from, to) =>
    during(from, to, (instant) => run.runUntil(instant) && known.sample.restraint);
  return { run, real, known, tempAt, range, restraints };
}

function expectWithin(temps, lowest, highest) {
  expect(Math.min(...temps)).toBeGreaterThan(lowest);
  expect(Math.max(...temps)).toBeLessThan(highest);
}

describe.each(['radiator', 'floor'])('a room with a %s', (emitter) => {
  it('is steady from its first day, and steadier on its fourth', () => {
    const { range } = aRoom(emitter, { facts: STEADY });
    expectWithin(range(at(0, 6), at(1, 0)), 20.5, 21.9);
    expectWithin(range(at(3, 0), at(4, 0)), 20.7, 21.7);
  });

  it('does not overshoot after an airing, or after a day with a jammed valve', () => {
    const once = [{ from: at(2, 8), to: at(2, 8.5), window: 'wide' }];
    const { real, tempAt, range } = aRoom(emitter, { facts: STEADY, once });
    expect(tempAt(at(2, 8.4))).toBeLessThan(17);
    expect(range(at(2, 8.5), at(3, 0))[1]).toBeLessThan(22);
    real.state.jammed = 'shut';
    expect(tempAt(at(4, 0))).toBeLessThan(18);
    real.state.jammed = null;
    expect(range(at(4, 0), at(5, 0))[1]).toBeLessThan(22);
    expectWithin(range(at(5, 0), at(6, 0)), 20.6, 21.8);
  });

  it('is warm on time from the first morning, also without a forecast, and not hours early later', () => {
    const weather = { ...steadyWeather(0), forecast: () => [] };
    const { tempAt } = aRoom(emitter, { weather, warmOnTime: true, startTemp: 18.5 });
    expectWithin(
      [0, 1, 2].map((day) => tempAt(at(day, 6))),
      20.5,
      21.8,
    );
    expect(tempAt(at(3, 4.5))).toBeLessThan(20.7);
    expectWithin([tempAt(at(3, 6))], 20.6, 21.7);
  });

  it('is cool on time', () => {
    const facts = { systemMode: 'cooling' };
    const { tempAt } = aRoom(emitter, {
      weather: steadyWeather(33),
      facts,
      warmOnTime: true,
      startTemp: 25,
    });
    expect(tempAt(at(3, 2))).toBeGreaterThan(24.3);
    expectWithin([tempAt(at(3, 6))], 23.4, 24.3);
  });

  it('is warm when a holiday ends at 18:00 at −8°', () => {
    const modes = [
      { type: 'holiday', startAt: at(1, 8), endAt: at(5, 18), setbackTemp: 16, warmOnReturn: true },
    ];
    const schedule = { ...DEFAULT_SCHEDULE, comfortHeat: 22, exceptions: [] };
    const { tempAt } = aRoom(emitter, { weather: steadyWeather(-8), facts: { modes, schedule } });
    expect(tempAt(at(4, 17))).toBeLessThan(17);
    expectWithin([tempAt(at(5, 18))], 21.5, 22.8);
  });

  it('is warm in the morning after its dial was turned up half a degree at 23:00', () => {
    const { run, tempAt } = aRoom(emitter, { warmOnTime: true });
    run.runUntil(at(2, 23));
    run.change({ hold: { temp: 17.5, kind: 'nextSchedule', setAt: run.now, until: at(3, 6) } });
    expect(tempAt(at(3, 6))).toBeGreaterThan(20.6);
  });
});

describe('a floor', () => {
  it('starts more than 4 hours early when it needs to, and coasts to the end of comfort', () => {
    const blocks = DEFAULT_SCHEDULE.blocks.map((block) => ({ ...block, start: '17:00' }));
    const facts = { schedule: { ...DEFAULT_SCHEDULE, blocks, exceptions: [] } };
    const { run, known, tempAt, restraints } = aRoom('floor', {
      weather: steadyWeather(-5),
      facts,
      warmOnTime: true,
    });
    run.runUntil(at(3, 16));
    expect(Date.parse(describeWarmUp(known.facts, run.now).startAt)).toBeLessThan(at(3, 13));
    expect(tempAt(at(3, 17))).toBeGreaterThan(20.6);
    expect(restraints(at(3, 21), at(3, 22))).toContain('coasting');
    expect(tempAt(at(3, 22))).toBeGreaterThan(20.7);
  });

  it('waits for the sun', () => {
    const from = Date.parse('2027-03-20T00:00Z');
    const { real, restraints } = aRoom('floor', {
      weather: createWeather(11),
      facts: STEADY,
      from,
    });
    Object.assign(real.design.parameters, { facing: 45, sunAperture: 2.5 });
    expect(restraints(from + 3 * DAY, from + 6 * DAY)).toContain('sun');
  });
});
