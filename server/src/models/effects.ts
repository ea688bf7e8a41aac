import { isDeepStrictEqual } from 'node:util';
import type { Topic } from '@roomtide/core/contract';
import { getTableName, type Table } from 'drizzle-orm';

/**
 * What goes stale when a row changes. A topic has phones refetch that part of the home, and:
 * - `plan` sends the station a new plan, and the home waits until the station has it;
 * - `room` sends phones the changed room, and `everyRoom` all of them;
 * - `modes` and `station` send phones the modes and the station's status;
 * - `access` and `inbox` have the phones of the user who made the change refetch.
 */
export type Effect =
  Topic | 'plan' | 'room' | 'everyRoom' | 'modes' | 'station' | 'access' | 'inbox';

/** For a column of which only parts matter: what follows a change in each part. */
type PartEffects<Value> = { of(value: Value): unknown; effects: Effect[] }[];

/** Names every column, so that none can be added without saying what depends on it. */
export type ColumnEffects<Row> = {
  [Column in keyof Row]: Effect[] | { parts: PartEffects<Row[Column]> };
};

const effectsByTable = new Map<string, Effect[]>();

/** Declares what follows when rows of the table are written, with those that a deletion cascades to. */
export function affects(table: Table, effects: Effect[]): void {
  effectsByTable.set(getTableName(table), effects);
}

export function effectsOfTable(name: string): Effect[] {
  const effects = effectsByTable.get(name);
  if (!effects) throw new Error(`The model of ${name} does not say what it affects`);
  return effects;
}

export function effectsOfPatch<Row extends object>(
  columns: ColumnEffects<Row>,
  row: Row,
  patch: Partial<Row>,
): Effect[] {
  return (Object.keys(patch) as (keyof Row)[]).flatMap((column) => {
    const [declared, before, after] = [columns[column], row[column], patch[column]];
    if (after === undefined) return [];
    if (Array.isArray(declared)) {
      return declared.length === 0 || isDeepStrictEqual(before, after) ? [] : declared;
    }
    return declared.parts.flatMap(({ of, effects }) =>
      isDeepStrictEqual(of(before), of(after)) ? [] : effects,
    );
  });
}
