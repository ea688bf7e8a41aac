import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@roomtide/core/contract';
import { DAY, HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { buildHouse, CONTACT, DIAL, SECOND_VALVE, VALVE } from './support/house';
import { startScriptedServer } from './support/scripted-server';

const START = Date.UTC(2027, 0, 11, 5);
const roomId = randomUUID();
const ECO_THEN_COMFORT = [
  [START, 17, 'eco'],
  [START + HOUR, 21, 'comfort'],
];

function planOf(version, { afterSeq = 0, ...room } = {}) {
  const limits = { minTarget: 5, maxTarget: 24 };
  const fallback = { fallbackFrom: START + DAY, fallbackWeek: [[0, 16, 'eco']] };
  const wiring = { roomId, channels: [DIAL, VALVE, CONTACT] };
  const rooms = [{ ...wiring, ...limits, ...fallback, segments: ECO_THEN_COMFORT, ...room }];
  return { version, afterSeq, systemMode: 'heating', rooms };
}

async function start() {
  let now = START;
  const clock = { now: () => now };
  const server = await startScriptedServer(clock);
  const house = await buildHouse({
    clock,
    serverUrl: server.url,
    serial: 'A'.repeat(12),
    secret: 's',
  });
  await house.powerOn();
  return {
    server,
    house,
    async follow(plan) {
      server.send({ type: 'plan', plan });
      await expect.poll(() => server.planAcks).toContain(plan.version);
      await house.station.drained();
    },
    async pass(time, step = 5 * MINUTE) {
      for (const end = now + time; now < end; await house.station.drained()) {
        now += step;
        await house.station.tick();
      }
    },
  };
}

afterEach(() => vi.useRealTimers());

test('heats the wired rooms before its first plan, then only those of the plan', async () => {
  const { server, house, follow } = await start();
  expect(house.demands[SECOND_VALVE]).toMatchObject({
    state: 'heating',
    target: 19,
    systemMode: 'heating',
  });
  expect(server.reports).toMatchObject([{ seq: 1, rooms: [] }]);

  await follow(planOf(1, { channels: [DIAL, SECOND_VALVE], segments: [[0, 22, 'manual']] }));
  expect(house.demands[SECOND_VALVE]).toMatchObject({ state: 'heating', target: 22 });
  expect(house.demands[VALVE]).toBeUndefined();
});

test('reports once a minute, and at once on a contact, a dial or a valve', async () => {
  const { server, house, follow, pass } = await start();
  await follow(planOf(1));
  const before = server.reports.length;
  await pass(70 * SECOND, SECOND);
  house.setWindow(true);
  await pass(5 * SECOND, SECOND);
  house.turnDial(22);
  await pass(80 * SECOND, SECOND);
  house.lost = [DIAL];
  await follow(planOf(2, { afterSeq: 99, segments: [[0, null, 'off']] }));

  const told = server.reports
    .slice(before)
    .map(({ at, rooms }) => [(at - START) / SECOND, rooms[0]]);
  expect(told).toMatchObject([
    [60, { temp: 18, target: 17, reason: 'eco', contactOpen: false, sensorLost: false }],
    [70, { contactOpen: true }],
    [75, { dial: 22, target: 22, reason: 'hold', state: 'heating', activeSeconds: 0 }],
    [135, { activeSeconds: 60 }],
    [155, { state: 'idle', activeSeconds: 20, temp: null, sensorLost: true }],
  ]);
  expect(told.filter(([, room]) => 'dial' in room)).toHaveLength(1);
});

test('on a failing disk it heats and reports, but confirms no plan', async () => {
  const { server, house, pass } = await start();
  house.storage.write = house.storage.append = () => Promise.reject(new Error('ENOSPC'));
  server.send({ type: 'plan', plan: planOf(1) });
  await expect.poll(() => house.demands[VALVE].target).toBe(17);
  await pass(HOUR);
  expect(server.reports.at(-1).rooms).toMatchObject([{ target: 21, state: 'heating' }]);

  house.station.reconnect();
  await house.station.connected();
  expect(server.planAcks).toEqual([]);
  expect(server.hellos.at(-1).planVersion).toBe(0);
});

test('a turn is clamped, and stands until a plan has taken it into account', async () => {
  const { server, house, follow } = await start();
  await follow(planOf(1));
  const seqBefore = server.reports.at(-1).seq;
  house.turnDial(35);
  await follow(planOf(2, { afterSeq: seqBefore }));
  expect(house.demands[DIAL].target).toBe(24);
  await follow(planOf(3, { afterSeq: seqBefore + 1 }));
  expect(house.demands[DIAL].target).toBe(17);
});

test('offline, a turn waits for a window, outlasts a restart and ends at the next change', async () => {
  const { house, follow, pass } = await start();
  const segments = [[START, 7, 'window'], [START + 30 * MINUTE, 17, 'eco'], ECO_THEN_COMFORT[1]];
  await follow(planOf(1, { segments }));
  house.station.disconnect();
  house.turnDial(23);
  expect(house.demands[VALVE].target).toBe(7);

  await house.powerOff();
  await house.powerOn({ offline: true });
  await pass(55 * MINUTE);
  expect(house.demands[VALVE].target).toBe(23);
  await pass(5 * MINUTE);
  expect(house.demands[VALVE].target).toBe(21);
});

test.each([
  ['stood still', -2 * HOUR],
  ['went back to 1970', -START],
  ['leapt ahead', 400 * DAY],
])('reports get their true times after a power cut in which the clock %s', async (_name, error) => {
  const { server, house, follow, pass } = await start();
  await follow(planOf(1));
  const before = server.reports.length;
  house.station.disconnect();
  await pass(10 * MINUTE);
  await house.powerOff();
  await pass(2 * HOUR);

  house.clockError = error;
  await house.powerOn({ offline: true });
  await pass(10 * MINUTE);
  house.station.reconnect();
  await house.station.drained();
  await pass(5 * MINUTE);

  const reports = server.reports.slice(before);
  const minutes = new Set(reports.map(({ at }) => (at - START) / MINUTE));
  expect([...minutes]).toEqual([5, 10, 130, 135, 140, 145]);
  expect(reports.map(({ rooms }) => rooms[0].measuredAt)).toEqual(reports.map(({ at }) => at));
});

test.each([DAY, -DAY])('a clock set by %i ms while connected misdates no report', async (error) => {
  const { server, house, follow, pass } = await start();
  await follow(planOf(1));
  house.clockError = error;
  await pass(10 * MINUTE);
  expect([...new Set(server.reports.map(({ at }) => (at - START) / MINUTE))]).toEqual([0, 5, 10]);
  expect(house.demands[VALVE].target).toBe(17);
});

test('a heartbeat that was long under way does not set the clock back', async () => {
  const { server, house, follow, pass } = await start();
  await pass(HOUR);
  server.send({ type: 'server.time', now: START + 55 * MINUTE });
  await follow(planOf(1));
  expect(house.demands[VALVE].target).toBe(21);
});

test('leaves a server that has gone silent, and sends again what it never acknowledged', async () => {
  const { server, house, follow } = await start();
  await follow(planOf(1));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  server.socket.pause();
  house.windowOpen = true;
  await house.station.tick();

  await vi.advanceTimersByTimeAsync(63 * SECOND);
  await house.station.connected();
  await house.station.drained();
  expect(server.hellos).toHaveLength(2);
  expect(server.reports.filter(({ rooms }) => rooms[0]?.contactOpen)).toHaveLength(1);
});

test('ignores malformed messages and an older plan', async () => {
  const { server, house, follow, pass } = await start();
  await follow(planOf(5));
  const type = fc.constantFrom('welcome', 'plan', 'reports.ack', 'server.time');
  const typed = fc.record({ type, plan: fc.jsonValue(), now: fc.string(), seq: fc.constant(-1) });
  const rubbish = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    typed.map((it) => JSON.stringify(it)),
  );
  for (const data of fc.sample(rubbish, { seed: 8, numRuns: 200 })) server.socket.send(data);
  server.send({ type: 'plan', plan: planOf(6, { segments: [] }) });
  server.send({ type: 'plan', plan: planOf(4, { segments: [[0, 30, 'hold']] }) });

  await pass(10 * MINUTE);
  expect(house.demands[VALVE].target).toBe(17);
  expect(server.planAcks).toEqual([5]);
});

