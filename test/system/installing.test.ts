import { MINUTE } from '@roomtide/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { addHome, startScratchWorld } from '../e2e/support/scratch-world';
import { fitter } from '../server/support/equipped-home';

test("an installer's work reaches the devices of a running house, with no restart", async () => {
  const { world, errors, discard } = await startScratchWorld();
  onTestFinished(discard);
  const { owner, params, house, room } = await addHome(world);
  const { installation } = house;
  const boiler = installation.device('Boiler');
  const { readSetup, change, replace, remove } = fitter(owner, params);
  const named = async (name) => (await readSetup()).devices.find((device) => device.name === name);
  const inRoom = async (name, route, body) => owner.ok(route, { params: await room(name), body });
  await owner.ok('enterInstallerMode', { params, body: { pin: house.label.installerPin } });
  await house.setFaults('Nursery sensor', { falseTemp: 20 });
  await world.advance(10 * MINUTE);

  const valve = installation.fit({
    kind: 'valve',
    make: 'danfoss',
    room: house.room('Bedroom').index,
    emitter: 0,
  });
  await owner.ok('setPairing', { params, body: { open: true } });
  await change(await named('Nursery sensor'), { offset: -2.5 }).expect(200);
  await inRoom('Bedroom', 'setRoomSettings', { childLock: true });
  await inRoom('Bedroom', 'setTarget', { targetTemp: 26 });
  await world.advance(3 * MINUTE);
  expect(await room('Nursery')).toMatchObject({ currentTemp: 17.5, windowOpen: false });
  expect(house.room('Nursery').valve).toBe('heating');

  await replace(await named('Bedroom valve'), { id: valve.saved.address }).expect(200);
  await world.advance(15 * MINUTE);
  expect([house.room('Bedroom').valve, valve.isLocked]).toEqual(['heating', true]);
  expect(await room('Bedroom')).toMatchObject({ targetTemp: 26, activeState: 'heating' });
  expect(boiler.isOn()).toBe(true);

  await remove(await named('Boiler')).expect(200);
  await world.advance(MINUTE);
  expect(boiler.isOn()).toBe(false);
  expect(await named('Boiler')).toBeUndefined();
  expect(errors).toEqual([]);
});
