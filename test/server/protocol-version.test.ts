import { protocolFor } from '@roomtide/server/services/stations/plan-store';
import { expect, test } from 'vitest';
import { aDevice, sortedWith } from './support/equipped-home';
import { startServer } from './support/test-server';

test('a 1.0 station goes on working, and its heating time is marked as an estimate', async () => {
  const server = await startServer();
  const { owner, station, room, readRoom } = await server.addHome();
  await owner.ok('setTarget', { params: room, body: { targetTemp: 24 } });
  await station.report({ [room.id]: { state: 'heating', activeSeconds: 60 } });
  expect(await readRoom()).toMatchObject({ activeState: 'heating', activity: 'estimated' });
  expect(await owner.ok('listHomes')).toMatchObject([{ stationOutdated: false }]);
});

test('a station that is too old for its plan keeps the one it has, until it is updated', async () => {
  const { owner, params, station, roomIds } = await sortedWith([aDevice('valve', 'Kitchen valve')]);
  await owner.ok('awaitDelivery', { params });
  const { version } = station.plan;
  const phone = await owner.listen();
  const hello = station.hello();
  await station.disconnect();
  station.hello = () => ({
    ...hello,
    protocol: undefined,
    channels: [{ number: 1, type: 'sensor', room: 2 }],
  });
  await station.connect();

  await phone.next('station.status', ({ status }) => status.stationOutdated);
  await owner.ok('startMode', { params, body: { type: 'away' } });
  const refusal = await owner.call('setTarget', {
    params: { id: roomIds.Kitchen },
    body: { targetTemp: 24 },
  });
  expect([refusal.status, refusal.body.code]).toEqual([409, 'station_outdated']);
  await station.report();
  expect(station.plan.version).toBe(version);

  await station.disconnect();
  station.hello = () => hello;
  await station.connect();
  await expect.poll(() => station.targetOf(roomIds.Kitchen)).toBe(17);
  expect(Object.values(station.places())).toEqual([roomIds.Kitchen]);
  expect(await owner.ok('listHomes')).toMatchObject([{ stationOutdated: false }]);
});

test('a reason that 1.0 would reject is kept from a 1.0 station', () => {
  const planWith = (reason) => ({ rooms: [{ segments: [[0, 21, reason]], fallbackWeek: [] }] });
  expect(['hold', 'cheapPower'].map(planWith).map(protocolFor)).toEqual([1, 2]);
});

test('a report with values that only a later release knows is still taken', async () => {
  const server = await startServer();
  const { owner, station, room, readRoom } = await server.addHome();
  const report = station.makeReport({
    [room.id]: { temp: 18, reason: 'cheapPower', restraint: 'tariff' },
  });
  await station.sendReports([{ ...report, boiler: 'defrosting' }]);
  expect(await readRoom()).toMatchObject({ currentTemp: 18, restraint: null });
  expect(await owner.ok('listHomes')).toMatchObject([{ boiler: 'unknown' }]);
});
