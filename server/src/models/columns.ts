import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code sees as milliseconds since the epoch, like every rule does. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});
