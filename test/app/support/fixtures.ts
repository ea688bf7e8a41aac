import type {
  Home,
  Mode,
  Notification,
  Room,
  RoomFacts,
  Schedule,
  User,
} from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { HOUR, toIso } from '@roomtide/core/time';

/** The stand-in server's time when a test starts: Thursday 17:45 in the home's Berlin. */
export const NOW = Date.parse('2027-01-07T16:45:00Z');
export const TOKEN = 'stand-in-token';

/** A valid UUID that is easy to recognise. */
export const id = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const user: User = {
  id: id(1),
  email: 'anna@example.com',
  displayName: 'Anna',
  createdAt: '2026-01-01T10:00:00.000Z',
};

export const aHome = (overrides: Partial<Home> = {}): Home => ({
  id: id(10),
  name: 'Elm Street',
  stationSerial: 'RT0000000001',
  lat: 52.52,
  lon: 13.405,
  timezone: 'Europe/Berlin',
  systemMode: 'heating',
  predictionEnabled: false,
  geofenceEnabled: false,
  geofenceRadiusM: 500,
  voiceLinked: false,
  role: 'owner',
  stationOnline: true,
  stationConnected: true,
  stationLastSeen: toIso(NOW),
  waitingForStation: false,
  stationOutdated: false,
  boiler: null,
  outdoorTemp: null,
  ...overrides,
});

export const aRoom = (overrides: Partial<Room> = {}): Room => ({
  id: id(100),
  homeId: id(10),
  name: 'Living room',
  named: true,
  icon: 'living',
  currentTemp: 19.6,
  humidity: 46,
  targetTemp: 21,
  manualTarget: null,
  minTarget: 5,
  maxTarget: 30,
  allowHeating: true,
  allowCooling: true,
  activeState: 'heating',
  activity: 'measured',
  restraint: null,
  noValve: false,
  noSensor: false,
  windowOpen: false,
  windowSensitivity: 'medium',
  scheduleId: id(200),
  holdUntil: null,
  online: true,
  batteryLow: false,
  lastSeen: toIso(NOW),
  warmOnTime: false,
  hold: null,
  faults: [],
  watch: { windowSuspected: false, notWarming: false, frost: false },
  why: { reason: 'comfort', author: null, source: null, limitedFrom: null },
  next: { at: '2027-01-07T21:00:00.000Z', target: 17, reason: 'eco' },
  ...overrides,
});

export const someFacts = (overrides: Partial<RoomFacts> = {}): RoomFacts => ({
  timezone: 'Europe/Berlin',
  systemMode: 'heating',
  minTarget: 5,
  maxTarget: 30,
  allowHeating: true,
  allowCooling: true,
  schedule: {
    comfortHeat: 21,
    ecoHeat: 17,
    comfortCool: 24,
    ecoCool: 27,
    blocks: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      start: '06:00',
      end: '22:00',
      level: 'comfort',
    })),
    exceptions: [],
  },
  manualTarget: 20,
  modes: [],
  hold: null,
  windowOpenUntil: null,
  earlyStart: { coldLeadMinutes: 0, coldLeadUntil: 0, planned: [] },
  ...overrides,
});

export const aMode = (overrides: Partial<Mode> = {}): Mode => ({
  id: id(300),
  homeId: id(10),
  type: 'party',
  startAt: toIso(NOW),
  endAt: toIso(NOW + 4 * HOUR),
  setbackTemp: null,
  warmOnReturn: true,
  createdBy: user.id,
  author: user.displayName,
  source: 'app',
  state: 'active',
  ...overrides,
});

export const aNotification = (overrides: Partial<Notification> = {}): Notification => ({
  id: id(400),
  userId: user.id,
  homeId: id(10),
  roomId: null,
  type: 'modeEnded',
  title: 'Party ended',
  body: 'Elm Street is following its schedules again.',
  createdAt: toIso(NOW),
  read: false,
  ...overrides,
});

export const everyday: Schedule = {
  ...DEFAULT_SCHEDULE,
  id: id(200),
  homeId: id(10),
  exceptions: [],
  roomIds: [id(100), id(101)],
  revision: 3,
};
