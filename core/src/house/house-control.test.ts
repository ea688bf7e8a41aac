import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foldReports } from '../readings';
import { DAY, HOUR, MINUTE, WEEK } from '../time';
import { HouseControl, houseMemorySchema } from '.';

const START = Date.UTC(2027, 0, 11);
const ABILITIES = {
  sensor: ['temperature', 'humidity', 'battery'],
  thermostat: ['temperature', 'heat', 'cool'],
  valve: ['temperature', 'heat', 'battery'],
  relay: ['heat', 'cool', 'activity'],
};
const SOUND = {
  online: true,
  batteryLow: false,
  lastSeen: START,
  temp: null,
  measuredAt: null,
  humidity: null,
  contactOpen: null,
  active: null,
  likelyActive: null,
  opening: null,
  unansweredSince: null,
  alarm: false,
  asleep: false,
};
const FLOOR = { sensor: 1, relay: 1 };
const WITH_BOILER = { ...FLOOR, 'sensor-2': 2, 'relay-2': 2, 'relay-boiler': 'boiler' };

/**
 * Two rooms that stay at 18 °C. A device's id starts with its kind, relays obey at once, and `says`
 * overrides what a device would say. No target is near 18 °C, so a demand is never in doubt.
 */
function build(places, { systemMode = 'heating', memory, ...settings } = {}) {
  const kindOf = (id) => id.split('-')[0];
  const found = Object.keys(places).map((id) => ({
    id,
    kind: kindOf(id),
    abilities: ABILITIES[kindOf(id)],
  }));
  const planFor = (targets, extra) => ({
    systemMode,
    layout: Object.entries(places).map(([id, place]) => ({ id, place, ...place })),
    rooms: targets.map((target, index) => {
      const segments = [[0, target, target === 7 ? 'window' : 'manual']];
      const program = { segments, fallbackFrom: 0, fallbackWeek: segments };
      return { roomId: `room-${index}`, channels: [index + 1], ...program, ...settings };
    }),
    ...extra,
  });
  const control = new HouseControl(planFor([]), found, memory && houseMemorySchema.parse(memory));
  const isOn = (id) =>
    Boolean(house.demands.get(id)?.exercise) || house.demands.get(id)?.state === systemMode;
  const read = (id) => ({
    ...SOUND,
    ...(kindOf(id) === 'relay' ? { active: isOn(id) } : { temp: 18, measuredAt: house.now }),
    ...house.says[id],
  });
  const house = {
    control,
    isOn,
    now: START,
    says: {},
    demands: new Map(),
    reports: [],
    get room() {
      return house.reports.at(-1).rooms[0];
    },
    aim(targets, extra?) {
      control.follow(planFor(targets, extra), found);
      house.step();
    },
    step() {
      for (let round = 0; round < 2; round++) house.demands = control.step(house.now, read);
      house.reports.push(control.report());
    },
    /** Returns the first room's active seconds of each minute. */
    pass(time, step = MINUTE) {
      return Array.from({ length: time / step }, () => {
        house.now += step;
        house.step();
        return house.room.activeSeconds;
      });
    },
  };
  return house;
}

