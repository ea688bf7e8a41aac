export const VALVE_MAKES = ['danfoss', 'sonoff', 'aqara', 'bosch', 'moes'] as const;
export type ValveMake = (typeof VALVE_MAKES)[number];

export const EMITTER_KINDS = {
  radiator: { flowTemp: 55, shareToAir: 0.65 },
  floor: { flowTemp: 38, shareToAir: 0.45 },
};
export type EmitterKind = keyof typeof EMITTER_KINDS;

/** A valve that regulates by itself, on a thermometer in its head. */
export interface FittedValve {
  make: ValveMake;
  /** Degrees that the head reads high while the radiator is cold, and while it is fully hot. */
  headError: { cold: number; hot: number };
}

export interface Emitter {
  kind: EmitterKind;
  /** In seconds. */
  lag: number;
  /** W into a room at 20 °C. */
  heatingPower: number;
  /** W out of a room at 26 °C. */
  coolingPower: number;
  /** Without one it has a thermal actuator, on an output of a manifold's relay. */
  valve: FittedValve | null;
}

const COOLING_FLOW_TEMP = 14;
/** At full flow, water that enters a room of 20 °C at 55 °C leaves it at 40 °C. */
const TRANSFER_UNITS = Math.log(35 / 20);

/** The watts of heat, or for a negative `direction` of cold, that it gives when fully supplied. */
export function fullPower(emitter: Emitter, direction: number, air: number): number {
  const { flowTemp } = EMITTER_KINDS[emitter.kind];
  return direction >= 0
    ? (emitter.heatingPower * (flowTemp - air)) / (flowTemp - 20)
    : (emitter.coolingPower * (air - COOLING_FLOW_TEMP)) / (26 - COOLING_FLOW_TEMP);
}

/** Slow water gives up more of its heat, so a valve a quarter open gives half the power. */
export function powerAtOpening(opening: number): number {
  if (opening <= 0 || opening >= 1) return opening;
  return (opening * Math.expm1(-TRANSFER_UNITS / opening)) / Math.expm1(-TRANSFER_UNITS);
}
