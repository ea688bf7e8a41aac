import { MIN_USABLE_DAYS, type InsightPeriod, type SystemMode } from '../contract';
import { dateOfDayNumber, dayNumber, weekdayOfDayNumber } from '../time';
import { degreesAsked, fitBalance, type HeatBalance } from './heat-balance';
import { PERIOD_DAYS, type RecordedRoom } from './history';
import { sumBy, sumOfKnown } from './numbers';
import { plantOf, type Plant } from './plant';
import type { RoomDay } from './room-day';
import { placeDays, roomHours, type DayRange, type RoomHours } from './room-hours';
import { emitted, fitResponse, type RoomResponse } from './room-response';
import { runtimeOf } from './season';
import { stepwise, type Steps } from './steps';

/** All rooms together. */
const MIN_DAILY_MINUTES = 30;

export interface StudiedRoom {
  room: RecordedRoom;
  /** By their place in the study. */
  days: (RoomDay | undefined)[];
  hours: RoomHours;
  /** The energy of one hour at full output. */
  power: number;
}

/** A room that is known well enough to try other settings on it. */
export interface LearnedRoom extends StudiedRoom {
  balance: HeatBalance;
  response: RoomResponse;
  /** What its emitter gave off in each hour. */
  given: Float32Array;
}

/**
 * A home's history read for heating or for cooling. Days go by their place, from a Sunday on.
 * Energy is counted in hours at full output times m², until a meter or a bill says what those are.
 */
export interface SeasonStudy {
  season: SystemMode;
  /** The home's local date. Periods end with the day before. */
  today: string;
  /** The place that today would have. */
  length: number;
  /** The days of the last 12 months on which the home ran. */
  activeDays: number[];
  rooms: StudiedRoom[];
  learned: LearnedRoom[];
  plant: Plant;
}

type Calendar = Pick<SeasonStudy, 'today' | 'length'>;

export function placeOf({ today, length }: Calendar, date: string): number {
  return length + dayNumber(date) - dayNumber(today);
}

export function dateAt({ today, length }: Calendar, place: number): string {
  return dateOfDayNumber(dayNumber(today) + place - length);
}

export function rangeOf({ length }: Pick<Calendar, 'length'>, period: InsightPeriod): DayRange {
  return { from: Math.max(0, length - PERIOD_DAYS[period]), until: length };
}

export function placesIn({ from, until }: DayRange): number[] {
  const places: number[] = [];
  for (let place = from; place < until; place += 1) places.push(place);
  return places;
}

export function daysIn({ days }: StudiedRoom, { from, until }: DayRange): RoomDay[] {
  return days.slice(from, until).filter((day) => day !== undefined);
}

export function hoursIn(room: StudiedRoom, range: DayRange, season: SystemMode): number {
  return sumBy(daysIn(room, range), (day) => runtimeOf(day, season)) / 60;
}

/** Unknown time adds nothing. */
export function usedIn({ power, hours }: StudiedRoom, { from, until }: DayRange): number {
  return power * sumOfKnown(hours.output, 24 * from, 24 * until);
}

export function usedOn(rooms: StudiedRoom[], days: number[]): number {
  return sumBy(rooms, (room) => sumBy(days, (day) => usedIn(room, { from: day, until: day + 1 })));
}

/** The energy that a day's weather asks of the home at its usual temperatures. */
export function energyAsked({ learned }: SeasonStudy, day: number): number {
  const knowing = learned.find(({ hours }) => !Number.isNaN(hours.daily.outdoor[day] ?? NaN));
  if (!knowing) return NaN;
  return sumBy(
    learned,
    ({ power, balance }) => 24 * power * balance.loss * degreesAsked(balance, knowing.hours, day),
  );
}

/**
 * The rooms of one building lose about the same per m². So where one runs twice as long for the
 * same degrees, its emitter is weaker or its valve less open, and its hour counts for less.
 */
function* learn(rooms: StudiedRoom[], days: number[], season: SystemMode): Steps<LearnedRoom[]> {
  const alone = yield* stepwise(rooms, ({ hours }) => fitBalance(hours, days, season));
  const known = alone.filter((balance) => balance !== null);
  const homeLoss =
    sumBy(known, ({ loss, lossError }) => loss / lossError ** 2) /
    sumBy(known, ({ lossError }) => 1 / lossError ** 2);
  const learned = yield* stepwise(rooms, (studied) => {
    const { hours, room } = studied;
    const balance = fitBalance(hours, days, season, known.length > 1 ? homeLoss : undefined);
    if (!balance) return null;
    const response = fitResponse(hours, balance, days);
    const given = emitted(hours.output, response.emitterHours, rangeOf(studied.days, 'year').from);
    return { ...studied, balance, response, given, power: (room.areaM2 * homeLoss) / balance.loss };
  });
  return learned.filter((room) => room !== null);
}

/** A new valve or flow temperature changes what an hour gives, so a period's own days have the last word. */
export function learnedDuring(study: SeasonStudy, { from, until }: DayRange): LearnedRoom[] {
  const days = study.activeDays.filter((day) => from <= day && day < until);
  if (days.length === study.activeDays.length) return study.learned;
  return study.learned.map((room) => {
    const { loss } = fitBalance(room.hours, days, study.season, room.balance.loss) ?? room.balance;
    return { ...room, balance: { ...room.balance, loss } };
  });
}

/** The days of a range on which the home was set to the study's season. */
export function seasonDays({ rooms, season }: SeasonStudy, range: DayRange): number[] {
  return placesIn(range).filter((day) => rooms.some(({ days }) => days[day]?.season === season));
}

export function* studySeason(
  recorded: RecordedRoom[],
  season: SystemMode,
  today: string,
): Steps<SeasonStudy> {
  const first = Math.min(
    ...[today, ...recorded.map(({ days }) => days[0]?.date ?? today)].map(dayNumber),
  );
  const sunday = first - weekdayOfDayNumber(first);
  const length = dayNumber(today) - sunday;
  const rooms = yield* stepwise(recorded, (room) => {
    const days = placeDays(room.days, sunday, length);
    return { room, days, power: room.areaM2, hours: roomHours(days, season) };
  });
  const activeDays = placesIn(rangeOf({ length }, 'year')).filter(
    (place) =>
      sumBy(rooms, ({ days: { [place]: day } }) => (day ? runtimeOf(day, season) : 0)) >=
      MIN_DAILY_MINUTES,
  );
  const learned =
    activeDays.length < MIN_USABLE_DAYS ? [] : yield* learn(rooms, activeDays, season);
  const all = rooms.map((studied) => learned.find(({ room }) => room === studied.room) ?? studied);
  return { season, today, length, activeDays, rooms: all, learned, plant: plantOf(learned) };
}
