import { COMMAND_TIMEOUT_MS } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { apiClient } from '../server/support/api';
import { startServer } from '../server/support/test-server';
import { startServerProcess } from './support/server-process';

/** Homes whose phones talk to one server process and whose stations talk to another. */
async function splitHomes(count = 1) {
  const setUp = await startServer();
  const houses = [];
  while (houses.length < count) houses.push(await setUp.addHome());
  await setUp.stop();
  const [phoneSide, stationSide] = await Promise.all([
    startServerProcess(setUp),
    startServerProcess(setUp),
  ]);
  for (const house of houses) {
    house.station.serverUrl = stationSide.url;
    await house.station.connect();
    house.phone = apiClient(phoneSide.url, house.owner.token);
  }
  const advance = (milliseconds, servers) => {
    setUp.clock.set(setUp.clock.now() + milliseconds);
    return Promise.all(servers.map((server) => server.catchUp()));
  };
  return { ...houses[0], houses, phoneSide, stationSide, advance, mails: setUp.mails };
}

test('across two servers commands confirm, events arrive and every deadline acts once', async () => {
  const { houses, phone, station, room, phoneSide, stationSide, advance, mails } =
    await splitHomes(6);
  const events = await phone.listen();

  await phone.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
  expect(station.targetOf(room.id)).toBe(23);
  await station.report({ [room.id]: { temp: 18.5 } });
  await events.next(
    'room.update',
    ({ room }) => room.targetTemp === 23 && room.currentTemp === 18.5,
  );

  for (const { phone, params } of houses)
    await phone.ok('startMode', { params, body: { type: 'party', durationMinutes: 5 } });
  await advance(10 * MINUTE, [phoneSide, stationSide]);

  for (const { phone } of houses) {
    const { items } = await phone.ok('listNotifications');
    expect(items.map(({ type }) => type)).toEqual(['stationOffline', 'modeEnded']);
  }
  expect(mails).toHaveLength(houses.length);
});

test.each([
  ['confirms', true, 23],
  ['never confirms', false, 21],
])(
  "if the phone's server is killed mid-command and the station %s, all agree",
  async (_, confirms, target) => {
    const { owner, phone, params, station, room, phoneSide, stationSide, advance } =
      await splitHomes();
    station.acknowledges = false;
    const answer = phone
      .ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } })
      .catch((error) => error);
    await expect.poll(() => station.targetOf(room.id)).toBe(23);

    await phoneSide.kill();
    expect(await answer).toBeInstanceOf(Error);
    if (confirms) station.link.send({ type: 'plan.ack', version: station.plan.version });
    await station.report();
    await advance(COMMAND_TIMEOUT_MS, [stationSide]);

    const [shown] = await apiClient(stationSide.url, owner.token).ok('listRooms', { params });
    expect(shown.targetTemp).toBe(target);
    await expect.poll(() => station.targetOf(room.id)).toBe(target);
  },
);

test("if the station's server is killed mid-command, signing in at the other confirms it", async () => {
  const { phone, station, room, phoneSide, stationSide } = await splitHomes();
  station.acknowledges = false;
  const answer = phone.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
  await expect.poll(() => station.targetOf(room.id)).toBe(23);

  await stationSide.kill();
  station.serverUrl = phoneSide.url;
  await station.connect();

  expect([(await answer).targetTemp, station.targetOf(room.id)]).toEqual([23, 23]);
});
