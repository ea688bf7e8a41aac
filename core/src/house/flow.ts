import type { DeviceReading } from '../contract';
import { MINUTE, SECOND } from '../time';
import type { ReadDevice } from './climate';
import type { Fitting } from './layout';

/** A wax actuator, as on a floor's manifold, opens this long after it is powered. */
const THERMAL_TRAVEL = 3 * MINUTE;
const MOTOR_TRAVEL = MINUTE;
const MAINS_ANSWER = 30 * SECOND;
/** A battery device hears a command only when it wakes. */
const BATTERY_ANSWER = 10 * MINUTE;

/** What a room's actuators let through together. */
export interface Flow {
  /** Null while none is known to be open and one cannot be heard. */
  open: boolean | null;
  /** One has been open for long enough that a boiler can pump through it. */
  ready: boolean;
  /** `open` rests on a device that cannot tell. */
  estimated: boolean;
  /** From 0 to 1, where any of them says how far it is open. */
  opening: number | null;
}

export const NO_FLOW: Flow = { open: null, ready: false, estimated: false, opening: null };

/** By the device's own word, or else inferred. Null where neither can be trusted. */
export function isOpen(
  { abilities }: Fitting,
  { online, alarm, unansweredSince, active, likelyActive, lastSeen }: DeviceReading,
  asked: boolean,
  now: number,
): boolean | null {
  const patience = abilities.includes('battery') ? BATTERY_ANSWER : MAINS_ANSWER;
  if (!online || alarm || now - (unansweredSince ?? now) >= patience) return null;
  const obeys = lastSeen !== null && unansweredSince === null;
  return active ?? likelyActive ?? (obeys ? asked : null);
}

/** Keeps `openSince` up to date, by device id. */
export function flowOf(
  actuators: Fitting[],
  read: ReadDevice,
  openSince: Map<string, number>,
  asked: boolean,
  now: number,
): Flow {
  let [unknown, surelyOpen, likelyOpen, inferred] = [false, false, false, false];
  let [ready, tellsOpening, openings] = [false, false, 0];
  for (const actuator of actuators) {
    const { id, kind } = actuator;
    const reading = read(id);
    const open = isOpen(actuator, reading, asked, now);
    unknown ||= open === null;
    inferred ||= open !== null && reading.active === null;
    if (!open) {
      openSince.delete(id);
      continue;
    }
    const since = Math.min(openSince.get(id) ?? now, now);
    openSince.set(id, since);
    ready ||= now - since >= (kind === 'valve' ? MOTOR_TRAVEL : THERMAL_TRAVEL);
    likelyOpen = true;
    surelyOpen ||= reading.active === true;
    tellsOpening ||= reading.opening !== null;
    openings += reading.opening ?? 1;
  }
  const open = likelyOpen || (unknown ? null : false);
  return {
    open,
    ready,
    estimated: open !== null && inferred && !surelyOpen,
    opening: tellsOpening ? openings / actuators.length : null,
  };
}
