import { SECOND } from '@roomtide/core/time';
import { fullPower, powerAtOpening } from './emitters';
import { createRoutine, type Happening } from './habits';
import type { SimulatedHouse } from './houses';
import { itemAt } from './item-at';
import {
  settledRoom,
  stepRoom,
  type Activity,
  type RoomState,
  type WindowPosition,
} from './physics';
import { coldPlant, stepPlant, type PlantState } from './plant';
import type { SimulatedRoom } from './rooms';
import type { Outdoors, Weather } from './weather';

/** Of the heat between two rooms, this much goes through the door and the rest through the wall. */
const THROUGH_DOOR = 0.3;

export interface BuiltRoomState extends RoomState {
  /** How far each emitter's valve is really open, from 0 to 1. */
  openings: number[];
  /** How long any of them has had water running through it. */
  flowSeconds: number;
  /** Null leaves the window to the household's habits. */
  heldWindow: WindowPosition | null;
  /** Its valves stay like this, whatever their motors do. */
  jammed: 'shut' | 'open' | null;
}

/** Plain JSON, so that a building can be saved and resumed. */
export interface BuildingState {
  at: number;
  rooms: BuiltRoomState[];
  plant: PlantState;
  /** Whether the boiler's relay is closed. */
  boilerCalled: boolean;
}

export function settledBuilding(house: SimulatedHouse, at: number, temp: number): BuildingState {
  const rooms = house.rooms.map(({ parameters }) => ({
    ...settledRoom(parameters, temp),
    openings: parameters.emitters.map(() => 0),
    flowSeconds: 0,
    heldWindow: null,
    jammed: null,
  }));
  return { at, rooms, plant: coldPlant(), boilerCalled: false };
}

export class BuiltRoom {
  private readonly routine: (at: number) => Activity;

  constructor(
    readonly design: SimulatedRoom,
    readonly state: BuiltRoomState,
    once?: Happening[],
  ) {
    this.routine = createRoutine(design.habits, design.seed, once);
  }

  moveValve(emitter: number, opening: number): void {
    const { jammed, openings } = this.state;
    openings[emitter] = jammed ? +(jammed === 'open') : opening;
  }

  activityAt(at: number): Activity {
    const { state } = this;
    const usual = this.routine(at);
    // Shutting the window ends one airing, not the habit.
    if (state.heldWindow === 'closed' && usual.window === 'closed') state.heldWindow = null;
    return state.heldWindow ? { ...usual, window: state.heldWindow } : usual;
  }
}

/** The physics of a house. Whatever is fitted to it sets `openings` and `boilerCalled`. */
export class Building {
  readonly rooms: BuiltRoom[];
  outdoors: Outdoors;

  /** `once` gives single events besides a room's habits, such as a window opened once. */
  constructor(
    readonly house: SimulatedHouse,
    readonly state: BuildingState,
    private readonly weather: Pick<Weather, 'at'>,
    once?: (room: SimulatedRoom) => Happening[],
  ) {
    this.rooms = house.rooms.map(
      (room, index) => new BuiltRoom(room, itemAt(state.rooms, index), once?.(room)),
    );
    this.outdoors = weather.at(state.at);
  }

  /** Moves forward by at most `MAX_STEP_SECONDS`. */
  stepTo(instant: number): void {
    const { state, house, outdoors } = this;
    const { plant, at } = state;
    const seconds = (instant - at) / SECOND;
    stepPlant(house.plant, plant, at, seconds, state.boilerCalled, this.load());

    const water = plant.running ? plant.water : 0;
    for (const room of this.rooms) {
      const supplies = room.state.openings.map((opening) => water * powerAtOpening(opening));
      if (supplies.some((supply) => supply !== 0)) room.state.flowSeconds += seconds;
      stepRoom(
        room.design.parameters,
        room.state,
        seconds,
        supplies,
        outdoors,
        room.activityAt(at),
      );
    }
    this.passHeatBetweenRooms(seconds);
    state.at = instant;
    this.outdoors = this.weather.at(instant);
  }

  private load(): number {
    const direction = this.state.plant.season === 'heating' ? 1 : -1;
    let load = 0;
    for (const { design, state } of this.rooms) {
      design.parameters.emitters.forEach((emitter, index) => {
        load +=
          powerAtOpening(itemAt(state.openings, index)) * fullPower(emitter, direction, state.air);
      });
    }
    return Math.max(0, load);
  }

  private passHeatBetweenRooms(seconds: number): void {
    for (const { between, conductance } of this.house.walls) {
      const from = itemAt(this.rooms, between[0]);
      const to = itemAt(this.rooms, between[1]);
      const byAir = conductance * THROUGH_DOOR * (from.state.air - to.state.air) * seconds;
      const byWall = conductance * (1 - THROUGH_DOOR) * (from.state.mass - to.state.mass) * seconds;
      receiveHeat(from, -byAir, -byWall);
      receiveHeat(to, byAir, byWall);
    }
  }
}

function receiveHeat({ design, state }: BuiltRoom, byAir: number, byWall: number): void {
  state.air += byAir / design.parameters.airCapacity;
  state.mass += byWall / design.parameters.massCapacity;
  state.fromNeighbours += byAir + byWall;
}
