import { z } from 'zod';

/** Devices send null or nonsense for single values; the rest of such a message still counts. */
function ifValid<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return schema.optional().catch(undefined);
}

const temperature = ifValid(z.number().min(-40).max(80));
const percentage = ifValid(z.number().min(0).max(100));

/** `<base>/<friendly name>`. Zigbee2MQTT repeats every value it has cached in each message. */
export const stateSchema = z.looseObject({
  temperature,
  local_temperature: temperature,
  humidity: percentage,
  /** True is closed. */
  contact: ifValid(z.boolean()),
  battery: percentage,
  battery_low: ifValid(z.boolean()),
  linkquality: ifValid(z.number().min(0).max(255)),
  last_seen: ifValid(
    z.union([z.number().min(0), z.iso.datetime({ offset: true }).transform(Date.parse)]),
  ),
});
export type DeviceState = z.infer<typeof stateSchema>;

/** `<base>/<friendly name>/availability` and `<base>/bridge/state`. */
export const availabilitySchema = z
  .object({ state: z.enum(['online', 'offline']) })
  .transform(({ state }) => state === 'online');

export const setpointSchema = z.number().min(0).max(50);
export const switchSchema = z.enum(['ON', 'OFF']);
