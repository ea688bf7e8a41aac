import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { VALVE } from './support/house';
import { linkedHome } from './support/linked-home';

const start = async ({ at, clockError = 0 }) => linkedHome(await startServer({ at }), clockError);

test('cut off for two days and restarted, it keeps the schedule and loses no history', async () => {
  const { house, pass, history, notified, owner } = await start({
    at: '2027-01-13T11:00:00Z',
  });
  house.station.disconnect();
  expect(await pass(DAY, 5 * MINUTE)).toEqual(['13T21:00 17', '14T05:00 21']);
  await house.powerOff();
  await house.powerOn({ offline: true });
  expect(await pass(DAY, 5 * MINUTE)).toEqual(['14T21:00 17', '15T05:00 21']);
  expect(await owner.ok('listHomes')).toMatchObject([{ stationOnline: false }]);

  // The power fails again while it catches up, with a message sent but not yet answered.
  const { read } = house.storage;
  let pagesSent = 0;
  house.storage.read = async (name) => {
    const page = await read(name);
    if (++pagesSent === 5) setImmediate(house.powerOff);
    return page;
  };
  house.station.reconnect();
  await house.station.drained();
  expect((await history()).readings).toBeLessThan(250);
  await house.powerOn();

  // A report for every step, the first one, and one at each restart.
  expect(await history()).toEqual({ readings: 577, samples: 579, activeMinutes: 2 * 16 * 60 });
  expect(await notified('stationOffline')).toHaveLength(1);
  expect(await notified('roomOffline')).toEqual([]);
  expect(await owner.ok('listHomes')).toMatchObject([{ stationOnline: true }]);
});

test.each([3 * HOUR, -400 * DAY])(
  'with its clock wrong by %i ms it switches on time, also after a restart offline',
  async (clockError) => {
    const { house, pass, reconnect, history } = await start({
      at: '2027-01-13T20:30:00Z',
      clockError,
    });
    await house.powerOff();
    await house.powerOn({ offline: true });
    expect(await pass(HOUR)).toEqual(['13T21:00 17']);
    await reconnect();
    expect(await history()).toEqual({ readings: 13, samples: 62, activeMinutes: 30 });
  },
);

test('with the server down, a hold and a party end on time and are announced once', async () => {
  const { server, pass, reconnect, owner, params, setTarget, readRoom, notified } = await start({
    at: '2027-01-13T20:30:00Z',
  });
  await owner.ok('startMode', { params, body: { type: 'party', durationMinutes: 120 } });
  await setTarget({ targetTemp: 24, holdHours: 1 });
  await owner.ok('awaitDelivery', { params });

  await server.stop();
  expect(await pass(3 * HOUR)).toEqual(['13T21:30 21', '13T22:30 17']);
  await server.start();
  await server.advance(0);
  await reconnect();
  expect(await pass(15 * MINUTE)).toEqual([]);

  expect(await readRoom()).toMatchObject({ targetTemp: 17, hold: null, activeState: 'idle' });
  expect(await notified('modeEnded')).toHaveLength(1);
  expect(await notified('stationOffline')).toEqual([]);
  expect(server.mails).toEqual([]);
});

test('cut off for three weeks, it repeats the fallback week', async () => {
  const { server, house, pass } = await start({ at: '2027-01-13T11:00:00Z' });
  await house.powerOff();
  await server.advance(21 * DAY);
  await house.powerOn({ offline: true });
  expect(await pass(DAY, 15 * MINUTE)).toEqual(['03T21:00 17', '04T05:00 21']);
});

test('a dial turned while cut off becomes a hold on reconnecting, unless it has run out', async () => {
  const { house, pass, reconnect, readRoom } = await start({ at: '2027-01-13T20:00:00Z' });
  house.station.disconnect();
  house.turnDial(23);
  await pass(30 * MINUTE);
  await reconnect();
  const hold = { temp: 23, source: 'wallDial', until: '2027-01-13T21:00:00.000Z' };
  expect(await readRoom()).toMatchObject({ targetTemp: 23, hold });

  house.station.disconnect();
  house.turnDial(25);
  expect(await pass(HOUR)).toEqual(['13T21:00 17']);
  await reconnect();
  expect(await readRoom()).toMatchObject({ targetTemp: 17, hold: null });
});

test('a station that lost its disk gets its plan back and is heard again', async () => {
  const { house, pass, setTarget, history } = await start({ at: '2027-01-13T11:00:00Z' });
  await setTarget({ targetTemp: 24 });
  await pass(10 * MINUTE);
  await house.powerOff();
  for (const name of await house.storage.names()) await house.storage.remove(name);

  await house.powerOn();
  await expect.poll(() => house.demands[VALVE].target).toBe(24);
  await pass(5 * MINUTE);
  expect(await history()).toMatchObject({ readings: 4, activeMinutes: 15 });
});
