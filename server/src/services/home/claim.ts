import type { ClaimHome } from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { DAY } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import { type Queries, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { nextStaggered } from '../../foundation/duty';
import { listHomes } from '../../foundation/home-view';
import { addMember } from '../../foundation/members';
import { changeHomeIn } from '../../foundation/run-change';
import { homes } from '../../models/homes';
import { schedules } from '../../models/schedules';
import { type StationRow, stations } from '../../models/stations';
import { conflict, Refusal } from '../../refusal';
import { codeMatches } from '../auth/secrets';
import { throttle } from '../auth/throttle';
import { inheritLayout } from '../devices/inherit';
import { followStation } from '../devices/network';
import { OFFLINE_AFTER } from '../stations/heartbeat';
import { loadPlan } from '../stations/plan-store';

export type StationLabel = Pick<ClaimHome, 'serial' | 'pairingCode'>;

/** For every request that tries a pairing code. */
export async function throttleClaims(
  context: Context,
  userId: string,
  client: string,
): Promise<void> {
  await throttle(context, { name: 'claim-user', tries: 25, minutes: 60 }, userId);
  await throttle(context, { name: 'claim-client', tries: 60, minutes: 60 }, client);
}

export async function stationWithLabel(
  queries: Queries,
  { serial, pairingCode }: StationLabel,
): Promise<StationRow> {
  const [station] = await queries.select().from(stations).where(eq(stations.serial, serial));
  if (!(await codeMatches(pairingCode, station?.pairingCodeHash)) || !station) {
    throw new Refusal(404, 'serial_not_found', 'Serial not found');
  }
  return station;
}

export async function alreadyClaimed(
  queries: Queries,
  userId: string,
  serial: string,
): Promise<Refusal> {
  const own = (await listHomes(queries, userId)).find(
    ({ stationSerial }) => stationSerial === serial,
  );
  return conflict(
    'already_claimed',
    own ? `This station is already in ${own.name}` : 'Already claimed by another account',
  );
}

/** Makes a home of a station, and returns its id. */
export async function claimHome(
  context: Context,
  userId: string,
  claim: ClaimHome,
): Promise<string> {
  const { db, clock } = context;
  const { serial, name, timezone } = claim;
  const station = await stationWithLabel(db, claim);
  return transaction(db, async (tx) => {
    const now = clock.now();
    const offlineAt = (station.lastSeen ?? -Infinity) + OFFLINE_AFTER;
    const lastPlan = await loadPlan(tx, serial);
    const [home] = await tx
      .insert(homes)
      .values({
        name,
        timezone,
        stationSerial: serial,
        // The water in the pipes is as warm or cold as it was for the station's last home.
        systemMode: lastPlan?.systemMode,
        stationOnline: offlineAt > now,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!home) throw await alreadyClaimed(tx, userId, serial);
    await tx.insert(schedules).values({ ...DEFAULT_SCHEDULE, homeId: home.id });
    await changeHomeIn(context, tx, home.id, async (change) => {
      await addMember(change, userId, 'owner');
      if (lastPlan?.layout) await inheritLayout(change, lastPlan);
      await followStation(change, []);
      change.renewPlan();
      if (home.stationOnline) change.wake('heartbeat', offlineAt);
      change.wake('weather', now);
      change.wake('insights', now);
      change.wake('upkeep', nextStaggered(home.id, DAY, now));
    });
    return home.id;
  });
}
