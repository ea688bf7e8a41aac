import type { SystemMode } from '@roomtide/core/contract';
import { DAY, HOUR } from '@roomtide/core/time';
import { createDraw, randomAt } from './random';
import { winterAt } from './weather';

/** A gas boiler, and a chiller that takes its place in the cooling season. */
export interface Plant {
  seed: number;
  /** Without a relay it runs whenever a valve is open, as in a block of flats. */
  hasRelay: boolean;
  /** W */
  power: number;
  efficiency: number;
  /** The joules that it takes to bring the boiler and its pipes to the flow temperature. */
  capacity: number;
  /** The seconds in which they lose most of that again. */
  coolingLag: number;
  /** kWh of gas on an average day. */
  hotWater: number;
  cooking: number;
}

/** kWh so far. The gas meter shows the sum of the first three; cooling is electricity. */
export type EnergyUse = Record<'heating' | 'hotWater' | 'cooking' | 'cooling', number>;

export interface PlantState {
  season: SystemMode;
  running: boolean;
  /** How far the water is toward its flow temperature, from −1 (chilled) to 1 (hot). */
  water: number;
  starts: number;
  runSeconds: number;
  /** How long it has pumped with every valve shut. */
  blockedSeconds: number;
  used: EnergyUse;
}

const JOULES_PER_KWH = 3.6e6;
/** Blown out of the flue before the burner lights. */
const START_LOSS = 40_000;
const COLD_PER_ELECTRICITY = 3.5;

/** `emitterPower` is what all the emitters give together, in W. */
export function randomPlant(seed: number, emitterPower: number): Plant {
  const draw = createDraw(seed);
  return {
    seed,
    hasRelay: true,
    power: emitterPower * draw(1.1, 1.8),
    efficiency: draw(0.86, 0.94),
    capacity: emitterPower * draw(80, 160),
    coolingLag: 60 * draw(60, 110),
    hotWater: draw(4, 9),
    cooking: draw(0.5, 1.5),
  };
}

export function coldPlant(): PlantState {
  return {
    season: 'heating',
    running: false,
    water: 0,
    starts: 0,
    runSeconds: 0,
    blockedSeconds: 0,
    used: { heating: 0, hotWater: 0, cooking: 0, cooling: 0 },
  };
}

export function gasUsed({ heating, hotWater, cooking }: EnergyUse): number {
  return heating + hotWater + cooking;
}

function useHouseholdGas(plant: Plant, used: EnergyUse, at: number, seconds: number): void {
  const share = (seconds * 1000) / DAY;
  const stretch = Math.floor(at / (6 * HOUR));
  // The mains are colder in winter.
  const season = 1 + 0.15 * winterAt(at);
  used.hotWater += plant.hotWater * share * season * 2 * randomAt(plant.seed, stretch);
  used.cooking += plant.cooking * share * 2 * randomAt(~plant.seed, stretch);
}

/** `load` is the watts that the open emitters would take from water at its flow temperature. */
export function stepPlant(
  plant: Plant,
  state: PlantState,
  at: number,
  seconds: number,
  called: boolean,
  load: number,
): void {
  useHouseholdGas(plant, state.used, at, seconds);
  const running = plant.hasRelay ? called : load > 0;
  const starting = running && !state.running;
  state.running = running;
  state.water = Math.abs(state.water) < 1e-6 ? 0 : state.water * (1 - seconds / plant.coolingLag);
  if (!running) return;

  const sign = state.season === 'heating' ? 1 : -1;
  const stored = sign * state.water * plant.capacity;
  const whenReady = plant.capacity + load * seconds;
  const given = Math.min(plant.power * seconds, whenReady - stored);
  state.water = (sign * (stored + given)) / whenReady;

  if (sign < 0) state.used.cooling += given / COLD_PER_ELECTRICITY / JOULES_PER_KWH;
  else state.used.heating += (given / plant.efficiency + +starting * START_LOSS) / JOULES_PER_KWH;
  state.starts += +starting;
  state.runSeconds += seconds;
  if (load === 0) state.blockedSeconds += seconds;
}
