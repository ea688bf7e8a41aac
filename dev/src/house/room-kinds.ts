import { WEEKEND, WORKDAYS, type Habit } from './habits';

export type RoomKind = 'living' | 'kitchen' | 'bedroom' | 'bathroom' | 'office' | 'child';

const people = (count: number): Pick<Habit, 'heat' | 'moisture'> => ({
  heat: 75 * count,
  moisture: 45 * count,
});

/** The usual floor area in m², and the usual life, of each kind of room. */
export const ROOM_KINDS: Record<RoomKind, { name: string; area: number; habits: Habit[] }> = {
  living: {
    name: 'Living room',
    area: 28,
    habits: [
      { hour: 0, minutes: 1440, jitter: 0, heat: 30, moisture: 70 },
      { hour: 18.5, minutes: 220, ...people(3) },
      { hour: 10, minutes: 360, days: WEEKEND, chance: 0.7, ...people(2) },
      { hour: 18, minutes: 10, chance: 0.4, window: 'wide' },
    ],
  },
  kitchen: {
    name: 'Kitchen',
    area: 14,
    habits: [
      { hour: 0, minutes: 1440, jitter: 0, heat: 40, moisture: 35 },
      { hour: 7, minutes: 35, ...people(3) },
      { hour: 18, minutes: 40, chance: 0.85, heat: 550, moisture: 400 },
      { hour: 12, minutes: 45, days: WEEKEND, heat: 550, moisture: 400 },
      { hour: 19, minutes: 25, chance: 0.4, window: 'tilted' },
    ],
  },
  bedroom: {
    name: 'Bedroom',
    area: 17,
    habits: [
      { hour: 22.75, minutes: 460, ...people(2) },
      { hour: 0, minutes: 1440, jitter: 0, moisture: 25 },
      { hour: 7.25, minutes: 12, chance: 0.7, window: 'wide' },
    ],
  },
  bathroom: {
    name: 'Bathroom',
    area: 8,
    habits: [
      { hour: 0, minutes: 1440, jitter: 0, moisture: 25 },
      { hour: 6.75, minutes: 12, jitter: 10, heat: 300, moisture: 800 },
      { hour: 21, minutes: 10, chance: 0.5, heat: 300, moisture: 800 },
      { hour: 7.4, minutes: 10, jitter: 10, chance: 0.6, window: 'wide' },
    ],
  },
  office: {
    name: 'Office',
    area: 12,
    habits: [
      { hour: 0, minutes: 1440, jitter: 0, heat: 10, moisture: 30 },
      { hour: 8.5, minutes: 480, days: WORKDAYS, chance: 0.7, heat: 140, moisture: 45 },
      { hour: 13, minutes: 30, days: WORKDAYS, chance: 0.3, window: 'tilted' },
    ],
  },
  child: {
    name: 'Nursery',
    area: 13,
    habits: [
      { hour: 0, minutes: 1440, jitter: 0, moisture: 25 },
      { hour: 20, minutes: 630, ...people(0.7) },
      { hour: 15.5, minutes: 150, chance: 0.8, ...people(1) },
      { hour: 7.75, minutes: 8, chance: 0.4, window: 'wide' },
    ],
  },
};
