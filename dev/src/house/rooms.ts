import type { EmitterKind } from './emitters';
import type { Habit } from './habits';
import type { RoomParameters } from './physics';
import { createDraw, deriveSeed } from './random';
import { ROOM_KINDS, type RoomKind } from './room-kinds';

export interface SimulatedRoom {
  name: string;
  kind: RoomKind;
  /** Decides the sensor's noise, and when the habits happen. */
  seed: number;
  /** m² */
  area: number;
  parameters: RoomParameters;
  habits: Habit[];
  /** A thermostat has a dial; a plain sensor has none. */
  wallUnit: 'thermostat' | 'sensor' | null;
  /** The wall unit reports a change of this many degrees, and otherwise once an hour. */
  sensorStep: number;
  hasContact: boolean;
}

/** What the rooms of one building share, per m² of floor. */
export interface Construction {
  emitter: EmitterKind;
  /** W/K */
  heatLoss: number;
  /** kJ/K */
  mass: number;
}

/** Heating is sized for 20 °C inside at −14 °C outside, plus a margin. */
const DESIGN_DIFFERENCE = 34;
export const CEILING_HEIGHT = 2.6;

export function randomConstruction(seed: number, given: Partial<Construction>): Construction {
  const draw = createDraw(deriveSeed(seed, 100));
  const drawnEmitter = draw(0, 1) < 0.35 ? 'floor' : 'radiator';
  const emitter = given.emitter ?? drawnEmitter;
  // A floor cannot give enough heat for a badly insulated building.
  const heatLoss = emitter === 'floor' ? draw(0.9, 1.6) : draw(1.1, 2.3);
  return { emitter, heatLoss: given.heatLoss ?? heatLoss, mass: given.mass ?? draw(90, 240) };
}

/** With one emitter on a thermal actuator, and a sensor that reports every tenth of a degree. */
export function randomRoom(
  seed: number,
  kind: RoomKind = 'living',
  construction: Partial<Construction> = {},
): SimulatedRoom {
  const { emitter, heatLoss, mass } = randomConstruction(seed, construction);
  const draw = createDraw(seed);
  const area = ROOM_KINDS[kind].area * draw(0.8, 1.25);
  const volume = area * CEILING_HEIGHT;
  const loss = area * heatLoss * draw(0.8, 1.25);
  const lossFromAir = draw(0.45, 0.65);
  const isFloor = emitter === 'floor';

  return {
    name: ROOM_KINDS[kind].name,
    kind,
    seed,
    area,
    habits: ROOM_KINDS[kind].habits,
    wallUnit: 'sensor',
    sensorStep: 0.1,
    hasContact: false,
    parameters: {
      volume,
      airCapacity: volume * 1200 * draw(3, 5),
      massCapacity: area * mass * 1000 * draw(0.85, 1.15),
      airToMass: area * draw(12, 20),
      airToOutside: loss * lossFromAir,
      massToOutside: loss * (1 - lossFromAir),
      emitters: [
        {
          kind: emitter,
          lag: 60 * (isFloor ? draw(80, 170) : draw(10, 25)),
          heatingPower: loss * DESIGN_DIFFERENCE * (isFloor ? draw(1.5, 2) : draw(1.4, 2.1)),
          coolingPower: area * (isFloor ? draw(28, 38) : draw(40, 60)),
          valve: null,
        },
      ],
      sunAperture: area * draw(0.025, 0.06),
      facing: draw(-180, 180),
      windowArea: Math.sqrt(area) * draw(0.28, 0.42),
      airChanges: draw(0.4, 0.8),
      sensorLag: 60 * draw(1.5, 6),
      sensorWallShare: draw(0.05, 0.25),
      sensorNoise: draw(0.01, 0.04),
    },
  };
}

/** What its household would say that the room is heated by. */
export function mainEmitter({ parameters }: SimulatedRoom): EmitterKind | undefined {
  return parameters.emitters[0]?.kind;
}
