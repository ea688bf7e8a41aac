import { EMITTER_KINDS, fullPower, type Emitter } from './emitters';
import { itemAt } from './item-at';
import { saturationMoisture } from './moisture';
import { noiseAt } from './random';
import type { Outdoors } from './weather';

export type WindowPosition = 'closed' | 'tilted' | 'wide';

/** What the people in a room are doing to it. */
export interface Activity {
  /** W */
  heat: number;
  /** g/h */
  moisture: number;
  window: WindowPosition;
}

/** Capacities are in J/K, conductances in W/K, powers in W and lags in seconds. */
export interface RoomParameters {
  /** m³ */
  volume: number;
  /** The air and the light furnishings that follow it. */
  airCapacity: number;
  /** Walls, floor and ceiling. */
  massCapacity: number;
  airToMass: number;
  airToOutside: number;
  massToOutside: number;
  emitters: Emitter[];
  /** m² of glass, less what frames, coatings and curtains keep out. */
  sunAperture: number;
  /** Its people draw the blinds while it is warmer than this. Without it there are none. */
  blindsFrom?: number;
  /** Degrees from south; east is positive. */
  facing: number;
  /** m² of the sash that opens. */
  windowArea: number;
  /** Per hour, with the window closed. */
  airChanges: number;
  sensorLag: number;
  /** How much of the reading comes from the wall that the sensor hangs on. */
  sensorWallShare: number;
  /** Standard deviation, in °C. */
  sensorNoise: number;
}

/** Plain numbers, so that a room can be saved and resumed. */
export interface RoomState {
  air: number;
  mass: number;
  sensor: number;
  /** Of each emitter, from −1 (full cooling) to 1 (full heating). */
  outputs: number[];
  /** g/m³ */
  moisture: number;
  /** The moisture at which plaster and fabrics would neither take up nor give off water. */
  storedMoisture: number;
  /** Joules so far. Their balance is the change in stored heat. */
  emitted: number;
  gained: number;
  lost: number;
  fromNeighbours: number;
}

/** Longer steps would overshoot with a window wide open. */
export const MAX_STEP_SECONDS = 60;

const AIR_HEAT_PER_M3 = 1200;
const TILTED_SHARE = 0.14;
const THROUGH_BLINDS = 0.25;
const SORPTION_PER_SECOND = 1.2 / 3600;
const MOISTURE_STORE_RATIO = 25;

export function settledRoom({ emitters }: RoomParameters, temp: number): RoomState {
  const moisture = 0.45 * saturationMoisture(temp);
  return {
    air: temp,
    mass: temp,
    sensor: temp,
    outputs: emitters.map(() => 0),
    moisture,
    storedMoisture: moisture,
    emitted: 0,
    gained: 0,
    lost: 0,
    fromNeighbours: 0,
  };
}

/** m³/s through one opening, driven by the temperature difference and a little by wind. */
function windowAirflow(area: number, window: WindowPosition, difference: number): number {
  if (window === 'closed') return 0;
  const opening = window === 'wide' ? area : area * TILTED_SHARE;
  return 0.5 * opening * Math.sqrt(0.02 + 0.005 * Math.abs(difference));
}

function sunGain(room: RoomParameters, outdoors: Outdoors): number {
  if (outdoors.daylight === 0) return 0;
  const angle = (room.facing * Math.PI) / 180;
  const direct = outdoors.sunSouth * Math.cos(angle) + outdoors.sunEast * Math.sin(angle);
  return room.sunAperture * (Math.max(0, direct) + outdoors.daylight);
}

/**
 * Moves `state` forward in place, by at most `MAX_STEP_SECONDS`. `supplies` are the outputs that
 * the emitters would settle at on the water that they get.
 */
export function stepRoom(
  room: RoomParameters,
  state: RoomState,
  seconds: number,
  supplies: readonly number[],
  outdoors: Outdoors,
  activity: Activity,
): void {
  let emitted = 0;
  let convected = 0;
  room.emitters.forEach((emitter, index) => {
    const before = itemAt(state.outputs, index);
    const output = before + ((itemAt(supplies, index) - before) * seconds) / emitter.lag;
    // Left to fade for weeks, it would become a denormal number, which is slow to work with.
    state.outputs[index] = Math.abs(output) < 1e-12 ? 0 : output;
    const power = output * fullPower(emitter, output, state.air);
    emitted += power;
    convected += power * EMITTER_KINDS[emitter.kind].shareToAir;
  });
  const letIn = state.air > (room.blindsFrom ?? Infinity) ? THROUGH_BLINDS : 1;
  const gained = letIn * sunGain(room, outdoors) + activity.heat;

  const difference = state.air - outdoors.temp;
  const airflow = windowAirflow(room.windowArea, activity.window, difference);
  const airLoss = (room.airToOutside + airflow * AIR_HEAT_PER_M3) * difference;
  const massLoss = room.massToOutside * (state.mass - outdoors.temp);
  const intoMass = room.airToMass * (state.air - state.mass);
  const intoAir = convected + gained * 0.4;

  state.air += ((intoAir - intoMass - airLoss) * seconds) / room.airCapacity;
  state.mass += ((emitted + gained - intoAir + intoMass - massLoss) * seconds) / room.massCapacity;
  state.emitted += emitted * seconds;
  state.gained += gained * seconds;
  state.lost += (airLoss + massLoss) * seconds;

  const aroundSensor = state.air + (state.mass - state.air) * room.sensorWallShare;
  state.sensor += ((aroundSensor - state.sensor) * seconds) / (room.sensorLag + seconds / 2);

  const exchanged = (room.airChanges / 3600 + airflow / room.volume) * seconds;
  const absorbed = (state.moisture - state.storedMoisture) * SORPTION_PER_SECOND * seconds;
  const released = (activity.moisture * seconds) / 3600 / room.volume;
  state.moisture += (outdoors.moisture - state.moisture) * (exchanged / (1 + exchanged));
  state.moisture += released - absorbed;
  state.storedMoisture += absorbed / MOISTURE_STORE_RATIO;
}

/** What the room's sensor shows: late, a little noisy, and in tenths of a degree. */
export function measureTemp(
  room: RoomParameters,
  state: RoomState,
  seed: number,
  at: number,
): number {
  const noise = room.sensorNoise * noiseAt(seed, Math.floor(at / 60_000));
  return Math.round((state.sensor + noise) * 10) / 10;
}

export function measureHumidity(state: RoomState): number {
  return Math.min(99, Math.round((100 * state.moisture) / saturationMoisture(state.sensor)));
}
