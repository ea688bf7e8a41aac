import { aSetup } from './device-fixtures';
import { aHome, aMode, aRoom, id, someFacts, TOKEN, user } from './fixtures';
import type { Answers } from './stand-in-api';

/** An owner with one home of two rooms. A test overrides or adds whichever routes it needs. */
export const defaultAnswers: Answers = {
  requestCode: { ok: true },
  verifyCode: { token: TOKEN, user },
  signOut: { ok: true },
  requestSocketTicket: { ticket: 'ticket.short-lived' },
  getMe: user,
  listHomes: [aHome()],
  awaitDelivery: { delivered: true },
  listInvitations: [],
  listRooms: [
    aRoom(),
    aRoom({
      id: id(101),
      name: 'Bedroom',
      icon: 'bedroom',
      currentTemp: 21.2,
      activeState: 'idle',
    }),
  ],
  getSetup: aSetup(),
  listFaults: [],
  listDeviceHealth: [],
  getRoomFacts: someFacts(),
  getModes: { active: null, booked: [] },
  startMode: aMode(),
  cancelMode: { active: null, booked: [] },
  getMailSettings: {
    roomOffline: true,
    stationOffline: true,
    lowBattery: true,
    notWarming: true,
    deviceFault: true,
    tooWarm: true,
  },
  listNotifications: { items: [], nextCursor: null },
  reportPresence: { regions: [] },
  countUnread: { count: 0 },
};
