import { LIMITS, type Estimate, type RoomIcon } from '@roomtide/core/contract';
import {
  USUAL_AREA_M2,
  periodReport,
  studySeason,
  summariseDays,
  type InsightReading,
  type RecordedRoom,
} from '@roomtide/core/insights';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { localDate } from '@roomtide/core/time';
import { atOnce } from './at-once';
import { UNVALUED } from './insights';

/** What insights know of a room that has these readings, and whose settings nobody has touched. */
export function recordedRoom(
  { id, readings, icon = 'other' }: { id: string; readings: InsightReading[]; icon?: RoomIcon },
  timezone: string,
): RecordedRoom {
  return {
    id,
    areaM2: USUAL_AREA_M2[icon],
    limits: { heating: LIMITS, cooling: LIMITS },
    allowHeating: true,
    allowCooling: true,
    manualHeat: DEFAULT_SCHEDULE.comfortHeat,
    manualCool: DEFAULT_SCHEDULE.comfortCool,
    days: summariseDays(readings, timezone),
  };
}

/** The figure that the Insights tab shows for the last 30 days of heating. */
export function heatingSavings(
  readingsByRoom: InsightReading[][],
  timezone: string,
  now: number,
): Estimate | null {
  const rooms = readingsByRoom.map((readings, id) =>
    recordedRoom({ id: `${id}`, readings }, timezone),
  );
  const study = atOnce(studySeason(rooms, 'heating', localDate(now, timezone)));
  const { savings } = atOnce(periodReport(study, 'month', UNVALUED));
  if (savings.status !== 'ready') return null;
  return { percent: savings.percent, low: savings.low, high: savings.high };
}
