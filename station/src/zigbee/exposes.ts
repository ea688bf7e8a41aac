import { z } from 'zod';

const valueSchema = z.union([z.string(), z.number(), z.boolean()]);
export type Value = z.infer<typeof valueSchema>;

const featureSchema = z.object({
  type: z.string(),
  name: z.string().catch(''),
  property: z.string().catch(''),
  endpoint: z.coerce.string().optional(),
  description: z.string().catch(''),
  access: z.int().catch(0),
  unit: z.string().optional().catch(undefined),
  values: z.array(valueSchema).catch([]),
  value_on: valueSchema.optional().catch(undefined),
  value_off: valueSchema.optional().catch(undefined),
  value_min: z.number().optional().catch(undefined),
  value_max: z.number().optional().catch(undefined),
  value_step: z.number().positive().optional().catch(undefined),
});

/** One thing that a device can tell or be told. */
export type Feature = z.infer<typeof featureSchema> & {
  /** The type of the expose that holds it, such as `climate`, `switch` or `light`. */
  group?: string;
};

/** A definition's `exposes`, flattened. A composite has a property of its own and stays whole. */
export const exposesSchema = z
  .array(featureSchema.extend({ features: z.array(featureSchema).catch([]) }))
  .transform((exposes): Feature[] =>
    exposes.flatMap(({ features, ...expose }) =>
      expose.property ? expose : features.map((feature) => ({ ...feature, group: expose.type })),
    ),
  );

export const isPublished = ({ access }: Feature): boolean => (access & 1) !== 0;
export const isSettable = ({ access }: Feature): boolean => (access & 2) !== 0;
export const isGettable = ({ access }: Feature): boolean => (access & 4) !== 0;

/** The property without its endpoint. `name` will not do: every switch is named `state`. */
export function keyOf({ property, endpoint }: Feature): string {
  return endpoint && property.endsWith(`_${endpoint}`)
    ? property.slice(0, -endpoint.length - 1)
    : property;
}

/** The feature with the earliest of these keys. */
export function findFeature(
  features: Feature[],
  keys: readonly string[],
  fits: (feature: Feature) => boolean = isPublished,
): Feature | undefined {
  return keys.flatMap((key) => features.filter((it) => keyOf(it) === key)).find(fits);
}

/** The feature's own spelling of the earliest of these words that it takes. */
export function valueFor(feature: Feature, words: readonly string[]): Value | undefined {
  const { values, value_on: on, value_off: off } = feature;
  const taken = [...values, on, off].filter((value) => value !== undefined);
  return words.flatMap((word) => taken.filter((it) => String(it).toLowerCase() === word))[0];
}
