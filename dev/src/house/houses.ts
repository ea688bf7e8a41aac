import { VALVE_MAKES, type FittedValve, type ValveMake } from './emitters';
import { itemAt } from './item-at';
import { randomPlant, type Plant } from './plant';
import { createDraw, deriveSeed } from './random';
import { ROOM_KINDS, type RoomKind } from './room-kinds';
import {
  CEILING_HEIGHT,
  randomConstruction,
  randomRoom,
  type Construction,
  type SimulatedRoom,
} from './rooms';

export interface SharedWall {
  /** Indexes into the house's rooms. */
  between: [number, number];
  /** W/K */
  conductance: number;
}

export interface SimulatedHouse {
  seed: number;
  rooms: SimulatedRoom[];
  walls: SharedWall[];
  plant: Plant;
}

/** What is left out is drawn from the seed. */
export interface HouseOptions extends Partial<Construction> {
  /** One of each by default. */
  kinds?: RoomKind[];
  /**
   * What opens the radiators: valves of one make, or of all five (the default). Floors always
   * have thermal actuators, and only emitters on actuators can cool.
   */
  valves?: ValveMake | 'mixed' | 'actuators';
  /** For every room. `Infinity` is a sensor that only reports hourly. */
  sensorStep?: number;
}

const SENSOR_STEPS = [0.1, 0.2, 0.5, 0.5, 1];

/** Rooms stand in two rows, and share a wall with the one opposite and with those beside them. */
function drawWalls(seed: number, rooms: SimulatedRoom[]): SharedWall[] {
  const draw = createDraw(seed);
  return rooms.flatMap((room, index) =>
    (index % 2 === 0 ? [index + 1, index + 2] : [index + 2]).flatMap((other): SharedWall[] => {
      const neighbour = rooms[other];
      if (!neighbour) return [];
      const area = Math.sqrt(Math.min(room.area, neighbour.area)) * CEILING_HEIGHT;
      return [{ between: [index, other], conductance: area * draw(0.8, 1.8) }];
    }),
  );
}

/** Joins rooms with walls, and gives them a boiler to match. */
export function houseOf(seed: number, rooms: SimulatedRoom[]): SimulatedHouse {
  const emitterPower = rooms
    .flatMap(({ parameters }) => parameters.emitters)
    .reduce((sum, { heatingPower }) => sum + heatingPower, 0);
  return {
    seed,
    rooms,
    walls: drawWalls(deriveSeed(seed, 101), rooms),
    plant: randomPlant(deriveSeed(seed, 102), emitterPower),
  };
}

export function randomValve(seed: number, make: ValveMake): FittedValve {
  const draw = createDraw(deriveSeed(seed, 103));
  return { make, headError: { cold: draw(0, 1), hot: draw(3, 5) } };
}

export function randomHouse(seed: number, options: HouseOptions = {}): SimulatedHouse {
  const { kinds = Object.keys(ROOM_KINDS) as RoomKind[], valves = 'mixed' } = options;
  const construction = randomConstruction(seed, options);
  const draw = createDraw(deriveSeed(seed, 104));
  const rooms = kinds.map((kind, index) => {
    const room = randomRoom(deriveSeed(seed, index), kind, construction);
    room.sensorStep =
      options.sensorStep ?? itemAt(SENSOR_STEPS, Math.floor(draw(0, SENSOR_STEPS.length)));
    if (construction.emitter === 'floor' || valves === 'actuators') return room;
    const make =
      valves === 'mixed' ? itemAt(VALVE_MAKES, (seed + index) % VALVE_MAKES.length) : valves;
    for (const emitter of room.parameters.emitters) emitter.valve = randomValve(room.seed, make);
    return room;
  });
  return houseOf(seed, rooms);
}
