import type { Definition } from 'zigbee-herdsman-converters';
import { bridgeDevice, definitionOf, type BridgeDevice } from '../zigbee/definitions';

/** The parts of an expose that say what may be sent. */
interface Feature {
  type: string;
  property?: string;
  access?: number;
  features?: Feature[];
  values?: unknown[];
  value_on?: unknown;
  value_off?: unknown;
  value_min?: number;
  value_max?: number;
  value_step?: number;
}

const ACCESS = { set: 2, get: 4 };

function leavesOf(feature: Feature): Feature[] {
  return feature.property ? [feature] : (feature.features?.flatMap(leavesOf) ?? []);
}

function fits(feature: Feature, value: unknown): boolean {
  if (feature.type === 'enum') return feature.values?.includes(value) ?? false;
  if (feature.type === 'binary') return value === feature.value_on || value === feature.value_off;
  if (feature.type !== 'numeric' || typeof value !== 'number') return false;
  const { value_min = -Infinity, value_max = Infinity, value_step } = feature;
  const steps = value_step ? value / value_step : 0;
  return value >= value_min && value <= value_max && Math.abs(steps - Math.round(steps)) < 1e-6;
}

/** What a model's real definition lets through. */
export class Accepted {
  private static readonly byModel = new Map<string, Accepted>();
  private readonly features = new Map<string | undefined, Feature[]>();
  private readonly takesOnTime: boolean;

  constructor(
    definition: Definition,
    readonly listing: Required<BridgeDevice> = bridgeDevice(definition, { address: '', name: '' }),
  ) {
    for (const leaf of listing.definition.exposes.flatMap(leavesOf)) {
      this.features.set(leaf.property, [...(this.features.get(leaf.property) ?? []), leaf]);
    }
    this.takesOnTime = definition.toZigbee.some(({ key }) => key?.includes('on_time'));
  }

  static by(model: string): Accepted {
    const accepted = Accepted.byModel.get(model) ?? new Accepted(definitionOf(model));
    Accepted.byModel.set(model, accepted);
    return accepted;
  }

  canSet(property: string, value: unknown): boolean {
    // Its converter takes this, though no expose names it.
    if (property.startsWith('on_time')) return this.takesOnTime && typeof value === 'number';
    return this.named(property, ACCESS.set).some((feature) => fits(feature, value));
  }

  canGet(property: string): boolean {
    return this.named(property, ACCESS.get).length > 0;
  }

  private named(property: string, access: number): Feature[] {
    return this.features.get(property)?.filter((it) => (it.access ?? 0) & access) ?? [];
  }
}
