import { describe, expect, it } from 'vitest';
import { MINUTE } from '../time';
import { findSymptoms, followEpisodes, ongoingFaults, takeVitals } from '.';

const MIDNIGHT = Date.parse('2027-01-13T00:00:00Z');
const [H, D] = [60, 24 * 60];
const WELL = { online: true, batteryLow: false, unansweredSince: null, alarm: false };
const at = (minute) => MIDNIGHT + minute * MINUTE;

/**
 * Rooms with a valve and a sensor each, watched from midnight. `script(minute)` gives what differs
 * from all being well, by room or device.
 */
function watch(minutes, script, { rooms = ['a', 'b', 'c'], systemMode = 'heating', ...rest } = {}) {
  const { outdoor = 2, step = 5, without = [] } = rest;
  const placed = [
    { id: 'boiler', kind: 'relay', abilities: [], roomId: null },
    ...rooms.flatMap((roomId) => [
      { id: `${roomId}Valve`, kind: 'relay', abilities: [], roomId },
      { id: `${roomId}Sensor`, kind: 'sensor', abilities: ['temperature'], roomId },
    ]),
  ].filter(({ id }) => !without.includes(id));
  const home = { timezone: 'UTC', rooms: rooms.map((id) => ({ id, isOff: false, vitals: null })) };
  let episodes = [];
  const told = [];
  const shown = new Map();
  const name = ({ kind, device, roomId }) => [kind, device?.id ?? roomId].join(' ').trim();

  for (let minute = 0; minute <= minutes; minute += step) {
    const odd = script(minute);
    home.devices = placed.map((device) => ({
      ...device,
      name: device.id,
      inNetwork: true,
      status: { ...WELL, ...odd[device.id] },
    }));
    const usual = { temp: 21 + (minute % 2) / 10, target: 21, wanted: false, sensorLost: false };
    const samples = rooms.map((roomId) => ({ roomId, ...usual, ...odd[roomId] }));
    const vitals = takeVitals(home, { at: at(minute), systemMode, rooms: samples }, outdoor);
    for (const room of home.rooms) room.vitals = vitals.get(room.id);
    const followed = followEpisodes(episodes, findSymptoms(home, at(minute)), at(minute));
    episodes = followed.episodes;
    told.push(...followed.toTell.map((episode) => [minute, name(episode)]));
    shown.set(minute, ongoingFaults(episodes).map(name));
  }
  return { told, shownAt: (minute) => shown.get(minute) };
}

const COLD = { temp: 17, wanted: true };
const LOST = { temp: null, sensorLost: true };
const OFFLINE = { online: false };

describe('a room that does not answer its valve', () => {
  it('stays at fault through the night’s lower target and a little sun, and is told once', () => {
    const { told, shownAt } = watch(3 * D, (minute) => {
      const hour = (minute % D) / H;
      const temp = 17 + Math.max(0, 1.5 - Math.abs(hour - 14) / 2);
      return { a: hour >= 6 && hour < 22 ? { temp, wanted: true } : { temp, target: 17 } };
    });
    expect(told).toEqual([[10.5 * H, 'notWarming a']]);
    expect([14 * H, D, 3 * D].map(shownAt)).toEqual(Array(3).fill(['notWarming a']));
  });

  it('is well again as soon as it warms as only heating warms it', () => {
    const mendedAt = 6 * H;
    const { shownAt } = watch(8 * H, (minute) => ({
      a: { temp: 15 + Math.max(0, minute - mendedAt) / 30, wanted: true },
    }));
    expect([shownAt(mendedAt), shownAt(mendedAt + H)]).toEqual([['notWarming a'], []]);
  });

  it.each([
    ['has a slow floor', (minute) => ({ ...COLD, temp: 17 + Math.max(0, minute - 2 * H) / 300 })],
    ['is nearly at its target', () => ({ ...COLD, temp: 19.8 })],
    ['calls for nothing', () => ({ temp: 17 })],
    ['is being aired', () => ({ temp: 5.2, target: 7, reason: 'window', wanted: true })],
  ])('is not at fault while it %s', (_, sample) => {
    expect(watch(15 * H, (minute) => ({ a: sample(minute) })).told).toEqual([]);
  });

  it('is told sooner where it has always answered quickly', () => {
    const { told } = watch(D + 4 * H, (minute) => ({
      a: { ...COLD, temp: 14 + (minute < D ? (minute % H) / 15 : 0) },
    }));
    expect(told).toEqual([[D - 5 + 2.5 * H, 'notWarming a']]);
  });

  it('was not calling for heat while the station had no power', () => {
    expect(watch(D, () => ({ a: COLD }), { step: 3 * H }).told).toEqual([]);
  });

  it('is put down to the boiler when the other rooms are cold too', () => {
    const { told, shownAt } = watch(D, () => ({ a: COLD, b: COLD, c: COLD }));
    expect(told).toEqual([[4 * H, 'noHeat']]);
    expect(shownAt(D)).toEqual(['noHeat', 'notWarming a', 'notWarming b', 'notWarming c']);
  });

  it.each(['aValve', 'boiler'])('is not told beside a dead %s, nor once that is back', (id) => {
    const { told } = watch(13 * H, (minute) => ({ a: COLD, [id]: { online: minute > 12 * H } }));
    expect(told).toEqual([[10, `unresponsive ${id}`]]);
  });

  it('is not cooling at 28.1° against 23°, unless its floor would sweat', () => {
    const hot = { temp: 28.1, target: 23, wanted: true };
    const script = () => ({ a: hot, b: { ...hot, restraint: 'humid' } });
    expect(watch(8 * H, script, { systemMode: 'cooling' }).told).toEqual([[7 * H, 'notCooling a']]);
  });
});

