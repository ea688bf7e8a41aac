import type { RoomIcon } from '@roomtide/core/contract';
import { ROOM_KINDS, randomRoom, type Construction, type RoomKind } from '../house';
import type { FittedRoom } from '../world/live-room';

export const ELM_STREET = { name: 'Elm Street', location: { lat: 52.52, lon: 13.405 } };

export const ICONS: Record<RoomKind, RoomIcon> = {
  living: 'living',
  kitchen: 'kitchen',
  bedroom: 'bedroom',
  bathroom: 'bathroom',
  office: 'office',
  child: 'nursery',
};

const BRICK: Construction = { emitter: 'radiator', heatLoss: 1.9, mass: 110 };

interface Fittings extends Partial<Pick<FittedRoom, 'wallUnit' | 'hasContact' | 'habits'>> {
  /** Degrees from south; east is positive. */
  facing: number;
  emitter?: Construction['emitter'];
  windowArea?: number;
}

function fit(name: string, kind: RoomKind, seed: number, fittings: Fittings): FittedRoom {
  const { facing, emitter = BRICK.emitter, windowArea = 1.4, ...rest } = fittings;
  const room = randomRoom(seed, kind, { ...BRICK, emitter });
  const sunAperture = room.parameters.volume / 40;
  const parameters = { ...room.parameters, facing, windowArea, sunAperture, sensorLag: 150 };
  return { ...room, parameters, name, wallUnit: 'thermostat', hasContact: false, ...rest };
}

const LONG_AIRINGS = ROOM_KINDS.bedroom.habits.map((habit) =>
  habit.window ? { ...habit, minutes: 40, chance: 0.8 } : habit,
);
const DRYING_LAUNDRY = [
  ...ROOM_KINDS.bathroom.habits.map((habit) =>
    habit.window ? { ...habit, months: [5, 6, 7, 8, 9] } : habit,
  ),
  { hour: 17, minutes: 780, chance: 0.8, months: [10, 11, 12, 1, 2, 3, 4], moisture: 85 },
];

export const ELM_STREET_ROOMS = [
  fit('Living room', 'living', 1, { facing: -30, hasContact: true }),
  fit('Bedroom', 'bedroom', 2, {
    facing: 60,
    hasContact: true,
    windowArea: 0.6,
    habits: LONG_AIRINGS,
  }),
  fit('Bathroom', 'bathroom', 3, {
    facing: 60,
    emitter: 'floor',
    wallUnit: 'sensor',
    windowArea: 0.7,
    habits: DRYING_LAUNDRY,
  }),
  fit('Kitchen', 'kitchen', 4, { facing: -120 }),
  fit('Office', 'office', 5, { facing: -30 }),
  fit('Nursery', 'child', 6, { facing: -120 }),
];

/** The flat whose station nobody has claimed. */
export const SPARE_ROOMS = [
  fit('Living room', 'living', 7, { facing: 0, hasContact: true }),
  fit('Bedroom', 'bedroom', 8, { facing: 90 }),
  fit('Kitchen', 'kitchen', 9, { facing: 180 }),
];
