import type { InsightPeriod, SystemMode } from '../contract';
import { PERIOD_DAYS, daysBefore, within, type RoomHistory } from './history';
import { learnRoom, type LearnedRoom } from './learned-room';
import type { RoomDay } from './room-day';
import { roomSavings, type RoomSavings } from './savings';

export interface RoomPeriod extends RoomSavings {
  room: RoomHistory;
  days: RoomDay[];
}

/** A home's history read for heating or for cooling. The fits are made once and shared. */
export interface SeasonStudy extends Record<InsightPeriod, RoomPeriod[]> {
  season: SystemMode;
  /** The home's local date. Periods end with the day before. */
  today: string;
  rooms: RoomHistory[];
  learned: LearnedRoom[];
}

export function studySeason(rooms: RoomHistory[], season: SystemMode, today: string): SeasonStudy {
  const over = (period: InsightPeriod): RoomPeriod[] =>
    rooms.map((room) => {
      const days = within(room.days, daysBefore(today, PERIOD_DAYS[period]));
      return { room, days, ...roomSavings(days, season) };
    });
  const year = over('year');
  const learned = year.flatMap((period) => learnRoom(period.room, period, season) ?? []);
  return { season, today, rooms, learned, year, month: over('month') };
}