describe('a room far above its target', () => {
  const HOT = { temp: 30, target: 17 };

  it('has a valve stuck open after a night of it, and not only until the next morning', () => {
    const { told, shownAt } = watch(26 * H, (minute) => ({
      a: minute < 8 * H ? HOT : { temp: 22, wanted: minute >= 20 * H },
    }));
    expect(told).toEqual([[6 * H, 'stuckOpen a']]);
    expect([shownAt(25 * H), shownAt(26 * H)]).toEqual([['stuckOpen a'], []]);
  });

  it.each([
    ['in the sun', (minute) => ({ a: minute > 10 * H && minute < 22 * H && HOT }), {}],
    ['on a warm night', () => ({ a: HOT }), { outdoor: 19 }],
    ['in a heat wave, with no weather', () => ({ a: HOT, b: HOT, c: HOT }), { outdoor: null }],
    ['after a high target', (minute) => ({ a: { temp: 27, target: minute ? 17 : 28 } }), {}],
  ])('is not at fault %s', (_, script, settings) => {
    expect(watch(D, script, settings).told).toEqual([]);
  });
});

describe('a thermometer', () => {
  it('may hold one value for a day, but not for a day and a half', () => {
    const { told } = watch(2 * D, () => ({ a: { temp: 21.3, thermometer: 'aSensor' } }));
    expect(told).toEqual([[36 * H, 'sensorStuck aSensor']]);
  });

  it('may hold it for days if it counts in half degrees', () => {
    expect(watch(4 * D, (minute) => ({ a: { temp: minute ? 21 : 20.5 } })).told).toEqual([]);
  });

  it('is called wrong, and not offline, while the station distrusts it', () => {
    const { told } = watch(H, () => ({ a: { ...LOST, distrusted: ['aSensor'] } }));
    expect(told).toEqual([[0, 'sensorErratic aSensor']]);
  });
});

describe('an episode', () => {
  it.each([
    ['frost a', { a: { temp: 4.5 } }, { a: { temp: 6.5 } }],
    ['sensorLost aSensor', { a: LOST, aSensor: OFFLINE }, {}],
    ['lowBattery aSensor', { aSensor: { batteryLow: true } }, {}],
  ])('of %s is told once, however it flaps', (fault, bad, good) => {
    const { told, shownAt } = watch(H, (minute) => (minute % 2 ? bad : good), { step: 1 });
    expect([told, shownAt(59), shownAt(60)]).toEqual([[[1, fault]], [fault], []]);
  });

  it.each([
    ['lowBattery', { batteryLow: true }, { batteryLow: true }],
    ['sensorLost', LOST, OFFLINE],
  ])(
    'of %s is one, although the room’s sample shows it before the device does',
    (_, a, aSensor) => {
      expect(watch(H, (minute) => ({ a, aSensor: minute > 0 && aSensor })).told).toHaveLength(1);
    },
  );

  it('is told anew when frost returns the next night', () => {
    const { told } = watch(D + H, (minute) => ({ a: { temp: minute % D < 6 * H ? 4 : 8 } }));
    expect(told.map(([minute]) => minute)).toEqual([0, D]);
  });

  it('of frost outlasts a rise to 5.9° and the loss of the sensor', () => {
    const samples = [{ temp: 4.99 }, { temp: 5.9 }, LOST, { temp: 6 }];
    const { shownAt } = watch(3, (minute) => ({ a: samples[minute] }), { step: 1 });
    expect([0, 1, 2, 3].map((minute) => shownAt(minute)[0])).toEqual([
      ...Array(3).fill('frost a'),
      undefined,
    ]);
  });

  it('begins with the first unanswered command, and is told ten minutes on', () => {
    const script = (minute) => ({ aValve: minute >= 5 && { unansweredSince: at(5) } });
    expect(watch(H, script).told).toEqual([[15, 'unresponsive aValve']]);
  });

  it('is never told of devices that drop out for a moment now and then', () => {
    const script = (minute) => ({ aValve: minute % H === 0 && OFFLINE });
    expect(watch(D, script).told).toEqual([]);
  });

  it('is one for a dead radio, and then one for each device that does not come back', () => {
    const { told } = watch(
      6 * H,
      (minute) => ({
        aValve: OFFLINE,
        ...(minute < H && { a: LOST, aSensor: OFFLINE, boiler: OFFLINE }),
      }),
      { rooms: ['a'] },
    );
    expect(told).toEqual([
      [10, 'radioDown'],
      [3 * H, 'unresponsive aValve'],
    ]);
  });

  it('of a missing valve or sensor shows at once, and is told after set-up has had time', () => {
    const { told, shownAt } = watch(
      D,
      () => ({ a: { ...COLD, noValve: true }, b: { temp: null, noSensor: true } }),
      {
        without: ['aValve', 'bSensor'],
      },
    );
    expect(shownAt(0)).toEqual(['noValve a', 'noSensor b']);
    expect(told.map(([minute]) => minute)).toEqual([30, 30]);
  });
});
