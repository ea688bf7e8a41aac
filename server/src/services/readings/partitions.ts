import { sql } from 'drizzle-orm';
import { type Database, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';

const RETENTION_YEARS = 2;
const knownMonths = new WeakMap<Database, Set<number>>();

export function retentionStart(now: number): number {
  const date = new Date(now);
  return date.setUTCFullYear(date.getUTCFullYear() - RETENTION_YEARS);
}

function monthStart(instant: number, monthsLater = 0): number {
  const date = new Date(instant);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater);
}

function partitionName(instant: number): string {
  return `readings_${new Date(instant).toISOString().slice(0, 7).replace('-', '_')}`;
}

/** One process at a time, and outside any home's transaction, since it locks the whole table. */
function alterPartitions(db: Database, statement: string): Promise<void> {
  return transaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('roomtide partitions'))`);
    await tx.execute(sql.raw(statement));
  });
}

export async function ensurePartitions(db: Database, instants: number[]): Promise<void> {
  const known = knownMonths.get(db) ?? new Set();
  knownMonths.set(db, known);
  for (const instant of instants) {
    const month = monthStart(instant);
    if (known.has(month)) continue;
    const [from, to] = [month, monthStart(month, 1)].map((edge) => new Date(edge).toISOString());
    await alterPartitions(
      db,
      `create table if not exists ${partitionName(month)} partition of readings for values from ('${from}') to ('${to}')`,
    );
    known.add(month);
  }
}

/** Drops the months that lie wholly before the retention period. */
export async function dropOldPartitions({ db, clock }: Context): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select inhrelid::regclass::text as name from pg_inherits where inhparent = 'readings'::regclass`,
  );
  const oldestKept = partitionName(retentionStart(clock.now()));
  for (const { name } of rows) {
    if (name < oldestKept) await alterPartitions(db, `drop table if exists ${name}`);
  }
}
