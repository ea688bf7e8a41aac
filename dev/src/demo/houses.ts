import type { RoomIcon } from '@roomtide/core/contract';
import {
  ROOM_KINDS,
  houseOf,
  itemAt,
  randomRoom,
  randomValve,
  type Construction,
  type Emitter,
  type RoomKind,
  type SimulatedRoom,
  type ValveMake,
} from '../house';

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

interface Fittings extends Partial<
  Pick<SimulatedRoom, 'wallUnit' | 'hasContact' | 'habits' | 'sensorStep'>
> {
  /** Degrees from south; east is positive. */
  facing: number;
  /** A floor on the manifold or a radiator's make of valve, each with its share of the heat. */
  heatedBy: Partial<Record<'floor' | ValveMake, number>>;
  windowArea?: number;
}

function emitterOf(
  seed: number,
  kind: RoomKind,
  source: 'floor' | ValveMake,
  share: number,
): Emitter {
  const { parameters } = randomRoom(seed, kind, {
    ...BRICK,
    emitter: source === 'floor' ? 'floor' : 'radiator',
  });
  const whole = itemAt(parameters.emitters, 0);
  const valve = source === 'floor' ? null : randomValve(seed, source);
  return { ...whole, heatingPower: whole.heatingPower * share, valve };
}

function fit(kind: RoomKind, seed: number, fittings: Fittings): SimulatedRoom {
  const { facing, heatedBy, windowArea = 1.4, ...rest } = fittings;
  const room = randomRoom(seed, kind, BRICK);
  const emitters = Object.entries(heatedBy).map(([source, share]) =>
    emitterOf(seed, kind, source as keyof typeof heatedBy, share),
  );
  const sunAperture = room.parameters.volume / 40;
  const parameters = {
    ...room.parameters,
    emitters,
    facing,
    windowArea,
    sunAperture,
    sensorLag: 150,
    blindsFrom: 25,
  };
  return { ...room, parameters, sensorStep: 0.2, ...rest };
}

const LONG_AIRINGS = ROOM_KINDS.bedroom.habits.map((habit) =>
  habit.window ? { ...habit, minutes: 40, chance: 0.8 } : habit,
);
const DRYING_LAUNDRY = [
  ...ROOM_KINDS.bathroom.habits.map((habit) =>
    habit.window ? { ...habit, months: [5, 6, 7, 8, 9] } : habit,
  ),
  { hour: 17, minutes: 780, chance: 0.8, months: [10, 11, 12, 1, 2, 3, 4], moisture: 110 },
];

export const ELM_STREET_HOUSE = houseOf(1, [
  fit('living', 1, {
    facing: -30,
    heatedBy: { danfoss: 0.65, floor: 0.45 },
    wallUnit: 'thermostat',
    hasContact: true,
  }),
  fit('bedroom', 2, {
    facing: 60,
    heatedBy: { sonoff: 1 },
    hasContact: true,
    windowArea: 0.6,
    habits: LONG_AIRINGS,
  }),
  fit('bathroom', 3, {
    facing: 60,
    heatedBy: { floor: 0.8, aqara: 0.35 },
    windowArea: 0.7,
    habits: DRYING_LAUNDRY,
  }),
  fit('kitchen', 4, { facing: -120, heatedBy: { floor: 1 } }),
  fit('office', 5, {
    facing: -30,
    heatedBy: { bosch: 1 },
    wallUnit: 'thermostat',
  }),
  fit('child', 6, { facing: -120, heatedBy: { moes: 1 }, sensorStep: 0.5 }),
]);

/** The cottage whose station nobody has claimed. */
export const SPARE_HOUSE = houseOf(2, [
  fit('living', 7, {
    facing: 0,
    heatedBy: { bosch: 0.65, floor: 0.45 },
    wallUnit: 'thermostat',
    hasContact: true,
  }),
  fit('bedroom', 8, { facing: 90, heatedBy: { sonoff: 1 } }),
  fit('kitchen', 9, { facing: 180, heatedBy: { floor: 1 } }),
  fit('office', 10, { facing: -90, heatedBy: { danfoss: 1 } }),
]);
