import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { watchWrites, type WriteWatcher } from './write-watcher';

/** Runs queries, on the pool or inside a transaction. */
export type Queries = NodePgDatabase;
export type Transaction = Queries & { $client: WriteWatcher };
export type Database = Queries & { $client: pg.Pool };

const CASING = { casing: 'snake_case' } as const;

// PostgreSQL must give up on a statement before the pool does, or the abandoned connection would
// wait on beside its replacement. The second limit frees the lock of a process that has vanished.
const SESSION_LIMITS =
  "set statement_timeout = '25s'; set idle_in_transaction_session_timeout = '30s'";

export function connectDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    query_timeout: 30_000,
    // Not as start-up parameters, which PgBouncer refuses.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it.
    onConnect: (client) => client.query(SESSION_LIMITS),
  });
  // A broken connection fails its query, which reports it; unheard, these events end the process.
  const leaveToTheQuery = (): void => undefined;
  pool.on('error', leaveToTheQuery);
  pool.on('connect', (client) => client.on('error', leaveToTheQuery));
  return drizzle(pool, CASING);
}

const transactions = new WeakMap<pg.PoolClient, Transaction>();

/** Unlike drizzle's own, this keeps one `Queries` per connection, so `prepared` works inside it. */
export async function transaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = transactions.get(client) ?? drizzle(watchWrites(client), CASING);
  transactions.set(client, tx);
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    tx.$client.onWrite = undefined;
    client.release(broken);
  }
}

/** Builds a hot query once per connection; building costs more than running it. */
export function prepared<Query>(build: (queries: Queries) => Query): (queries: Queries) => Query {
  const built = new WeakMap<Queries, Query>();
  return (queries) => {
    const query = built.get(queries) ?? build(queries);
    built.set(queries, query);
    return query;
  };
}

/** Runs plain SQL that PostgreSQL plans once per connection. */
export function runNamed<Row extends pg.QueryResultRow>(
  queries: Queries,
  statement: pg.QueryConfig & { name: string },
): Promise<pg.QueryResult<Row>> {
  return (queries as Database).$client.query<Row>(statement);
}

/** The row that an INSERT or UPDATE is known to return. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The query returned no row');
  return row;
}
