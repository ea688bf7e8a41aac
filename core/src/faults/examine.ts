import type { FaultKind, Report } from '../contract';
import { DAY } from '../time';
import {
  deviceSymptoms,
  isOutOfOrder,
  isRadioDown,
  movesWater,
  type WatchedDevice,
} from './device-symptoms';
import type { Symptom } from './episodes';
import { roomSymptoms, type WatchedRoom } from './room-symptoms';
import { followVitals, type Vitals } from './vitals';

export interface WatchedHome {
  timezone: string;
  rooms: WatchedRoom[];
  devices: WatchedDevice[];
}

const HEATING_WEATHER_LASTS = 2 * DAY;
const SILENCED_BY_RADIO: FaultKind[] = [
  'unresponsive',
  'deviceMissing',
  'deviceOffline',
  'sensorLost',
];

function devicesIn({ devices }: WatchedHome, roomId: string | null): WatchedDevice[] {
  return devices.filter((device) => device.roomId === roomId);
}

/** A fault of its valve or of the boiler already says why the room stays as it is. */
function isCutOff(home: WatchedHome, roomId: string, now: number): boolean {
  const supply = [...devicesIn(home, roomId), ...devicesIn(home, null)].filter(movesWater);
  return supply.some((device) => isOutOfOrder(device, now));
}

/** The vitals of the rooms in a live report, by room. Reports come in order. */
export function takeVitals(
  home: WatchedHome,
  { at, systemMode, rooms: samples }: Pick<Report, 'at' | 'systemMode' | 'rooms'>,
  outdoor: number | null,
): Map<string, Vitals> {
  const { rooms, timezone } = home;
  const isHeatingWeather = rooms.some(
    ({ vitals }) => vitals !== null && at - vitals.calledAt < HEATING_WEATHER_LASTS,
  );
  const shared = { at, systemMode, timezone, outdoor, isHeatingWeather };
  return new Map(
    samples.map((sample) => {
      const { roomId } = sample;
      const others = samples.flatMap((other) => (other === sample ? [] : (other.temp ?? [])));
      const vitals = followVitals(rooms.find(({ id }) => id === roomId)?.vitals ?? null, sample, {
        ...shared,
        coolest: others.length > 0 ? Math.min(...others) : null,
        cutOff: isCutOff(home, roomId, at),
      });
      return [roomId, vitals];
    }),
  );
}

function putDownTo(cause: FaultKind, effects: FaultKind[], symptoms: Symptom[]): Symptom[] {
  const explained = symptoms.map((one) => (effects.includes(one.kind) ? { ...one, cause } : one));
  return [{ kind: cause }, ...explained];
}

/** Two cold rooms are the boiler's fault, unless most of the others are doing well. */
function hasNoHeat({ rooms }: WatchedHome, symptoms: Symptom[]): boolean {
  const heated = rooms.filter(({ isOff }) => !isOff);
  const short = heated.filter(({ vitals }) => vitals?.response.stall ?? vitals?.response.failure);
  const failing = symptoms.filter(({ kind }) => kind === 'notWarming');
  return failing.length >= 2 && 2 * short.length >= heated.length;
}

/** Everything that is wrong with a home at this moment. */
export function findSymptoms(home: WatchedHome, now: number): Symptom[] {
  const symptoms = [
    ...devicesIn(home, null).flatMap((device) => deviceSymptoms(device, now)),
    ...home.rooms.flatMap((room) =>
      roomSymptoms(room, devicesIn(home, room.id), { now, cutOff: isCutOff(home, room.id, now) }),
    ),
  ];
  if (isRadioDown(home.devices)) return putDownTo('radioDown', SILENCED_BY_RADIO, symptoms);
  return hasNoHeat(home, symptoms) ? putDownTo('noHeat', ['notWarming'], symptoms) : symptoms;
}
