import type { Value } from './exposes';

/** What a model's exposes do not tell, as read from its converter in zigbee-herdsman-converters. */
export interface Quirk {
  /** A radiator valve that is not described as one. */
  valve?: true;
  /** Overrules the usual way into manual mode. Null leaves a property alone. */
  manual?: Record<string, Value | null>;
  /** An endpoint that is no room's. */
  ignore?: string;
}

const QUIRKS: [models: RegExp, quirk: Quirk][] = [
  [/^(014G246\d|SPZB0001|COZB0001|CoZB_dha|1TST-EU|H1)$/, { valve: true }],
  // Left at its default, it opens only a whole degree below the setpoint.
  [/^(TRVZB|TRV-ZBT)$/, { manual: { temperature_accuracy: -0.2 } }],
  // Its manual mode sets the valve's position and ignores the setpoint.
  [/^SBTR-001AEU$/, { manual: { manual_mode: false } }],
  // Its `state` is the output relay, not its power.
  [/^BTH-RM230Z$/, { manual: { state: null } }],
  [/^SLR2[a-z]?$/, { ignore: 'water' }],
];

export function quirkOf(model: string): Quirk {
  return Object.assign({}, ...QUIRKS.filter(([models]) => models.test(model)).map(([, it]) => it));
}
