import type { ScheduleBlock, ScheduleException } from '@roomtide/core/contract';
import { index, integer, json, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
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
    blocks: json().$type<ScheduleBlock[]>().notNull(),
    exceptions: json().$type<ScheduleException[]>().notNull().default([]),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.homeId)],
);
// Every room, since another schedule's exception may follow a day of this one.
affects(schedules, ['plan', 'everyRoom', 'schedules', 'insights']);
export type ScheduleRow = typeof schedules.$inferSelect;
