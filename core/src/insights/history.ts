import type { RoomFacts, SystemMode } from '../contract';
import { addDays } from '../time';
import { sumBy } from './numbers';
import type { RoomDay } from './room-day';

export const PERIOD_DAYS = { month: 30, year: 365 } as const;
const DAMP = { share: 0.25, minRecordedMinutes: 3 * 24 * 60 };

/** A room as insights know it. */
export interface RecordedRoom extends Pick<RoomFacts, 'allowHeating' | 'allowCooling'> {
  id: string;
  areaM2: number;
  limits: Record<SystemMode, Pick<RoomFacts, 'minTarget' | 'maxTarget'>>;
  manualHeat: number;
  manualCool: number;
  /** Oldest first. */
  days: RoomDay[];
}

/** Local dates from `from` and before `until`. */
export interface DateSpan {
  from: string;
  until: string;
}

export function daysBefore(until: string, count: number): DateSpan {
  return { from: addDays(until, -count), until };
}

export function within<Day extends { date: string }>(days: Day[], span: DateSpan): Day[] {
  return days.filter(({ date }) => span.from <= date && date < span.until);
}

/** Null unless the room stays damp: a shower or a rainy afternoon is not that. */
export function dampPercent(days: RoomDay[]): number | null {
  const recorded = sumBy(days, (day) => day.recordedMinutes);
  const share = sumBy(days, (day) => day.dampMinutes) / recorded;
  return recorded >= DAMP.minRecordedMinutes && share >= DAMP.share
    ? Math.round(100 * share)
    : null;
}