describe('the boiler', () => {
  it('fires once an actuator has had time to open, and only then does the room heat', () => {
    const house = build(WITH_BOILER);
    house.aim([25, 10]);
    expect([house.isOn('relay'), house.isOn('relay-boiler')]).toEqual([true, false]);
    expect(house.room).toMatchObject({ wanted: true, state: 'idle', restraint: 'boiler' });
    expect(house.pass(5 * MINUTE)).toEqual([0, 0, 0, 60, 60]);
    expect(house.reports.map(({ boiler }) => boiler).join()).toBe(
      'waiting,waiting,waiting,running,running,running',
    );
    expect(house.room).toMatchObject({ state: 'heating', estimated: false, restraint: undefined });
  });

  it('keeps the last valve open for its minimum run, and then rests', () => {
    const house = build(WITH_BOILER);
    house.aim([25, 10]);
    house.pass(4 * MINUTE);
    house.aim([10, 10]);
    expect(house.pass(5 * MINUTE)).toEqual([60, 60, 60, 60, 0]);
    house.aim([25, 10]);
    expect(house.pass(5 * MINUTE)).toEqual([0, 0, 0, 0, 60]);
  });

  it('finishes that run through any radiator valve that is open, and not once all are shut', () => {
    const house = build({ valve: 1, 'valve-2': 2, 'relay-boiler': 'boiler' });
    house.says = { valve: { active: true }, 'valve-2': { active: true } };
    house.aim([25, 10]);
    house.pass(2 * MINUTE);
    const runsAfterShutting = (id) => {
      house.says[id] = { active: false };
      house.pass(MINUTE);
      return house.isOn('relay-boiler');
    };
    expect(['valve', 'valve-2'].map(runsAfterShutting)).toEqual([true, false]);
  });

  it('does not run on into an open window', () => {
    const house = build(WITH_BOILER);
    house.aim([25, 10]);
    house.pass(4 * MINUTE);
    house.aim([7, 10]);
    expect([house.isOn('relay'), house.isOn('relay-boiler')]).toEqual([false, false]);
  });

  it.each([{ active: false }, { online: false }, { alarm: true }, { unansweredSince: START }])(
    'stays off for a room whose valve says %o',
    (says) => {
      const house = build(WITH_BOILER);
      house.says.relay = says;
      house.aim([25, 10]);
      house.pass(20 * MINUTE);
      expect(new Set(house.reports.slice(1).map(({ boiler }) => boiler))).toEqual(new Set(['off']));
    },
  );

  it.each([
    ['a valve, at 5°', 'valve', { temp: 5 }, 40],
    ['a valve and its thermometer, in a frost', 'valve', { online: false }, 40],
    ['a valve, at 12°', 'valve', { temp: 12 }, 0],
    ['a relay, whose ON has expired', 'relay', { temp: 5 }, 0],
  ])('guards a room that has lost %s', (_name, lost, sensor, minutes) => {
    const house = build({
      sensor: 1,
      [lost]: 1,
      'sensor-out': 'outdoor',
      'relay-boiler': 'boiler',
    });
    house.says = { sensor, [lost]: { online: false }, 'sensor-out': { temp: -8 } };
    house.aim([25]);
    house.pass(119 * MINUTE);
    expect(house.reports.filter(({ boiler }) => boiler === 'running')).toHaveLength(minutes);
  });

  it('keeps its rest through a restart', () => {
    const before = build(WITH_BOILER);
    before.aim([25, 10]);
    before.pass(4 * MINUTE);
    before.aim([7, 10]);
    const house = build(WITH_BOILER, { memory: JSON.parse(JSON.stringify(before.control.memory)) });
    house.now = before.now;
    house.aim([25, 10]);
    expect(house.pass(10 * MINUTE).indexOf(60)).toBe(9);
  });

  it('never runs against shut valves or starts twice in 10 minutes, whatever is asked', () => {
    const target = fc.constantFrom(7, 10, 25);
    const move = fc.tuple(target, target, fc.boolean(), fc.integer({ min: 1, max: 6 }));
    const holds = (moves) => {
      const house = build(WITH_BOILER);
      const openFor = { relay: -1, 'relay-2': -1 };
      let [wasOn, lastStart] = [false, -Infinity];
      for (const [first, second, jammed, minutes] of moves) {
        house.says.relay = jammed ? { active: false } : {};
        for (let minute = 0; minute < minutes; minute++, house.now += MINUTE) {
          house.aim([first, second]);
          for (const id in openFor) {
            openFor[id] = (house.says[id]?.active ?? house.isOn(id)) ? openFor[id] + 1 : -1;
          }
          const on = house.isOn('relay-boiler');
          if (on) expect(Math.max(...Object.values(openFor))).toBeGreaterThanOrEqual(3);
          if (on && !wasOn) expect(house.now - lastStart).toBeGreaterThanOrEqual(10 * MINUTE);
          if (on && !wasOn) lastStart = house.now;
          wasOn = on;
        }
      }
    };
    fc.assert(fc.property(fc.array(move, { minLength: 30 }), holds), { seed: 12, numRuns: 25 });
  });

  it('leaves heating time unknown while its own relay is lost', () => {
    const house = build(WITH_BOILER);
    house.says['relay-boiler'] = { online: false };
    house.aim([25, 10]);
    expect(house.pass(2 * MINUTE)).toEqual([null, null]);
    expect(house.reports.at(-1)).toMatchObject({
      boiler: 'unknown',
      rooms: [{ state: null }, { state: 'idle' }],
    });
  });
});

describe('a valve that has stood shut for a week', () => {
  it('is opened for five minutes, without the boiler and without counting as heat', () => {
    const house = build(WITH_BOILER);
    house.aim([10, 10]);
    const opened = [];
    while (house.now < START + 15 * DAY) {
      expect(house.pass(5 * MINUTE, 5 * MINUTE)).toEqual([0]);
      if (house.isOn('relay')) opened.push(house.now - START);
    }
    expect(opened).toEqual([WEEK, 2 * WEEK + 5 * MINUTE]);
    expect(house.reports.every(({ boiler }) => boiler === 'off')).toBe(true);
  });

  it('waits until the boiler rests', () => {
    const house = build(WITH_BOILER);
    house.aim([10, 10]);
    house.now += WEEK - 10 * MINUTE;
    house.aim([10, 25]);
    house.pass(20 * MINUTE);
    expect(house.isOn('relay')).toBe(false);
    house.aim([10, 10]);
    expect([house.isOn('relay'), house.isOn('relay-2')]).toEqual([true, false]);
  });
});

