import type { Mode, ModeSource, ModeType } from '@roomtide/core/contract';
import { boolean, index, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { users } from './users';

export const modes = pgTable(
  'modes',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    type: text().$type<ModeType>().notNull(),
    startAt: instant().notNull(),
    endAt: instant(),
    setbackTemp: real(),
    /** What a holiday had before the last changeover, for changing back. */
    otherSeasonSetback: real(),
    warmOnReturn: boolean().notNull().default(true),
    pausesGeofence: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    source: text().$type<ModeSource>().notNull(),
    state: text().$type<Mode['state']>().notNull(),
  },
  (table) => [index().on(table.homeId, table.state)],
);
affects(modes, ['plan', 'modes', 'everyRoom', 'geofence']);
export type ModeRow = typeof modes.$inferSelect;
