import { DAY, toIso } from '@roomtide/core/time';
import { sql } from 'drizzle-orm';
import { type Database, type Queries, transaction } from '../../database/connection';
import { CHECK_VIOLATION, codeOf, LOCK_NOT_AVAILABLE } from '../../database/failures';
import type { Context } from '../../foundation/context';

const RETENTION_YEARS = 2;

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

async function listPartitions(queries: Queries): Promise<string[]> {
  const { rows } = await queries.execute<{ name: string }>(
    sql`select inhrelid::regclass::text as name from pg_inherits where inhparent = 'readings'::regclass`,
  );
  return rows.map(({ name }) => name);
}

/**
 * One process at a time, and outside any home's transaction. Everything that uses the table queues
 * behind a statement that waits for its lock, so the wait is kept short.
 */
function alterPartitions(
  db: Database,
  lockTimeoutMs: number,
  statementsFor: (existing: string[]) => string[],
): Promise<void> {
  return transaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('roomtide partitions'))`);
    await tx.execute(sql.raw(`set local lock_timeout = ${lockTimeoutMs}`));
    for (const statement of statementsFor(await listPartitions(tx))) {
      await tx.execute(sql.raw(statement));
    }
  });
}

/** Attaching a table needs no lock that a running backup holds; creating it in place would. */
export function addPartitions(db: Database, instants: number[]): Promise<void> {
  const months = [...new Set(instants.map((instant) => monthStart(instant)))];
  return alterPartitions(db, 2000, (existing) =>
    months.flatMap((month) => {
      const name = partitionName(month);
      if (existing.includes(name)) return [];
      return [
        `create table if not exists ${name} (like readings including defaults)`,
        `alter table readings attach partition ${name}
          for values from ('${toIso(month)}') to ('${toIso(monthStart(month, 1))}')`,
      ];
    }),
  );
}

/**
 * Runs `store`, and again after adding the partitions for `instants` if one was missing. Asking the
 * database and not a memory of it keeps this right after a backup is restored.
 */
export async function withPartitions<Result>(
  db: Database,
  instants: number[],
  store: () => Promise<Result>,
): Promise<Result> {
  try {
    return await store();
  } catch (error) {
    if (codeOf(error) !== CHECK_VIOLATION) throw error;
    await addPartitions(db, instants);
    return store();
  }
}

/** Adds the month that is about to begin, and drops those wholly before the retention period. */
export async function renewPartitions({ db, clock }: Context): Promise<void> {
  const oldestKept = partitionName(retentionStart(clock.now()));
  try {
    await addPartitions(db, [clock.now() + DAY]);
    await alterPartitions(db, 200, (existing) =>
      existing.filter((name) => name < oldestKept).map((name) => `drop table ${name}`),
    );
  } catch (error) {
    // A backup is running. The next sweep tries again.
    if (codeOf(error) !== LOCK_NOT_AVAILABLE) throw error;
  }
}
