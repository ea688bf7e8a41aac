import type pg from 'pg';

/** A connection that tells which tables its statements have changed rows of. */
export type WriteWatcher = pg.PoolClient & { onWrite?: (table: string) => void };

const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

export function watchWrites(client: pg.PoolClient): WriteWatcher {
  const watcher = {
    async query(statement: pg.QueryConfig, values?: unknown[]) {
      const result = await client.query(statement, values);
      const table = result.rowCount && WRITTEN_TABLE.exec(statement.text)?.[1];
      if (table) watcher.onWrite?.(table);
      return result;
    },
    // Drizzle calls nothing else of a connection.
  } as WriteWatcher;
  return watcher;
}
