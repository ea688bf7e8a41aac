import type { ScheduleFacts, SystemMode, ThermalModel } from '../contract';
import { SCHEDULE_STEP_MINUTES } from '../contract';
import { newRoomFacts, WEEKDAYS, timeline } from '../schedule';
import { THERMAL_STEP, simulateRoom } from '../thermal';
import { driveOf } from '../thermal/model';
import { DAY, HOUR, MINUTE, MINUTES_PER_DAY, WEEK, minutesOf, weekdayOf } from '../time';
import type { RoomHistory } from './history';
import { meanOfKnown, sumBy } from './numbers';
import type { RoomDay } from './room-day';

/** Targets for equal parts of a week, from Sunday 00:00. Null is off. */
export type WeekTargets = (number | null)[];
/** The hourly outdoor temperatures of a cold, a middling and a warm day, each as likely. */
export type TypicalWeather = number[][];
export type WeekSchedule = Omit<ScheduleFacts, 'exceptions'>;

const A_SUNDAY = 3 * DAY;
const SLOT = SCHEDULE_STEP_MINUTES * MINUTE;
/** The walls get this long to settle into the week's rhythm before counting starts. */
const RUN_IN = 2 * DAY;
const MID_HOURS = Array.from(
  { length: (RUN_IN + WEEK) / HOUR },
  (_, hour) => WEEK - RUN_IN + (hour + 0.5) * HOUR,
);
const KINDS_OF_DAY = 3;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function typicalWeather(days: RoomDay[]): TypicalWeather {
  const coldestFirst = days
    .flatMap(({ outdoor }) => {
      const mean = meanOfKnown(outdoor);
      return mean === null ? [] : { outdoor, mean };
    })
    .sort((a, b) => a.mean - b.mean);
  const size = coldestFirst.length / KINDS_OF_DAY;
  return Array.from({ length: size > 0 ? KINDS_OF_DAY : 0 }, (_, kind) => {
    const alike = coldestFirst.slice(Math.floor(kind * size), Math.ceil((kind + 1) * size));
    return HOURS.map((hour) => sumBy(alike, (day) => day.outdoor[hour] ?? day.mean) / alike.length);
  });
}

/** The targets that the household chose on these days, averaged into one week. */
export function livedWeek(days: RoomDay[]): WeekTargets {
  const byWeekday = WEEKDAYS.map((): RoomDay[] => []);
  for (const day of days) byWeekday[weekdayOf(day.date)]?.push(day);
  return byWeekday.flatMap((alike) => {
    const known = alike.length > 0 ? alike : days;
    return HOURS.map((hour) => meanOfKnown(known.map(({ target }) => target[hour])));
  });
}

/** An ordinary week on a schedule: no modes, holds, exceptions or early starts. */
export function scheduledWeek(
  room: RoomHistory,
  schedule: WeekSchedule | undefined,
  systemMode: SystemMode,
): WeekTargets {
  const facts = {
    ...newRoomFacts('UTC'),
    ...room,
    systemMode,
    manualTarget: systemMode === 'heating' ? room.manualHeat : room.manualCool,
    schedule: schedule ? { ...schedule, exceptions: [] } : null,
  };
  const week: WeekTargets = new Array<null>(WEEK / SLOT);
  for (const { at, target } of timeline(facts, A_SUNDAY, A_SUNDAY + WEEK)) {
    week.fill(target, (at - A_SUNDAY) / SLOT);
  }
  return week;
}

/** Where a time of the week lies in a `scheduledWeek`. */
export function slotOf(weekday: number, time: string): number {
  return (weekday * MINUTES_PER_DAY + minutesOf(time)) / SCHEDULE_STEP_MINUTES;
}

/** The minutes a day that a room would run, week after week, on these targets in this weather. */
export function dailyMinutes(
  model: ThermalModel,
  week: WeekTargets,
  weather: TypicalWeather,
): number {
  const changes: { at: number; target: number | null }[] = [];
  for (let slot = 0; slot < 2 * week.length; slot += 1) {
    const target = week[slot % week.length] ?? null;
    if (target !== changes.at(-1)?.target)
      changes.push({ at: (slot * WEEK) / week.length, target });
  }
  const from = WEEK - RUN_IN;
  const stretches = changes.filter((_, index) => (changes[index + 1]?.at ?? Infinity) > from);

  return sumBy(weather, (day) => {
    const outdoor = MID_HOURS.map((at, hour) => ({ at, tempC: day[hour % 24] ?? 0 }));
    const { temps } = simulateRoom(model, { from, to: 2 * WEEK, timeline: stretches, outdoor });
    const counted = temps.subarray(RUN_IN / THERMAL_STEP);
    let total = 0;
    for (let step = 0; step < counted.length; step += 1) total += counted[step] ?? 0;
    const meanTemp = total / counted.length;
    // From the heat lost, since the valve's own hours would also count what the walls end up with.
    const lost = model.loss * (meanTemp - sumBy(day, Number) / day.length);
    const output = (lost - (meanOfKnown(model.gains) ?? 0)) / model.power;
    const duty = output > 0 ? Math.min(1, output / driveOf(1, meanTemp, model.systemMode)) : 0;
    return (duty * MINUTES_PER_DAY) / weather.length;
  });
}
