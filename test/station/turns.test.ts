import { HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heat, scriptedBridge } from './support/scripted-bridge';

/** One that cannot be asked for its setpoint, and one that can. */
const TUYA = { model: 'TV02-Zigbee', setpoint: 'current_heating_setpoint' };
const SONOFF = { model: 'TRVZB', setpoint: 'occupied_heating_setpoint' };
/** Its converter echoes nothing, so what the scripted bridge answers is the valve's own word. */
const MOES = { ...TUYA, model: 'BRT-100-TRV' };

/**
 * Plays `>n` (the target becomes n), `n` (the valve says n), `+s` (seconds pass) and named events on
 * a valve settled at 21. As in the station, a turn becomes the target.
 */
function play(script, { model, setpoint } = TUYA) {
  const bridge = scriptedBridge({ valve: model });
  const events = {
    offline: () => bridge.publish('valve/availability', { state: 'offline' }),
    online: () => bridge.publish('valve/availability', { state: 'online' }),
    announce: () =>
      bridge.publish('bridge/event', { type: 'device_announce', data: { ieee_address: 'valve' } }),
    battery: () => bridge.say('valve', { battery_low: false }),
    crash: () =>
      ['offline', 'online'].forEach((state) => bridge.publish('bridge/state', { state })),
    deaf: () => bridge.unreachable.add('valve'),
    hears: () => bridge.unreachable.delete('valve'),
    schedule: () => bridge.say('valve', { preset: 'auto', [setpoint]: 16 }),
  };
  bridge.driver.listen(({ target }) => target && bridge.drive('valve', heat(target)));
  for (const step of `>21 +600 ${script} +60`.split(' ')) {
    if (step in events) events[step]();
    else if (step[0] === '+') bridge.pass(Number(step) * SECOND);
    else if (step[0] === '>') bridge.drive('valve', heat(Number(step.slice(1))));
    else bridge.say('valve', { [setpoint]: Number(step) });
  }
  return { turns: bridge.turns(), ...bridge.driver.read('valve') };
}

test.each([
  ['a factory value after being offline', '>12 +60 offline +900 online 20', 12],
  ['a factory value before it is called online', '>17 +60 offline +900 20 online', 17],
  ['a factory value minutes after a power-up', '>17 +600 announce +300 20', 17],
  ['a leap to the factory value out of silence', '>12 +900 20', 12],
  ['a missed command', '>17 +60 21', 17],
  ['a missed command that shows an hour later', '>17 +3700 21', 17],
  ['a missed command whose echo the cache repeats', '>17 +1 battery +600 21', 17],
  ['a command that it answers and then takes back', '>17 +1 17 +60 21', 17],
  ['a slow answer that looks like that to a later command', '>17 +60 >19 +60 >17 17 +600 19', 17],
  ['the old cache of a bridge that has crashed', '>17 +1 17 +240 crash 21', 17],
  ['two missed commands', '>17 +60 >19 +600 21', 19],
  ['a rounded answer', '>22.5 +2 23', 23],
  ['a rounded answer that comes late', '>22.5 +1800 23', 23],
  ['a rounded answer after the next command', '>22.5 +3600 >21 +60 23', 21],
  ['late answers to two commands', 'deaf >17 +60 >19 +300 hears 17 +60 19', 19],
  ['reports that trail behind the echoes', '>17 >19 +2 21 17 19', 19],
  ['a command withdrawn while the valve sleeps', 'deaf >25 +15 >21 +300 hears 25 21', 21],
  ['an answer after many hours', 'deaf >17 +36000 hears 17', 17],
  ['a limit set on the valve', '>27 +1 25 +600 >28 +1 25', 25],
  ['its own schedule', 'schedule', 21],
])('%s is no turn', (_name, script, setpoint) => {
  expect(play(script)).toMatchObject({ turns: [], setpoint, unansweredSince: null });
});

test.each([
  ['a turn', '23', [23]],
  ['a turn click by click, and back', '21.5 22 21.5 21', [21.5, 22, 21.5, 21]],
  ['a turn while a command waits', 'deaf >17 +60 hears 23', [23]],
  ['a turn that the waiting command then overwrites', 'deaf >17 +60 hears 23 +30 17', [23]],
  ['a turn from the setback to 20', '>17 +3600 20', [20]],
  ['a second turn back to the earlier target', '>17 +60 21 +30 21', [21]],
  ['a second turn within seconds', '>17 +60 21 +1 +6 21', [21]],
  ['a second turn to the factory value', '>12 +60 offline +900 online +20 20 +30 20', [20]],
  ['a turn after a reset', '>17 +600 announce +30 20 +30 22', [22]],
  ['a half step on a valve that has shown one', '21.5 +60 >22.5 +60 23', [21.5, 23]],
])('%s is believed', (_name, script, turns) => {
  expect(play(script)).toMatchObject({ turns, setpoint: turns.at(-1) });
});

