import { createRequire } from 'node:module';
import {
  prepareDefinition,
  type Definition,
  type DefinitionWithExtend,
  type Expose,
} from 'zigbee-herdsman-converters';
import type { Zh } from 'zigbee-herdsman-converters/lib/types';

/** One entry of Zigbee2MQTT's `bridge/devices`. */
export interface BridgeDevice {
  ieee_address: string;
  friendly_name: string;
  type: 'Router' | 'EndDevice';
  power_source: 'Battery' | 'Mains (single phase)';
  supported: boolean;
  disabled: boolean;
  interview_state: 'PENDING' | 'IN_PROGRESS' | 'SUCCESSFUL' | 'FAILED';
  /** Missing until the interview is over. */
  definition?: Pick<Definition, 'model' | 'vendor' | 'description' | 'options'> & {
    exposes: Expose[];
  };
}

/** Loaded on first use, since that takes a second. */
export function allDefinitions(): DefinitionWithExtend[] {
  return createRequire(import.meta.url)('zigbee-herdsman-converters/devices/index').default;
}

export function definitionOf(model: string): Definition {
  const definition = allDefinitions().find((it) => it.model === model);
  if (!definition) throw new Error(`Zigbee2MQTT has no definition of ${model}`);
  return prepareDefinition(definition);
}

/** What Zigbee2MQTT lists for a paired device. Some definitions expose less once given the unit. */
export function bridgeDevice(
  source: string | Definition,
  { address, name, unit }: { address: string; name: string; unit?: Zh.Device },
): Required<BridgeDevice> {
  const definition = typeof source === 'string' ? definitionOf(source) : source;
  const { model, vendor, description, options } = definition;
  const exposes = Array.isArray(definition.exposes)
    ? definition.exposes
    : definition.exposes(unit ?? { isDummyDevice: true }, {});
  const onBattery = exposes.some((expose) => expose.name?.startsWith('battery'));
  return {
    ieee_address: address,
    friendly_name: name,
    type: onBattery ? 'EndDevice' : 'Router',
    power_source: onBattery ? 'Battery' : 'Mains (single phase)',
    supported: true,
    disabled: false,
    interview_state: 'SUCCESSFUL',
    definition: JSON.parse(JSON.stringify({ model, vendor, description, exposes, options })),
  };
}
