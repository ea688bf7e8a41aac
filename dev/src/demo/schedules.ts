import type { ScheduleBlock, ScheduleTemps } from '@roomtide/core/contract';
import { WEEKDAYS } from '@roomtide/core/schedule';
import { WEEKEND, WORKDAYS } from '../house';

interface DemoSchedule extends ScheduleTemps {
  name: string;
  rooms: string[];
  blocks: ScheduleBlock[];
}

function comfort(days: readonly number[], start: string, end: string): ScheduleBlock[] {
  return days.map((weekday) => ({ weekday, start, end, level: 'comfort' }));
}

export const DEMO_SCHEDULES: DemoSchedule[] = [
  {
    name: 'Family week',
    rooms: ['Living room', 'Kitchen'],
    comfortHeat: 22.5,
    ecoHeat: 18,
    comfortCool: 23.5,
    ecoCool: 27,
    blocks: [
      ...comfort(WORKDAYS, '06:00', '08:30'),
      ...comfort([1, 2, 3, 4], '16:30', '22:30'),
      ...comfort([5], '14:00', '23:00'),
      ...comfort(WEEKEND, '08:00', '23:00'),
    ],
  },
  {
    name: 'Bedrooms',
    rooms: ['Bedroom', 'Nursery'],
    comfortHeat: 20,
    ecoHeat: 17,
    comfortCool: 23,
    ecoCool: 26,
    blocks: [...comfort(WEEKDAYS, '06:00', '08:30'), ...comfort(WEEKDAYS, '17:00', '22:30')],
  },
  {
    name: 'Bath times',
    rooms: ['Bathroom'],
    comfortHeat: 22,
    ecoHeat: 19,
    comfortCool: 25,
    ecoCool: 28,
    blocks: [...comfort(WEEKDAYS, '05:30', '09:00'), ...comfort(WEEKDAYS, '18:00', '22:00')],
  },
  {
    name: 'Working hours',
    rooms: ['Office'],
    comfortHeat: 21,
    ecoHeat: 17,
    comfortCool: 24,
    ecoCool: 28,
    blocks: comfort(WORKDAYS, '08:00', '17:00'),
  },
];
