import type { Reading, RoomHistory } from '@roomtide/core/contract';
import { spanOf, STEP_LENGTH, type CalendarPeriod } from '@roomtide/core/statistics';
import {
  addDays,
  daysBetween,
  HOUR,
  instantOf,
  instantOnDay,
  localDayNumber,
} from '@roomtide/core/time';
import {
  extentOf,
  type Bar,
  type TimeBand,
  type TimePoint,
  type TimeSeries,
} from '../../components/charts';
import { formatLocalDate, formatTime, SEASONS } from '../../format';

export type Measure = 'temp' | 'target' | 'humidity' | 'outdoorTemp';

/** A room as the charts show it. */
export interface ChartedRoom {
  label: string;
  color: string;
  history: RoomHistory;
}

/** A line takes two readings. */
export function hasLine({ readings }: RoomHistory, measure: Measure | 'activeMinutes'): boolean {
  const isKnown = (reading: Reading): boolean =>
    measure === 'activeMinutes' ? reading.activity !== 'unknown' : reading[measure] !== null;
  return readings.filter(isKnown).length > 1;
}

function withGaps(points: TimePoint[], step: number): TimePoint[] {
  return points.flatMap((point, place) => {
    const next = points[place + 1];
    const gapFollows = next && next.at - point.at > 1.5 * step;
    return gapFollows ? [point, { at: point.at + step, value: null }] : point;
  });
}

/** One measure over time, broken wherever a reading is missing. */
export function pointsOf({ readings, step }: RoomHistory, measure: Measure): TimePoint[] {
  const points = readings.map((one) => ({ at: Date.parse(one.at), value: one[measure] }));
  return withGaps(points, STEP_LENGTH[step]);
}

/** Each day's average, lowest and highest hour. Hour by hour, a month is a blot on a phone. */
export function dailyPointsOf(history: RoomHistory, measure: Measure, zone: string): TimePoint[] {
  const days = new Map<number, number[]>();
  for (const { at, value } of pointsOf(history, measure)) {
    const day = localDayNumber(at, zone);
    if (value !== null) days.set(day, [...(days.get(day) ?? []), value]);
  }
  const points = [...days].map(([day, values]): TimePoint => ({
    at: instantOnDay(day, 0, zone),
    value: values.reduce((sum, value) => sum + value) / values.length,
    spread: [Math.min(...values), Math.max(...values)],
  }));
  return withGaps(points, STEP_LENGTH.day);
}

/** The frost floor of a short airing would otherwise flatten the room's whole curve. */
const TARGET_REACH = 3;

export function targetBeside(room: TimeSeries, points: TimePoint[], step: boolean): TimeSeries {
  const [coldest = 0] = extentOf(room) ?? [];
  return {
    label: 'Target',
    tone: 'muted',
    dashed: true,
    points,
    step,
    runsOffBelow: coldest - TARGET_REACH,
  };
}

function bandOf({
  activity,
  activeMinutes,
  systemMode,
}: Reading): Pick<TimeBand, 'tone' | 'label'> | null {
  const { label } = SEASONS[systemMode];
  if (activity === 'unknown') return { tone: 'muted', label: `${label} not known` };
  if (activeMinutes === 0) return null;
  return { tone: systemMode, label: activity === 'estimated' ? `${label} (estimated)` : label };
}

/** When the room heated or cooled. Hourly readings are too coarse to tell. */
export function activeBands({ readings, step }: RoomHistory): TimeBand[] {
  if (step !== '5min') return [];
  const bands: TimeBand[] = [];
  for (const reading of readings) {
    const band = bandOf(reading);
    if (!band) continue;
    const from = Date.parse(reading.at);
    const to = from + STEP_LENGTH[step];
    const last = bands.at(-1);
    if (last?.label === band.label && last.to === from) last.to = to;
    else bands.push({ from, to, ...band });
  }
  return bands;
}

type Slot = Pick<Bar, 'label' | 'axisLabel'> & { from: number };

function slotsOf(period: CalendarPeriod, zone: string): Slot[] {
  const { range, first, last } = period;
  if (range === 'day') {
    const { from, to } = spanOf(period, zone);
    return Array.from({ length: Math.ceil((to - from) / HOUR) }, (_, hour) => {
      const start = from + hour * HOUR;
      const axisLabel = formatTime(start, zone);
      return { from: start, axisLabel, label: `${axisLabel} – ${formatTime(start + HOUR, zone)}` };
    });
  }
  const axisPattern = { week: 'EEE', month: 'd MMM', year: 'MMM' }[range];
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day))
    .filter((date) => range !== 'year' || date.endsWith('-01'))
    .map((date) => ({
      from: instantOf(date, '00:00', zone),
      label: formatLocalDate(date, range === 'year' ? 'MMMM' : undefined),
      axisLabel: formatLocalDate(date, axisPattern),
    }));
}

/** Each room's active minutes per hour of a day, day of a week or month, or month of a year. */
export function activeBars(histories: RoomHistory[], period: CalendarPeriod, zone: string): Bar[] {
  const slots = slotsOf(period, zone);
  const sums = histories.map(({ readings }) => {
    const minutes: (number | undefined)[] = [];
    let place = 0;
    for (const { at, activeMinutes, activity } of readings) {
      if (activity === 'unknown') continue;
      while (Date.parse(at) >= (slots[place + 1]?.from ?? Infinity)) place++;
      minutes[place] = (minutes[place] ?? 0) + activeMinutes;
    }
    return minutes;
  });
  return slots.map(({ label, axisLabel }, place) => ({
    label,
    axisLabel,
    values: sums.map((minutes) => minutes[place] ?? null),
  }));
}
