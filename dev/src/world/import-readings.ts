import type { FoldedReading } from '@roomtide/core/readings';
import type { Database } from '@roomtide/server/database/connection';
import { withPartitions } from '@roomtide/server/services/readings/partitions';
import { INSERT_READINGS, rollUpHours } from '@roomtide/server/services/readings/store';

const IMPORT_BATCH = 20_000;

/** Stores a long history of one home, leaving readings that exist as they are. */
export async function importReadings(
  db: Database,
  timezone: string,
  history: Omit<FoldedReading, 'samples' | 'sun' | 'openSeconds' | 'estimated'>[],
): Promise<void> {
  for (let start = 0; start < history.length; start += IMPORT_BATCH) {
    const batch = history
      .slice(start, start + IMPORT_BATCH)
      .map((reading) => ({ estimated: false, ...reading, samples: reading.temp === null ? 0 : 1 }));
    await withPartitions(
      db,
      batch.map(({ at }) => at),
      () => db.$client.query(`${INSERT_READINGS} on conflict do nothing`, [JSON.stringify(batch)]),
    );
    await rollUpHours(db, timezone, batch);
  }
}
