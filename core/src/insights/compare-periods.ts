import type { ChangeResult, PeriodChange, SystemMode } from '../contract';
import { MINUTES_PER_DAY, addDays, daysBetween } from '../time';
import { isNearlyComplete, runtimeOf } from './demand';
import { withRange } from './estimate';
import { daysBefore, within, type DateSpan, type RoomHistory } from './history';
import type { LearnedRoom } from './learned-room';
import { roundTo } from '../rounding';
import { meanOfKnown, sumBy } from './numbers';
import type { RoomDay } from './room-day';
import { dailyMinutes, livedWeek, typicalWeather } from './what-if';

const MIN_COVERAGE = 0.8;
const TRIAL = { daysBefore: 28, daysAfter: 14, minDays: 7, minDailyMinutes: 30 };
/** Nine times in ten. */
const STANDARD_ERRORS = 1.65;
/** The allowance for the weather is itself off by about this share. */
const WEATHER_ERROR = 0.1;

function recordedDays(days: RoomDay[]): number {
  return sumBy(days, (day) => day.recordedMinutes) / MINUTES_PER_DAY;
}

/** Also drops the day after a trip, on which the walls are brought back to temperature. */
function withoutTrips(days: RoomDay[]): RoomDay[] {
  const isTrip = (day?: RoomDay): boolean => (day?.absentMinutes ?? 0) > MINUTES_PER_DAY / 2;
  return days.filter((day, index) => !isTrip(day) && !isTrip(days[index - 1]));
}

function meanRuntime(days: RoomDay[], season: SystemMode): number {
  return days.length > 0 ? sumBy(days, (day) => runtimeOf(day, season)) / recordedDays(days) : 0;
}

/** The minutes a day that the room would run in the weather of `days`, set as on `settingsDays`. */
function modelled({ model }: LearnedRoom, settingsDays: RoomDay[], days: RoomDay[]): number {
  const inSeason = (day: RoomDay): boolean => day.season === model.systemMode;
  const running = days.filter(inSeason);
  if (running.length === 0) return 0;
  const settings = settingsDays.filter(inSeason);
  const week = livedWeek(settings.length > 0 ? settings : running);
  return (dailyMinutes(model, week, typicalWeather(running)) * running.length) / days.length;
}

/**
 * Splits the difference from the period before. Settings are judged by targets, not by indoor
 * temperatures: a mild month leaves rooms warmer though nobody touched a thing.
 */
export function comparePeriods(
  rooms: RoomHistory[],
  learned: LearnedRoom[],
  span: DateSpan,
  season: SystemMode,
): PeriodChange | null {
  const length = daysBetween(span.from, span.until);
  const compared = rooms.flatMap((room) => {
    const now = within(room.days, span);
    const before = within(room.days, daysBefore(span.from, length));
    const covered = [now, before].every(
      (days) =>
        recordedDays(days.filter((day) => isNearlyComplete(day.outdoor))) >= MIN_COVERAGE * length,
    );
    return covered ? { now, before, known: learned.find((one) => one.room === room) } : [];
  });
  const explained = compared.flatMap(({ now, before, known }) => {
    if (!known) return [];
    const newWeather = modelled(known, before, now);
    const weather = newWeather - modelled(known, before, before);
    return { now, before, weather, settings: modelled(known, now, now) - newWeather };
  });
  const [sample] = explained;
  if (!sample) return null;

  const hours = (minutesPerDay: number): number => roundTo((minutesPerDay * length) / 60, 0);
  const outdoor = (days: RoomDay[]): number =>
    meanOfKnown(days.map((day) => meanOfKnown(day.outdoor))) ?? 0;
  const totalHours = hours(
    sumBy(compared, ({ now, before }) => meanRuntime(now, season) - meanRuntime(before, season)),
  );
  const weatherHours = hours(sumBy(explained, (room) => room.weather));
  const settingsHours = hours(sumBy(explained, (room) => room.settings));
  return {
    totalHours,
    weatherHours,
    settingsHours,
    otherHours: totalHours - weatherHours - settingsHours,
    outdoorChange: roundTo(outdoor(sample.now) - outdoor(sample.before), 1),
  };
}

/**
 * What a change to some rooms saved the home in the two weeks after it: their measured runtime,
 * against that of the weeks before carried over to the new weather.
 */
export function changeResult(
  rooms: RoomHistory[],
  changed: LearnedRoom[],
  { changedOn, today, season }: { changedOn: string; today: string; season: SystemMode },
): ChangeResult {
  const readyOn = addDays(changedOn, TRIAL.daysAfter + 1);
  if (today < readyOn) return { status: 'waiting', readyOn };

  const trial = daysBefore(readyOn, TRIAL.daysAfter);
  const ordinaryDays = (room: RoomHistory, span: DateSpan): RoomDay[] =>
    within(withoutTrips(room.days), span).filter(
      (day) => day.season === season && isNearlyComplete(day.outdoor),
    );
  const measured = changed.flatMap((known) => {
    const before = ordinaryDays(known.room, daysBefore(changedOn, TRIAL.daysBefore));
    const after = ordinaryDays(known.room, trial);
    if (Math.min(before.length, after.length) < TRIAL.minDays) return [];
    const weather = modelled(known, before, after) - modelled(known, before, before);
    const expected = meanRuntime(before, season) + weather;
    if (expected < TRIAL.minDailyMinutes) return [];
    const dailyMiss = known.fit.scatter * meanRuntime(known.seasonDays, season);
    const chance = STANDARD_ERRORS * dailyMiss * Math.sqrt(1 / before.length + 1 / after.length);
    return {
      saved: expected - meanRuntime(after, season),
      error: Math.hypot(chance, WEATHER_ERROR * weather),
    };
  });
  if (measured.length === 0) return { status: 'fewDays' };

  const saved = sumBy(measured, (room) => room.saved);
  const error = sumBy(measured, (room) => room.error);
  const unchanged = saved + sumBy(rooms, (room) => meanRuntime(ordinaryDays(room, trial), season));
  return { status: 'ready', ...withRange((100 * saved) / unchanged, (100 * error) / unchanged) };
}
