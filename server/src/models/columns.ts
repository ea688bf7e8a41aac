import { customType } from 'drizzle-orm/pg-core';
import { z } from 'zod';

/** A `timestamptz` that the code sees as milliseconds since the epoch, like every rule does. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});

/** A `json` column that is parsed as it is read, so the schema's defaults fill in what older rows lack. */
export function parsedJson<Data>(
  schema: z.ZodType<Data>,
): ReturnType<ReturnType<typeof customType<{ data: Data }>>> {
  return customType<{ data: Data }>({
    dataType: () => 'json',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (value) => schema.parse(value),
  })();
}

export const outdoorPointSchema = z.object({
  at: z.number(),
  tempC: z.number(),
  sunWm2: z.number().optional(),
});
