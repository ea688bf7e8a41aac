import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { Controller } from './controller';
import { Disk } from './disk';
import { startingPlan } from './program';
import { ZigbeeChannel } from './zigbee/channel';

const channels = [{ number: 1, type: 'sensor', room: 1 }];
const [firstRoom] = startingPlan(channels).rooms;
const rooms = [{ ...firstRoom, roomId: crypto.randomUUID() }];
const plan = { version: 1, afterSeq: 0, systemMode: 'heating', rooms };

/** Returns what starts a station of one sensor, each time on the same disk. */
function buildStation() {
  const files = new Map([['plan.json', JSON.stringify(plan)]]);
  const storage = {
    names: async () => [...files.keys()],
    read: async (name) => files.get(name),
    write: async (name, text) => void files.set(name, text),
  };
  const disk = new Disk(storage, console);

  return async function powerOn() {
    let now = 0;
    let reported;
    const sensor = new ZigbeeChannel({ number: 1, device: 'hall', kind: 'sensor' }, now);
    const controller = await Controller.open({
      disk,
      devices: {
        channels,
        read: () => sensor.read(now),
        drive() {},
        recallLowBattery: () => sensor.recallLowBattery(),
      },
      reports: { lastSeq: 0, append: async (report) => void (reported = report) },
      time: { offset: 0, tick: () => ({ now, jumped: false }) },
    });
    return async function reportAfter(time, message) {
      now += time;
      if (message) sensor.hearState(message, false, now);
      await controller.tick(true);
      return reported.rooms[0];
    };
  };
}

test('a lost room stays lost through a restart, until its sensor speaks', async () => {
  const powerOn = buildStation();
  let reportAfter = await powerOn();
  expect((await reportAfter(3 * HOUR)).sensorLost).toBe(true);

  reportAfter = await powerOn();
  expect((await reportAfter(MINUTE)).sensorLost).toBe(true);
  expect((await reportAfter(MINUTE, { temperature: 20 })).sensorLost).toBe(false);

  reportAfter = await powerOn();
  expect((await reportAfter(MINUTE)).sensorLost).toBe(false);
});

test('a low battery stays low through a restart, until it is replaced', async () => {
  const powerOn = buildStation();
  let reportAfter = await powerOn();
  await reportAfter(MINUTE, { battery: 14 });

  reportAfter = await powerOn();
  expect((await reportAfter(MINUTE)).batteryLow).toBe(true);
  expect((await reportAfter(MINUTE, { battery: 19 })).batteryLow).toBe(true);
  expect((await reportAfter(2 * DAY, { temperature: 20 })).batteryLow).toBe(true);
  expect((await reportAfter(MINUTE, { battery: 100 })).batteryLow).toBe(false);

  reportAfter = await powerOn();
  expect((await reportAfter(MINUTE)).batteryLow).toBe(false);
});

test('a mains device does not keep the low battery of the one that it replaced', async () => {
  const powerOn = buildStation();
  let reportAfter = await powerOn();
  await reportAfter(MINUTE, { battery: 14 });

  reportAfter = await powerOn();
  expect((await reportAfter(2 * DAY, { temperature: 20 })).batteryLow).toBe(false);
});
