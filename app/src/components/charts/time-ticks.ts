import {
  dateOfDayNumber,
  DAY,
  instantOnDay,
  localDayNumber,
  localMinutes,
  MINUTE,
  MINUTES_PER_DAY,
  timeOf,
} from '@roomtide/core/time';
import { formatLocalDate } from '../../format';

interface TimeTick {
  at: number;
  label: string;
}

const MINUTE_STEPS = [5, 10, 15, 30, 60, 120, 180, 360, 480, 720];
const DAY_STEPS = [1, 2, 7, 10, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6];
/** The width that a label such as "28 Dec" needs with its margins. */
const LABEL_WIDTH = 52;

const stepFor = (steps: number[], least: number): number | undefined =>
  steps.find((step) => step >= least);

/** Round times on the home's clock, as many as fit the width. */
export function timeTicks(from: number, to: number, zone: string, width: number): TimeTick[] {
  const leastGap = ((to - from) * LABEL_WIDTH) / width;
  const firstDay = localDayNumber(from, zone);
  const days = Array.from(
    { length: localDayNumber(to, zone) - firstDay + 1 },
    (_, index) => firstDay + index,
  );
  const onDay = (day: number, minutes: number, pattern: string): TimeTick => ({
    at: instantOnDay(day, minutes, zone),
    label: formatLocalDate(dateOfDayNumber(day), pattern),
  });

  function candidates(): TimeTick[] {
    const minuteStep = stepFor(MINUTE_STEPS, leastGap / MINUTE);
    if (minuteStep) return days.flatMap((day) => clockTicks(day, minuteStep, zone));
    if (days.length <= 9) return days.map((day) => onDay(day, MINUTES_PER_DAY / 2, 'EEE'));
    const dayStep = stepFor(DAY_STEPS, leastGap / DAY);
    if (dayStep) {
      return days.filter((_, index) => index % dayStep === 0).map((day) => onDay(day, 0, 'd MMM'));
    }
    const monthStep = stepFor(MONTH_STEPS, leastGap / (31 * DAY)) ?? 12;
    const startsStep = (date: Date): boolean =>
      date.getUTCDate() === 1 && date.getUTCMonth() % monthStep === 0;
    return days.filter((day) => startsStep(new Date(day * DAY))).map((day) => onDay(day, 0, 'MMM'));
  }

  return candidates().filter(({ at }) => at >= from && at < to);
}

function clockTicks(day: number, step: number, zone: string): TimeTick[] {
  const ticks: TimeTick[] = [];
  for (let minutes = 0; minutes < MINUTES_PER_DAY; minutes += step) {
    const at = instantOnDay(day, minutes, zone);
    const skippedByClockChange = localMinutes(at, zone) !== minutes;
    if (!skippedByClockChange) ticks.push({ at, label: timeOf(minutes) });
  }
  return ticks;
}
