import type { DeviceReading, RoomSample } from '../contract';
import { roundTo } from '../rounding';
import { checkThermometer, UNTRIED, type Trust, type Verdict } from '../thermometer';
import { HOUR } from '../time';
import type { Fitting, RoomFittings } from './layout';

/** A sensor may sleep for an hour after a restart, and what it last said is saved hourly. */
const REMEMBERED_FOR = 2 * HOUR;

export type ReadDevice = (deviceId: string) => DeviceReading;

export type RoomClimate = Pick<
  RoomSample,
  | 'temp'
  | 'measuredAt'
  | 'heldFor'
  | 'thermometer'
  | 'offset'
  | 'distrusted'
  | 'humidity'
  | 'contactOpen'
  | 'sensorLost'
  | 'batteryLow'
>;

export function unknownClimate(sensorLost: boolean): RoomClimate {
  return {
    temp: null,
    measuredAt: null,
    heldFor: undefined,
    thermometer: null,
    offset: undefined,
    distrusted: undefined,
    humidity: null,
    contactOpen: null,
    sensorLost,
    batteryLow: false,
  };
}

/** What a thermometer said before a restart is nearer the truth than a warm valve, or nothing. */
function remembered(trust: Trust, now: number): Verdict {
  const isRecent = Math.abs(now - trust.heldAt) < REMEMBERED_FOR;
  return { trust, believed: isRecent ? trust.believed : null, faulty: false };
}

/** What the devices of one room say together. A lost room is back only once it has a temperature. */
export function climateOf(
  { all, thermometers }: RoomFittings,
  read: ReadDevice,
  trusts: Record<string, Trust>,
  wasLost: boolean,
  now: number,
): RoomClimate {
  const climate = unknownClimate(false);
  let mayYetSpeak = false;
  for (const { id, kind, offset = 0 } of thermometers) {
    const { online, asleep, temp, measuredAt, heldFor, humidity } = read(id);
    if (!online) continue;
    mayYetSpeak ||= asleep || kind === null;
    climate.humidity ??= humidity;
    const trust = trusts[id];
    const verdict =
      temp !== null && measuredAt !== null
        ? checkThermometer(trust ?? UNTRIED, { temp, measuredAt }, now)
        : asleep && kind !== null && !wasLost && trust && remembered(trust, now);
    if (!verdict) continue;
    trusts[id] = verdict.trust;
    if (verdict.faulty) (climate.distrusted ??= []).push(id);
    if (climate.temp !== null || !verdict.believed) continue;
    climate.temp = roundTo(verdict.believed.temp + offset, 2);
    climate.measuredAt = verdict.believed.measuredAt;
    if (verdict.believed.measuredAt === measuredAt) climate.heldFor = heldFor;
    climate.thermometer = id;
    climate.offset = offset || undefined;
  }
  for (const { id } of all) {
    const { online, batteryLow, humidity, contactOpen } = read(id);
    climate.batteryLow ||= batteryLow;
    if (!online) continue;
    climate.humidity ??= humidity;
    if (contactOpen !== null) climate.contactOpen ||= contactOpen;
  }
  climate.humidity &&= roundTo(climate.humidity, 2);
  climate.sensorLost =
    climate.temp === null && thermometers.length > 0 && (wasLost || !mayYetSpeak);
  return climate;
}

export function outdoorTemp(sensor: Fitting | undefined, read: ReadDevice): number | null {
  if (!sensor) return null;
  const { online, temp } = read(sensor.id);
  return online && temp !== null ? roundTo(temp + (sensor.offset ?? 0), 1) : null;
}
