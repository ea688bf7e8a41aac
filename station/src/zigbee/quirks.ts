import type { Value } from './exposes';

/** What a model's exposes do not tell, as read from its converter in zigbee-herdsman-converters. */
export interface Quirk {
  /** A radiator valve that is not described as one. */
  valve?: true;
  /** Overrules the usual way into manual mode. Null leaves a property alone. */
  manual?: Record<string, Value | null>;
  /** Its setpoint cannot be asked for after all. */
  gettable?: false;
  /** Its converter echoes no setpoint, so a new one is always the device's own word. */
  echoed?: false;
  /** Its definition names no endpoints, so Zigbee2MQTT finds them only in the topic. */
  endpointTopics?: true;
  /** An endpoint that is no room's. */
  ignore?: string;
}

/** A white label is listed under its own model. */
const QUIRKS: [models: string[], quirk: Quirk][] = [
  [['014G2461', '701721', '1TST-EU', 'H1'], { valve: true }],
  // `heat` sets the flag for always on.
  [
    ['SPZB0001', 'COZB0001', 'CoZB_dha'],
    { valve: true, manual: { system_mode: 'auto', trv_mode: 2 } },
  ],
  // `heat` forces the valve open.
  [['TS0601_thermostat', '07732L', 'P5630S', 'HY368'], { manual: { system_mode: 'auto' } }],
  // Their manual mode sets the valve's position and ignores the setpoint.
  [['SBTR-001AEU'], { manual: { manual_mode: false } }],
  [['TRV-4-1-00'], { manual: { trv_mode: 'auto' } }],
  // Left at its default, it opens only a whole degree below the setpoint.
  [['TRVZB', 'TRV-ZBT'], { manual: { temperature_accuracy: -0.2 } }],
  // Their word for manual, or for on.
  [['TRV602Z', 'TRV801Z'], { manual: { preset: 'comfort' } }],
  [['TS0601_futurehome_thermostat', 'Co020'], { manual: { preset: 'user' } }],
  [['ZHT-PT01-M-MS'], { manual: { preset: 'thermostat' } }],
  [['TS0601_thermostat_fancoil'], { manual: { preset: 'on' } }],
  [['FC600', 'FC600NH'], { manual: { preset: 'permanent_override' } }],
  [['TH-S04D'], { manual: { thermostat_mode: 'ON' } }],
  // The converter rejects what the definition exposes.
  [['VNTH-T2_v1', 'VNTH-T2_v2'], { manual: { away_mode: null } }],
  [['TRV60_thermostat', 'SH4-ZB'], { manual: { window_detection: null } }],
  [['POK020', 'HP6000ZB'], { gettable: false }],
  // `system_mode` is their power, so `state` is left to their own regulator.
  [['BTH-RM230Z', 'POK020'], { manual: { state: null } }],
  [['BRT-100-TRV', 'Powerswitch-ZK(W)', 'BHT-002', 'BHT-002/BHT-006'], { echoed: false }],
  [['TS0601_thermostat', '07732L', 'P5630S', 'HY368', 'HT-08', 'HT-10'], { echoed: false }],
  [['SEA801-Zigbee/SEA802-Zigbee', 'GS361A-H04', 'HT CZ 01', '368308_2010'], { echoed: false }],
  [['SMART-HEAT10', 'EZ200', '07703L', 'R7067'], { echoed: false }],
  [['Icon2'], { endpointTopics: true }],
  [['SLR2', 'SLR2b', 'SLR2c', 'SLR2d'], { ignore: 'water' }],
];

export function quirkOf(model: string): Quirk {
  const quirks = QUIRKS.filter(([models]) => models.includes(model)).map(([, quirk]) => quirk);
  return Object.assign({}, ...quirks);
}
