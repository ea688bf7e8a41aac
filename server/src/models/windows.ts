import { episodeSchema, type Episode } from '@roomtide/core/contract';
import { boolean, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, parsedJson } from './columns';
import { affects } from './effects';
import { rooms } from './rooms';

/** Each row is an `Episode`, so temperatures are hundredths of a degree. */
export const windowEpisodes = pgTable(
  'window_episodes',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    startAt: instant().notNull(),
    cause: text().$type<Episode['cause']>().notNull(),
    direction: smallint().$type<Episode['direction']>().notNull(),
    seen: parsedJson(episodeSchema.shape.seen.unwrap()),
    startTemp: smallint(),
    worstTemp: smallint(),
    pausedAt: instant(),
    timed: boolean().notNull(),
    until: instant().notNull(),
    endAt: instant(),
    ending: text().$type<Episode['ending']>(),
    recoveredAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.startAt] })],
);
affects(windowEpisodes, ['windows']);
