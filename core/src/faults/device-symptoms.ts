import type { DeviceStatus, FoundDevice } from '../contract';
import { isActuator } from '../layout';
import { MINUTE } from '../time';
import type { Symptom } from './episodes';

/** A device in use. One without a room is the boiler's relay or the outdoor sensor. */
export interface WatchedDevice extends Pick<FoundDevice, 'id' | 'name' | 'kind' | 'abilities'> {
  roomId: string | null;
  inNetwork: boolean;
  /** A thermostat that only shows and takes the target. */
  dialOnly?: boolean | null;
  /** Undefined until the station has reported on it. */
  status: DeviceStatus | undefined;
}

/** A battery valve may sleep for some minutes before it takes a command. */
const SLOWEST_ANSWER = 10 * MINUTE;
/** Fewer devices than this can well fail together by chance. */
const FEWEST_FOR_RADIO = 3;

export function about({ id, name, roomId }: WatchedDevice): Pick<Symptom, 'roomId' | 'device'> {
  return { roomId, device: { id, name } };
}

export function movesWater(device: WatchedDevice): boolean {
  return isActuator(device) && !device.dialOnly;
}

function worstOf(device: WatchedDevice, now: number): Pick<Symptom, 'kind' | 'since'> | null {
  const { status, inNetwork } = device;
  if (!inNetwork) return { kind: 'deviceMissing' };
  if (!status) return null;
  if (!movesWater(device)) return status.online ? null : { kind: 'deviceOffline' };
  const since = Math.min(status.unansweredSince ?? now, now);
  if (!status.online || now - since >= SLOWEST_ANSWER) return { kind: 'unresponsive', since };
  return status.alarm ? { kind: 'alarm' } : null;
}

export function deviceSymptoms(device: WatchedDevice, now: number): Symptom[] {
  const found = [
    worstOf(device, now),
    device.status?.batteryLow && { kind: 'lowBattery' as const },
  ];
  return found.flatMap((symptom) => (symptom ? [{ ...symptom, ...about(device) }] : []));
}

export function isOutOfOrder(device: WatchedDevice, now: number): boolean {
  return worstOf(device, now) !== null;
}

export function isUnreachable({ inNetwork, status }: WatchedDevice): boolean {
  return !inNetwork || status?.online === false;
}

export function isRadioDown(devices: readonly WatchedDevice[]): boolean {
  return devices.length >= FEWEST_FOR_RADIO && devices.every(isUnreachable);
}
