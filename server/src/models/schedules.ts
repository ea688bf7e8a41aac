import { storedBlockSchema, storedExceptionSchema } from '@roomtide/core/contract';
import { index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { parsedJson } from './columns';
import { affects } from './effects';
import { homes } from './homes';

export const schedules = pgTable(
  'schedules',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    comfortHeat: real().notNull(),
    ecoHeat: real().notNull(),
    comfortCool: real().notNull(),
    ecoCool: real().notNull(),
    blocks: parsedJson(storedBlockSchema.array()).notNull(),
    exceptions: parsedJson(storedExceptionSchema.array()).notNull().default([]),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.homeId)],
);
// Every room, since another schedule's exception may follow a day of this one.
affects(schedules, ['plan', 'everyRoom', 'schedules', 'insights']);
export type ScheduleRow = typeof schedules.$inferSelect;
