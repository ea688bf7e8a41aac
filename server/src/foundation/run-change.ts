import { eq, type SQL, sql } from 'drizzle-orm';
import { prepared, type Queries, type Transaction, transaction } from '../database/connection';
import { type HomeRow, homes } from '../models/homes';
import { type StationRow, stations } from '../models/stations';
import { homeGone } from '../refusal';
import type { Context } from './context';
import { dueDuties, settleDuty } from './duty';
import { HomeChange } from './home-change';
import { loadRooms } from './snapshot';

type Apply<Result> = (change: HomeChange) => Result | Promise<Result>;
type Lock = (
  tx: Queries,
  key: string,
) => Promise<{ home: HomeRow; station: StationRow } | undefined>;

function lockWhere(name: string, condition: SQL): Lock {
  const query = prepared((tx) =>
    tx
      .select({ home: homes, station: stations })
      .from(homes)
      .innerJoin(stations, eq(stations.serial, homes.stationSerial))
      .where(condition)
      .for('no key update')
      .prepare(name),
  );
  return async (tx, key) => (await query(tx).execute({ key }))[0];
}

const lockById = lockWhere('lock_home', eq(homes.id, sql.placeholder('key')));
const lockBySerial = lockWhere(
  'lock_home_of_station',
  eq(homes.stationSerial, sql.placeholder('key')),
);

async function settleDuties(change: HomeChange): Promise<void> {
  for (const name of dueDuties(change, 'foreground')) await settleDuty(change, name);
}

async function run<Result>(
  context: Context,
  tx: Transaction,
  { home, station }: { home: HomeRow; station: StationRow },
  apply: Apply<Result>,
): Promise<Result> {
  await context.confirmAccess?.(tx);
  const change = new HomeChange(context, tx, home, station, await loadRooms(tx, home.id));
  // Also before the change, so that a mode past its end has ended and is not cancelled by the next.
  await settleDuties(change);
  const result = await apply(change);
  await settleDuties(change);
  if (change.planIsStale) await context.rules.issuePlan(change);
  await change.save();
  return result;
}

/** `changeHome` within a transaction that is already open. */
export async function changeHomeIn<Result>(
  context: Context,
  tx: Transaction,
  homeId: string,
  apply: Apply<Result>,
): Promise<Result> {
  return run(context, tx, await lockHome(tx, homeId), apply);
}

export async function lockHome(
  tx: Queries,
  homeId: string,
): Promise<{ home: HomeRow; station: StationRow }> {
  const locked = await lockById(tx, homeId);
  if (!locked) throw homeGone();
  return locked;
}

/**
 * The one way to change a home: lock it, apply the change, settle what is due, and commit it with
 * the new plan, notifications and signals. `apply` must not wait for anything but the database.
 */
export function changeHome<Result>(
  context: Context,
  homeId: string,
  apply: Apply<Result>,
): Promise<Result> {
  return transaction(context.db, (tx) => changeHomeIn(context, tx, homeId, apply));
}

/** Changes the home that a station belongs to, or returns undefined while it is unclaimed. */
export function changeHomeOfStation<Result>(
  context: Context,
  serial: string,
  apply: Apply<Result>,
): Promise<Result | undefined> {
  return transaction(context.db, async (tx) => {
    const locked = await lockBySerial(tx, serial);
    return locked && run(context, tx, locked, apply);
  });
}
