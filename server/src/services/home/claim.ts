import type { ClaimHome } from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { DAY } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import { nextStaggered } from '../../foundation/duty';
import { listHomes } from '../../foundation/home-view';
import { addMember } from '../../foundation/members';
import { changeHomeIn } from '../../foundation/run-change';
import { homes } from '../../models/homes';
import { schedules } from '../../models/schedules';
import { stations } from '../../models/stations';
import { conflict, Refusal } from '../../refusal';
import { codeMatches } from '../auth/secrets';
import { OFFLINE_AFTER } from '../stations/heartbeat';
import { adoptWiring } from '../stations/wiring';

/** Makes a home of a station, and returns its id. */
export async function claimHome(
  context: Context,
  userId: string,
  claim: ClaimHome,
): Promise<string> {
  const { db, clock } = context;
  const { serial, name, timezone } = claim;
  const [station] = await db.select().from(stations).where(eq(stations.serial, serial));
  if (!(await codeMatches(claim.pairingCode, station?.pairingCodeHash))) {
    throw new Refusal(404, 'serial_not_found', 'Serial not found');
  }
  return transaction(db, async (tx) => {
    const now = clock.now();
    const offlineAt = (station?.lastSeen ?? -Infinity) + OFFLINE_AFTER;
    const [home] = await tx
      .insert(homes)
      .values({
        name,
        timezone,
        stationSerial: serial,
        stationOnline: offlineAt > now,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!home) {
      const own = (await listHomes(tx, userId)).find(
        ({ stationSerial }) => stationSerial === serial,
      );
      throw conflict(
        'already_claimed',
        own ? `This station is already in ${own.name}` : 'Already claimed by another account',
      );
    }
    await tx.insert(schedules).values({ ...DEFAULT_SCHEDULE, homeId: home.id });
    await changeHomeIn(context, tx, home.id, async (change) => {
      await addMember(change, userId, 'owner');
      await adoptWiring(change);
      if (home.stationOnline) change.wake('heartbeat', offlineAt);
      change.wake('weather', now);
      change.wake('insights', now);
      change.wake('upkeep', nextStaggered(home.id, DAY, now));
    });
    return home.id;
  });
}