describe('a cooled floor', () => {
  const at = (house, humidity, sensor = 'sensor') => {
    house.says[sensor] = humidity === null ? { online: false } : { humidity };
    house.aim([10, 25]);
    return [house.isOn('relay'), house.room.restraint];
  };

  it('pauses from 75% humidity until the air is drier, and says why', () => {
    const house = build(FLOOR, { systemMode: 'cooling' });
    expect(at(house, 74)).toEqual([true, undefined]);
    expect(at(house, 75)).toEqual([false, 'humid']);
    expect(house.demands.get('relay').target).toBeNull();
    expect(house.room).toMatchObject({ target: 10, wanted: false, state: 'idle' });
    expect(at(house, 73)).toEqual([false, 'humid']);
    expect(at(house, 72)).toEqual([true, undefined]);
  });

  it('takes the limit that is set for it', () => {
    expect(at(build(FLOOR, { systemMode: 'cooling', humidityLimit: 60 }), 62)).toEqual([
      false,
      'humid',
    ]);
  });

  it('stays paused when its hygrometer falls silent', () => {
    const house = build({ ...FLOOR, thermostat: 1, 'sensor-2': 2 }, { systemMode: 'cooling' });
    house.says['sensor-2'] = { humidity: 40 };
    at(house, 95);
    expect(at(house, null)).toEqual([false, 'humid']);
  });

  it('goes by the other rooms where it has no hygrometer', () => {
    const house = build({ thermostat: 1, relay: 1, 'sensor-2': 2 }, { systemMode: 'cooling' });
    expect(at(house, 90, 'sensor-2')[0]).toBe(false);
  });

  it('is heated at any humidity', () => {
    const house = build(FLOOR);
    house.says.sensor = { humidity: 95 };
    house.aim([25]);
    expect(house.room.state).toBe('heating');
  });
});

describe('a room without a temperature', () => {
  function minutesADay(target, outdoor, systemMode = 'heating') {
    const house = build({ ...FLOOR, 'sensor-out': 'outdoor' }, { systemMode });
    house.says = { sensor: { online: false }, 'sensor-out': { temp: outdoor } };
    house.aim([target]);
    return house.pass(DAY).filter(Boolean).length;
  }

  it('gets heat by its target, and none for a low one in mild weather', () => {
    expect(minutesADay(7.5, 8)).toBe(0);
    expect(minutesADay(17, 0)).toBeGreaterThan(60);
    expect(minutesADay(21, 0)).toBeGreaterThan(minutesADay(17, 0));
  });

  it('is kept from freezing', () => {
    expect(minutesADay(7.5, -10)).toBeGreaterThan(60);
  });

  it('is not cooled', () => {
    expect(minutesADay(24, 35, 'cooling')).toBe(0);
  });
});

