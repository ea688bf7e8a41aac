import { HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { homeOnMqtt } from './support/mqtt-house';

async function start(options) {
  const server = await startServer();
  const house = await homeOnMqtt(server, options);
  const { owner, params, installation } = house;
  return {
    ...house,
    server,
    read: (route) => owner.ok(route, { params }),
    mailed: () => server.mails.map(({ subject }) => subject.replace('Elm Street: ', '')),
    turnUp: async (room) =>
      house.change('setTarget', { params: await house.room(room), body: { targetTemp: 29 } }),
    takeAway: (name, output = '') =>
      house.asInstaller('changeDevice', {
        params: { ...params, deviceId: installation.device(name).saved.address + output },
        body: { place: { role: 'unused' } },
      }),
  };
}

test('a relay that is offline gets a badge and a mail within 15 minutes, until it is back', async () => {
  const house = await start({ temp: 24 });
  await house.takeAway('Manifold', ':l1');
  house.installation.setFaults('Manifold', { offline: true });
  await house.turnUp('Kitchen');
  await house.pass(15 * MINUTE);

  const title = expect.stringMatching(/^Manifold.* in Kitchen is not responding$/);
  const fault = { label: 'Not responding', title };
  expect(await house.room('Kitchen')).toMatchObject({ online: true, faults: [fault] });
  expect(house.mailed()).toEqual([title]);
  expect((await house.read('getInstallation')).faults).toMatchObject([fault, { kind: 'noValve' }]);
  const [first, ...others] = await house.read('listDeviceHealth');
  expect(first).toMatchObject({ place: 'Kitchen', online: false, faults: [fault] });
  expect(others.find(({ name }) => name === 'Kitchen sensor')).toMatchObject({
    online: true,
    batteryPct: expect.any(Number),
    signalPct: expect.any(Number),
    lastSeen: expect.any(String),
    faults: [],
  });

  house.installation.setFaults('Manifold', { offline: false });
  await house.pass(10 * MINUTE);
  expect(await house.room('Kitchen')).toMatchObject({ activeState: 'heating', faults: [] });
});

test.each([
  ['Bedroom valve', { rejecting: true }, 'Bedroom valve is not responding'],
  ['Bedroom valve', { alarm: true }, 'Bedroom valve reports a fault'],
  ['Boiler', { offline: true }, 'Boiler is not responding'],
  ['Bedroom sensor', { batteryLow: true }, 'Low battery in Bedroom'],
])('%s with %o is mailed within 15 minutes, once', async (name, fault, title) => {
  const house = await start({ valve: 'aqara', temp: 24 });
  await house.pass(4 * MINUTE);
  house.installation.setFaults(name, fault);
  house.installation.device(name).report();
  await house.turnUp('Bedroom');
  await house.pass(15 * MINUTE);
  expect([house.mailed(), await house.read('listFaults')]).toMatchObject([[title], [{ title }]]);

  await house.pass(HOUR, 5 * MINUTE);
  expect(house.mailed()).toEqual([title]);
});

test('rooms that lose their valve or their sensor say so at once, and point to installer mode', async () => {
  const house = await start({});
  await house.takeAway('Manifold', ':l1');
  await house.takeAway('Kitchen sensor');

  const advice = expect.not.stringMatching(/battery|steady/);
  expect([await house.room('Living room'), await house.room('Kitchen')]).toMatchObject([
    { activeState: 'idle', faults: [{ label: 'No valve', needsInstaller: true }] },
    { currentTemp: null, faults: [{ label: 'No sensor', needsInstaller: true, advice }] },
  ]);
  await house.pass(30 * MINUTE, 5 * MINUTE);
  expect(house.mailed().sort()).toEqual(['Kitchen has no sensor', 'Living room has no valve']);
});

test('a reading of 0° gives no mail, pause, heat or dent, and one that lasts is a fault', async () => {
  const house = await start({ temp: 23, outdoor: 15 });
  const say = (falseTemp) => house.installation.setFaults('Kitchen sensor', { falseTemp });
  await house.pass(MINUTE);
  say(0);
  await house.pass(6 * MINUTE);
  expect(await house.room('Kitchen')).toMatchObject({
    currentTemp: expect.closeTo(23, 0),
    windowOpen: false,
    targetTemp: 21,
  });
  say(null);
  await house.pass(5 * MINUTE);

  const temps = (await house.readings('Kitchen')).flatMap(({ temp }) => temp ?? []);
  expect(temps.map(Math.round)).toEqual(temps.map(() => 23));
  expect([house.installation.building.rooms[1].state.flowSeconds, house.mailed()]).toEqual([0, []]);

  say(0);
  await house.pass(90 * MINUTE, 5 * MINUTE);
  expect(house.mailed()).toEqual(['Kitchen sensor gives wrong readings']);
});

test('a window that is really wide open in a hard frost is believed', async () => {
  const house = await start({ temp: 21, outdoor: -15 });
  house.installation.building.rooms[1].state.heldWindow = 'wide';
  await house.pass(10 * MINUTE);

  const kitchen = await house.room('Kitchen');
  expect(kitchen).toMatchObject({ windowOpen: true, targetTemp: 7, faults: [] });
  expect(kitchen.currentTemp).toBeLessThan(15);
});
