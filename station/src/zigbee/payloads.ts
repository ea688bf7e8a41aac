import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { exposesSchema } from './exposes';

/** Devices send null or nonsense for single values; the rest of such a message still counts. */
function ifValid<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return schema.optional().catch(undefined);
}

/** `<base>/<friendly name>`. Zigbee2MQTT repeats every value it has cached in each message. */
export const stateSchema = z.looseObject({
  battery: ifValid(z.number().min(0).max(100)),
  battery_low: ifValid(z.boolean()),
  battery_state: ifValid(z.string()),
  power_outage_count: ifValid(z.number()),
  linkquality: ifValid(z.number().min(0).max(255)),
  last_seen: ifValid(
    z.union([z.number().min(0), z.iso.datetime({ offset: true }).transform(Date.parse)]),
  ),
});
export type DeviceState = z.infer<typeof stateSchema>;

const ENVELOPE = ['linkquality', 'last_seen', 'elapsed'];

/** Whether a message says anything that the one before did not. */
export function hasNews(state: DeviceState, before: Partial<DeviceState>): boolean {
  for (const key in state) {
    if (state[key] === before[key] || ENVELOPE.includes(key)) continue;
    if (!isDeepStrictEqual(state[key], before[key])) return true;
  }
  return false;
}

/** `<base>/<friendly name>/availability` and `<base>/bridge/state`. */
export const availabilitySchema = z
  .object({ state: z.enum(['online', 'offline']) })
  .transform(({ state }) => state === 'online');

const listedUnitSchema = z.object({
  ieee_address: z.string().regex(/^\w{1,18}$/),
  friendly_name: z.string().regex(/^[^+#\p{Cc}]+$/u),
  type: z.string().catch(''),
  supported: z.boolean().catch(true),
  disabled: z.boolean().catch(false),
  interview_state: ifValid(z.string()),
  definition: ifValid(
    z.object({
      model: z.string().catch(''),
      vendor: z.string().catch(''),
      description: z.string().catch(''),
      exposes: exposesSchema.catch([]),
    }),
  ),
});
export type ListedUnit = z.infer<typeof listedUnitSchema>;

/** `bridge/devices`. One odd entry costs none of the others. */
export const unitListSchema = z
  .array(ifValid(listedUnitSchema))
  .refine((units) => units.length === 0 || units.some(Boolean))
  .transform((units) => units.flatMap((it) => (it && it.type !== 'Coordinator' ? it : [])));

/** `bridge/groups`. */
export const groupNamesSchema = z
  .array(z.object({ friendly_name: z.string() }))
  .transform((groups) => groups.map((group) => group.friendly_name));

/** `bridge/info`. The end is by Zigbee2MQTT's clock. */
export const bridgeInfoSchema = z.object({
  permit_join: z.boolean(),
  permit_join_end: ifValid(z.number()),
});

/** The `bridge/event` of a unit that has been powered up or has rejoined. */
export const announcementSchema = z
  .object({
    type: z.enum(['device_announce', 'device_joined']),
    data: z.object({ ieee_address: z.string() }),
  })
  .transform(({ data }) => data.ieee_address);

/** A `bridge/response` to a request that failed. */
export const failureSchema = z
  .object({ status: z.literal('error'), transaction: z.string() })
  .transform(({ transaction }) => transaction);
