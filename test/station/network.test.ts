import { DAY, MINUTE, SECOND } from '@roomtide/core/time';
import { randomHouse, steadyWeather } from '@roomtide/dev/house/index';
import { HouseRun } from '@roomtide/dev/run/index';
import { expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { homeOnMqtt } from './support/mqtt-house';

test('a sensor joins while the plan says so, answers a warm hand within 3 s, and is removed', async () => {
  const { owner, params, installation, change, asInstaller, pass } = await homeOnMqtt(
    await startServer(),
  );
  const { address } = installation.fit({ kind: 'sensor', room: 0 }).saved;
  const setup = () => owner.ok('getSetup', { params });
  const sensor = async () => (await setup()).devices.find(({ id }) => id === address);

  await change('setPairing', { body: { open: true } });
  await pass(10 * SECOND, 5 * SECOND);
  await expect.poll(setup).toMatchObject({ pairing: { open: true } });
  await expect.poll(sensor).toMatchObject({ kind: 'sensor', roomId: null });
  await change('setPairing', { body: { open: false } });
  expect(installation.bridge.retained.get('bridge/info').permit_join).toBe(false);

  installation.setFaults(address, { falseTemp: 27 });
  await pass(3 * SECOND, SECOND);
  expect((await sensor()).status.temp).toBe(27);

  await asInstaller('removeDevice', { params: { ...params, deviceId: address } });
  await expect.poll(sensor).toBeUndefined();
});

test('every make of valve is exercised in a warm week, with no boiler and no false turn', () => {
  const from = Date.UTC(2027, 6, 1);
  const house = randomHouse(1, { emitter: 'radiator' });
  house.plant.hasRelay = true;
  const run = new HouseRun({ house, weather: steadyWeather(25), from, startTemp: 26 });
  const opened = () => run.rooms.map(({ real }) => real.state.openings[0] > 0);

  run.runUntil(from + 7 * DAY - 15 * MINUTE, 15 * MINUTE);
  expect(opened()).not.toContain(true);
  const seen = new Set();
  while (run.now < from + 7 * DAY + 30 * MINUTE) {
    run.runUntil(run.now + MINUTE);
    opened().forEach((open, room) => open && seen.add(room));
  }
  expect([seen.size, opened().includes(true)]).toEqual([6, false]);
  expect([run.building.state.plant.starts, run.station.turns]).toEqual([0, []]);
});