test('follows a plan with a reason and fields that it does not know, and echoes the reason', async () => {
  const { server, house, follow } = await start();
  await follow({
    ...planOf(1, { segments: [[0, 23, 'cheapPower']], emitter: 'ceiling' }),
    tariff: [],
  });
  await house.powerOff();
  await house.powerOn();
  expect(server.hellos.at(-1)).toMatchObject({ protocol: 2, planVersion: 1 });
  expect(server.reports.at(-1).rooms).toMatchObject([{ target: 23, reason: 'cheapPower' }]);
});

test('sends a long backlog of a full house in messages that the server takes', async () => {
  const { server, house, follow, pass } = await start();
  const [room] = planOf(1, { segments: [[0, 17, '€'.repeat(40)]] }).rooms;
  const layout = Array.from({ length: 250 }, (_, index) => ({ id: `lost-${index}`, place: 12 }));
  const rooms = Array.from({ length: 12 }, () => ({ ...room, roomId: randomUUID() }));
  await follow({ ...planOf(1), rooms, layout });
  house.station.disconnect();
  await pass(37 * MINUTE, MINUTE);
  house.station.reconnect();
  await house.station.drained();
  expect(server.reports.at(-1).at).toBe(START + 37 * MINUTE);
  expect(server.reports.slice(-2).map(({ devices }) => devices?.length)).toEqual([undefined, 255]);
});

test('a lost room stays lost through a restart, until its sensor speaks', async () => {
  const { server, house, follow, pass } = await start();
  const isLost = () => server.reports.at(-1).rooms[0].sensorLost;
  house.lost = [DIAL];
  await follow(planOf(1));
  await house.powerOff();
  Object.assign(house, { lost: [], asleep: true });
  await house.powerOn();
  expect(isLost()).toBe(true);

  house.asleep = false;
  await pass(5 * MINUTE);
  await house.powerOff();
  house.asleep = true;
  await house.powerOn();
  expect(isLost()).toBe(false);
});

test('says why the server refused it', async () => {
  const { server, house } = await start();
  server.socket.close(CLOSE_CODES.unauthorized);
  await expect.poll(() => house.log.error).toHaveBeenCalledWith(expect.stringContaining('secret'));
});

test('starts on damaged files and asks for its plan again', async () => {
  const { server, house, follow } = await start();
  await follow(planOf(1));
  await house.powerOff();
  for (const name of await house.storage.names()) await house.storage.write(name, '\0\0{"ver');
  await house.powerOn();
  expect(server.hellos.at(-1).planVersion).toBe(0);
  expect(house.demands[VALVE].state).toBe('heating');

  await follow(planOf(2));
  expect(server.reports.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
  expect(server.reports.at(-1).rooms).toMatchObject([{ target: 17 }]);
});
