import type { Installation, SupportGrant } from '@roomtide/core/contract';
import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { aSetup } from './device-fixtures';
import { aHome, aRoom, id, NOW } from './fixtures';

const home = aHome();

export const homeId = home.id;

export const grant: SupportGrant = {
  id: id(700),
  homeId,
  state: 'pending',
  voided: false,
  createdAt: toIso(NOW),
  expiresAt: toIso(NOW + 3 * HOUR),
  endedAt: null,
  installerUserId: null,
  installer: null,
};

const aChannel = (number, type, roomId, more = {}) => ({
  id: id(800 + number),
  homeId,
  number,
  type,
  roomId,
  online: true,
  batteryLow: false,
  signalPct: 82,
  lastSeen: toIso(NOW - 150 * MINUTE),
  ...more,
});

export const installation: Installation = {
  ...aSetup({ networkListed: false }),
  homeName: 'Mill Lane',
  grant,
  isOwner: false,
  faults: [],
  rooms: [
    aRoom({ id: id(500), name: 'Study', minTarget: 19.5, maxTarget: 20 }),
    aRoom({ id: id(501), name: 'Shower', allowCooling: false }),
  ].map((room) => ({ ...room, childLock: false, emitter: null, humidityLimit: 75 })),
  channels: [
    aChannel(1, 'thermostat', id(500)),
    aChannel(2, 'sensor', id(500), { online: false, batteryLow: true, lastSeen: null }),
    aChannel(3, 'actuator', id(500)),
  ],
};
