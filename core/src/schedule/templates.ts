import type { ScheduleBlock, ScheduleTemps } from '../contract';
import { DEFAULT_SCHEDULE, WEEKDAYS } from './defaults';

export interface ScheduleTemplate extends ScheduleTemps {
  name: string;
  blocks: ScheduleBlock[];
}

type Times = [start: string, end: string][];

function comfortWeek(workday: Times, weekend: Times): ScheduleBlock[] {
  return WEEKDAYS.flatMap((weekday) =>
    (weekday === 0 || weekday === 6 ? weekend : workday).map(([start, end]): ScheduleBlock => ({
      weekday,
      start,
      end,
      level: 'comfort',
    })),
  );
}

// prettier-ignore
export const SCHEDULE_TEMPLATES = {
  outAtWork: {
    ...DEFAULT_SCHEDULE,
    name: 'Out at work',
    blocks: comfortWeek([['06:00', '08:00'], ['17:00', '22:30']], [['07:30', '23:00']]),
  },
  homeAllDay: {
    ...DEFAULT_SCHEDULE,
    name: 'Home all day',
    blocks: comfortWeek([['07:00', '22:30']], [['07:30', '23:00']]),
  },
  bedroom: {
    name: 'Bedroom',
    comfortHeat: 19,
    ecoHeat: 16.5,
    comfortCool: 23,
    ecoCool: 26,
    blocks: comfortWeek(
      [['06:00', '07:30'], ['21:00', '23:00']],
      [['07:30', '09:30'], ['21:30', '23:30']],
    ),
  },
  bathroom: {
    name: 'Bathroom',
    comfortHeat: 23,
    ecoHeat: 18,
    comfortCool: 25,
    ecoCool: 28,
    blocks: comfortWeek(
      [['06:00', '08:00'], ['19:30', '22:00']],
      [['07:30', '10:00'], ['19:30', '22:30']],
    ),
  },
  blank: { ...DEFAULT_SCHEDULE, name: 'New schedule', blocks: [] },
} satisfies Record<string, ScheduleTemplate>;

export type TemplateKey = keyof typeof SCHEDULE_TEMPLATES;