test('once a valve has confirmed its setpoint, the first turn is believed', () => {
  expect(play('>17 +900 21', SONOFF).turns).toEqual([21]);
  expect(play('>22.5 +900 23', SONOFF).turns).toEqual([23]);
});

test('so it is once a valve that cannot be asked has said the setpoint itself', () => {
  expect(play('>17 +1 17 +180 21').turns).toEqual([21]);
  expect(play('>22 +600 >21 +180 22', MOES).turns).toEqual([22]);
  expect(play('deaf >17 +600 21 hears', MOES).turns).toEqual([]);
});

test('a valve that undoes every command makes no turn, and counts as not answering', () => {
  const bridge = scriptedBridge({ valve: TUYA.model });
  bridge.drive('valve', heat(17));
  bridge.pass(HOUR);
  const since = bridge.now();
  let sets = bridge.drive('valve', heat(21));
  for (let second = 0; second < 900; second++) {
    if (sets.length > 0) bridge.say('valve', { [TUYA.setpoint]: 17 });
    sets = bridge.pass(SECOND);
  }
  expect(bridge.turns()).toEqual([]);
  expect(bridge.driver.read('valve').unansweredSince).toBe(since);
});

test('a valve that is always one command behind is slow, not silent', () => {
  const behind = play('deaf >17 +300 >18 +60 17 +240 >19 +60 18');
  expect(behind.turns).toEqual([]);
  expect(behind.unansweredSince).toBeNull();
});

test('a turn of a shifted valve moves the target by as much, and the dial stays under the hand', () => {
  const bridge = scriptedBridge({ valve: TUYA.model });
  bridge.say('valve', { local_temperature: 25 });
  bridge.drive('valve', heat(21, { roomTemp: 21 }));
  bridge.pass(10 * MINUTE);
  bridge.say('valve', { [TUYA.setpoint]: bridge.driver.read('valve').setpoint - 1.5 });
  expect(bridge.turns()).toEqual([19.5]);
  expect(bridge.drive('valve', heat(19.5, { roomTemp: 21, state: 'idle' }))).toEqual([]);
  expect(bridge.pass(2 * MINUTE)).toEqual([]);
});

test('slow, lossy and rounding valves in one room make no turn, whatever the targets do', () => {
  const valve = fc.record({ minutes: fc.nat(20), rounds: fc.boolean(), misses: fc.nat(6) });
  const change = fc.tuple(fc.integer({ min: 14, max: 56 }), fc.constantFrom(1, 3, 10, 90));
  const valves = fc.array(valve, { minLength: 2, maxLength: 3 });
  const property = fc.property(valves, fc.array(change, { minLength: 1 }), (habits, changes) => {
    const names = habits.map((_, index) => `valve${index}`);
    const bridge = scriptedBridge(Object.fromEntries(names.map((name) => [name, TUYA.model])));
    const real = habits.map((habit) => ({ ...habit, setpoint: 20, commands: 0, queue: [] }));
    names.forEach((name) => bridge.say(name, { [TUYA.setpoint]: 20 }));

    for (const [halves, minutes] of [...changes, [changes.at(-1)[0], 180]]) {
      names.forEach((name) => bridge.drive(name, heat(halves / 2)));
      for (let minute = 0; minute < minutes; minute++) {
        bridge.pass(MINUTE);
        for (const [topic, { [TUYA.setpoint]: value }] of bridge.sent.splice(0)) {
          const it = real[names.indexOf(topic.split('/')[0])];
          const isTaken = value !== undefined && it.commands++ !== it.misses;
          if (isTaken) it.queue.push([bridge.now() + it.minutes * MINUTE, value]);
        }
        real.forEach((it, index) => {
          const report = () => bridge.say(names[index], { [TUYA.setpoint]: it.setpoint });
          while (it.queue[0]?.[0] <= bridge.now()) {
            const [, value] = it.queue.shift();
            it.setpoint = it.rounds ? Math.round(value) : value;
            report();
          }
          // One that repeats an old value after a second command looks just like a second turn.
          if (bridge.now() % HOUR === 0 && it.queue.length === 0) report();
        });
      }
    }
    expect(bridge.turns()).toEqual([]);
    for (const { setpoint } of real)
      expect(Math.abs(setpoint - changes.at(-1)[0] / 2)).toBeLessThan(1);
  });
  fc.assert(property, { seed: 12, numRuns: 40 });
});
