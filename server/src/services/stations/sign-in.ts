import { isDeepStrictEqual } from 'node:util';
import type { Hello } from '@roomtide/core/contract';
import { and, eq, sql } from 'drizzle-orm';
import { only, prepared, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHomeOfStation } from '../../foundation/run-change';
import { homes } from '../../models/homes';
import { type StationRow, stations } from '../../models/stations';
import { hashToken } from '../auth/secrets';
import { followStation } from '../devices/network';
import { planInForce } from './acknowledge';
import { issueDefaultPlan } from './default-plan';
import { heardFromStation } from './heartbeat';

const stationWithSecret = prepared((queries) =>
  queries
    .select({ serial: stations.serial })
    .from(stations)
    .where(
      and(
        eq(stations.serial, sql.placeholder('serial')),
        eq(stations.secretHash, sql.placeholder('secretHash')),
      ),
    )
    .prepare('station_with_secret'),
);

function compare(
  station: StationRow,
  hello: Hello,
): { patch: Partial<StationRow>; rewired: boolean; needsPlan: boolean } {
  const newLog = hello.logId !== station.logId;
  // A later station lists devices instead, which are compared with the channels that it had.
  const wiring = hello.protocol === 1 ? hello.channels : station.wiring;
  const rewired = !isDeepStrictEqual(wiring, station.wiring);
  return {
    patch: {
      protocol: hello.protocol,
      wiring,
      ...(newLog && { logId: hello.logId, logSince: station.lastSeen, lastSeq: 0 }),
      // A station is ahead after the database was restored from a backup. Versions only grow.
      planVersion: Math.max(station.planVersion, hello.planVersion),
    },
    rewired,
    needsPlan:
      newLog ||
      rewired ||
      hello.protocol !== station.protocol ||
      hello.planVersion > station.planVersion,
  };
}

async function greetClaimed(change: HomeChange, hello: Hello): Promise<StationRow> {
  const { patch, needsPlan } = compare(change.station, hello);
  await heardFromStation(change);
  // Any other version may be one that a restored database never issued.
  if (hello.planVersion === change.station.planVersion)
    await planInForce(change, hello.planVersion);
  if (needsPlan) {
    const { wiring } = change.station;
    change.updateStation(patch);
    await followStation(change, wiring);
    change.renewPlan();
  }
  return change.station;
}

/** Returns undefined if the station was claimed in the meantime. */
function greetUnclaimed({ db, clock }: Context, hello: Hello): Promise<StationRow | undefined> {
  return transaction(db, async (tx) => {
    const thisStation = eq(stations.serial, hello.serial);
    const { patch, rewired, needsPlan } = compare(
      only(await tx.select().from(stations).where(thisStation).for('update')),
      hello,
    );
    if (await tx.$count(homes, eq(homes.stationSerial, hello.serial))) return undefined;
    const station = only(
      await tx
        .update(stations)
        .set({ ...patch, lastSeen: clock.now() })
        .where(thisStation)
        .returning(),
    );
    if (needsPlan) await issueDefaultPlan(tx, station, 'UTC', clock.now(), rewired);
    return station;
  });
}

/** Returns undefined for an unknown serial or a wrong secret. */
export async function signInStation(
  context: Context,
  hello: Hello,
): Promise<StationRow | undefined> {
  const { serial, secret } = hello;
  const [known] = await stationWithSecret(context.db).execute({
    serial,
    secretHash: hashToken(secret),
  });
  if (!known) return undefined;
  return (
    (await changeHomeOfStation(context, serial, (change) => greetClaimed(change, hello))) ??
    (await greetUnclaimed(context, hello)) ??
    signInStation(context, hello)
  );
}