describe('what a room reports', () => {
  it('is no pause when its sensor wakes after its warmer valve, but is for a real drop', () => {
    const house = build({ sensor: 1, valve: 1 }, { window: { sensitivity: 'medium' } });
    house.says = { sensor: { temp: null, asleep: true }, valve: { temp: 23 } };
    house.aim([25]);
    const after = (temp) => {
      house.says.sensor = { temp };
      house.pass(MINUTE);
      return house.room.pause?.seen.change;
    };
    expect([after(18.4), after(16.8)]).toEqual([undefined, -160]);
  });

  it.each([
    ['open by its own word', { active: true, opening: 0.4 }, ['heating', 60, false, 0.4]],
    ['shut although heat is wanted', { active: false }, ['idle', 0, false, undefined]],
    ['likely to be shut', { likelyActive: false }, ['idle', 0, true, undefined]],
    ['unable to tell', {}, ['heating', 60, true, undefined]],
    ['slow to answer', { active: true, unansweredSince: START }, ['heating', 60, false, undefined]],
    ['deaf', { active: true, unansweredSince: START - HOUR }, [null, null, false, undefined]],
    ['in alarm', { active: true, alarm: true }, [null, null, false, undefined]],
    ['offline', { active: true, online: false }, [null, null, false, undefined]],
  ])('with a valve that is %s', (_name, says, expected) => {
    const house = build({ sensor: 1, valve: 1 });
    house.says.valve = says;
    house.aim([25]);
    house.pass(MINUTE);
    const { state, activeSeconds, estimated, opening } = house.room;
    expect([state, activeSeconds, estimated, opening]).toEqual(expected);
  });

  it.each([
    [HOUR, { temp: 18, thermometer: 'sensor', measuredAt: START }],
    [3 * HOUR, { temp: 23, thermometer: 'valve' }],
  ])('is what its sleeping sensor said before a restart, unless that is old', (later, sample) => {
    const before = build({ sensor: 1 });
    before.aim([21]);
    const house = build({ sensor: 1, valve: 1 }, { memory: before.control.memory });
    house.says = { sensor: { temp: null, asleep: true }, valve: { temp: 23 } };
    house.now += later;
    house.aim([21]);
    expect(house.room).toMatchObject(sample);
  });

  it('counts two valves once, and one that works beside one that is lost', () => {
    const house = build({ sensor: 1, relay: 1, 'relay-b': 1, 'relay-c': 1 });
    house.says['relay-c'] = { online: false };
    house.aim([25]);
    expect(house.pass(MINUTE)).toEqual([60]);
  });

  it('counts a valve that is open unasked', () => {
    const house = build(FLOOR);
    house.says.relay = { active: true };
    house.aim([10]);
    expect([house.pass(MINUTE), house.room.wanted]).toEqual([[60], false]);
  });

  it.each([
    ['a sensor alone', { sensor: 1 }, 'heating'],
    ['a thermostat that is only a dial', { thermostat: { place: 1, dialOnly: true } }, 'heating'],
    ['a radiator in summer', { sensor: 1, valve: 1 }, 'cooling'],
  ])('has no valve with %s', (_name, places, systemMode) => {
    const house = build(places, { systemMode });
    house.aim([systemMode === 'heating' ? 25 : 10]);
    expect(house.pass(MINUTE)).toEqual([0]);
    expect(house.room).toMatchObject({ noValve: true, state: 'idle', estimated: false });
  });

  it('tells having no sensor from having lost it', () => {
    const [bare, lost] = [build({ relay: 1 }), build(FLOOR)];
    lost.says.sensor = { online: false };
    for (const house of [bare, lost]) house.aim([21]);
    expect(bare.room).toMatchObject({ noSensor: true, sensorLost: false });
    expect(lost.room).toMatchObject({ noSensor: undefined, sensorLost: true });
  });

  it('has lost, and does not lack, a device that the network no longer lists', () => {
    const house = build({ sensor: 1 });
    house.says.gone = { online: false };
    house.aim([25], { layout: ['sensor', 'gone'].map((id) => ({ id, place: 1 })) });
    expect(house.room).toMatchObject({ noValve: undefined, state: null });
  });

  it('prefers a sensor to a valve, names the one it used, and applies offsets', () => {
    const house = build({
      valve: 1,
      sensor: { place: 1, offset: -0.5 },
      'sensor-out': { place: 'outdoor', offset: 1 },
    });
    house.says = { valve: { temp: 23 }, 'sensor-out': { temp: -4 } };
    house.aim([21]);
    expect(house.reports.at(-1)).toMatchObject({
      outdoor: -3,
      rooms: [{ temp: 17.5, thermometer: 'sensor' }],
    });
    house.says.sensor = { online: false };
    house.step();
    expect(house.room).toMatchObject({ temp: 23, thermometer: 'valve', sensorLost: false });
  });

  it('folds into readings that keep estimates, openings and gaps apart', () => {
    const house = build({ sensor: 1, valve: 1 });
    for (const says of [
      { active: true, opening: 0.5 },
      { online: false },
      { likelyActive: true },
    ]) {
      house.says.valve = says;
      house.aim([25]);
      house.pass(4 * MINUTE);
      house.now += MINUTE;
    }
    expect(foldReports(house.reports, () => 2)).toMatchObject([
      { activeSeconds: 300, openSeconds: 150, estimated: false, outdoor: 2 },
      { activeSeconds: null, openSeconds: null, temp: 18 },
      { activeSeconds: 240, openSeconds: null, estimated: true },
    ]);
  });
});

it('opens a relay that is being tested for as long as the plan says, and fires no boiler', () => {
  const house = build(WITH_BOILER);
  house.aim([10, 10], { test: { deviceId: 'relay-unplaced', until: START + 10 * MINUTE } });
  house.pass(9 * MINUTE);
  expect([house.isOn('relay-unplaced'), house.isOn('relay-boiler')]).toEqual([true, false]);
  house.pass(MINUTE);
  expect(house.demands.has('relay-unplaced')).toBe(false);
});
