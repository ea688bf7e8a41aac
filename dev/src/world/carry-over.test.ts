import { newRoomFacts } from '@roomtide/core/schedule';
import { HOUR } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { Installation } from '../devices';
import { randomRoom, steadyWeather } from '../house';
import { HomeRun, MemoryServer } from '../run';
import { carryOver } from './carry-over';

const at = Date.UTC(2027, 0, 13);

function earlierRoom(kind, wallUnit) {
  const { name, seed, parameters } = randomRoom(1, kind, { emitter: 'radiator' });
  const { emitters, ...rest } = parameters;
  const emitter = { emitter: 'radiator', emitterLag: 900, heatingPower: 2500, coolingPower: 900 };
  const fitted = { name, kind, seed, habits: [], wallUnit, hasContact: false };
  return { at, fitted: { ...fitted, parameters: { ...rest, ...emitter } } };
}

it('heats the rooms of a house saved by 1.0 through the channels that they had', () => {
  const rooms = [earlierRoom('office', 'thermostat'), earlierRoom('kitchen', 'sensor')];
  const { installation, channels } = carryOver({ rooms }, 0);
  const held = (roomId, channels, manualTarget) => ({
    plan: { roomId, channels },
    facts: { ...newRoomFacts('UTC'), schedule: null, manualTarget },
  });
  const server = new MemoryServer({ rooms: [held('a', [1, 2], 10), held('b', [3, 4], 24)] });
  const weather = steadyWeather(5);
  new HomeRun({
    installation: new Installation(installation, weather),
    channels,
    server,
    weather,
  }).runUntil(at + 3 * HOUR);

  const [office, kitchen] = installation.building.rooms;
  expect(office.flowSeconds).toBe(0);
  expect(kitchen.air).toBeGreaterThan(22.5);
});
