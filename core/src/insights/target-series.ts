import { SCHEDULE_STEP_MINUTES, type ScheduleFacts, type SystemMode } from '../contract';
import { energySign, newRoomFacts, timeline } from '../schedule';
import { DAY, HOUR, MINUTE, MINUTES_PER_DAY, WEEK, minutesOf } from '../time';
import type { RecordedRoom } from './history';
import { unknowns } from './numbers';
import type { RoomHours } from './room-hours';

const A_SUNDAY = 3 * DAY;
const SLOT = SCHEDULE_STEP_MINUTES * MINUTE;
export const HOURS_PER_WEEK = WEEK / HOUR;

/** Targets in step with a room's hours, which start again where they run out. NaN is off. */
export interface TargetSeries {
  targets: Float32Array;
  perHour: number;
}
export type WeekSchedule = Omit<ScheduleFacts, 'exceptions'>;

export function comfortAllDay({ comfort }: RoomHours): TargetSeries {
  return { targets: comfort, perHour: 1 };
}

/** The targets that the household chose on these days, averaged into one week. */
export function livedWeek({ target }: RoomHours, days: number[]): TargetSeries {
  const sums = new Float32Array(HOURS_PER_WEEK);
  const counts = new Uint16Array(HOURS_PER_WEEK);
  for (const day of days) {
    const firstSlot = 24 * (day % 7);
    for (let hour = 0; hour < 24; hour += 1) {
      const chosen = target[24 * day + hour] ?? NaN;
      if (Number.isNaN(chosen)) continue;
      const slot = firstSlot + hour;
      sums[slot] = (sums[slot] ?? 0) + chosen;
      counts[slot] = (counts[slot] ?? 0) + 1;
    }
  }
  return { targets: sums.map((sum, slot) => sum / (counts[slot] ?? 0)), perHour: 1 };
}

/** An ordinary week on a schedule: no modes, holds, exceptions or early starts. */
export function scheduledWeek(
  room: RecordedRoom,
  schedule: WeekSchedule | undefined,
  systemMode: SystemMode,
): TargetSeries {
  const facts = {
    ...newRoomFacts('UTC'),
    ...room,
    ...room.limits[systemMode],
    systemMode,
    manualTarget: systemMode === 'heating' ? room.manualHeat : room.manualCool,
    schedule: schedule ? { ...schedule, exceptions: [] } : null,
  };
  const targets = unknowns(WEEK / SLOT);
  for (const { at, target, reason } of timeline(facts, A_SUNDAY, A_SUNDAY + WEEK)) {
    const isOff = target === null || reason === 'off';
    targets.fill(isOff ? NaN : energySign(systemMode) * target, (at - A_SUNDAY) / SLOT);
  }
  return { targets, perHour: HOUR / SLOT };
}

/** Where a time of the week lies in a `scheduledWeek`. */
export function slotOf(weekday: number, time: string): number {
  return (weekday * MINUTES_PER_DAY + minutesOf(time)) / SCHEDULE_STEP_MINUTES;
}
