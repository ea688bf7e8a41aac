import { homes, memberships } from '@roomtide/server/models/homes';
import { users } from '@roomtide/server/models/users';
import { findSession, openSession } from '@roomtide/server/services/auth/sessions';
import { optIn } from '@roomtide/server/services/geofence/phones';
import { applyReport } from '@roomtide/server/services/geofence/reports';
import { loadPhones } from '@roomtide/server/foundation/geofence';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { and, eq } from 'drizzle-orm';
import type { World } from '../world/world';
import { MEMBER } from './people';

/** The member leaves or comes home with a phone of his own, opting in first if he has not. */
export async function moveMember(world: World, inside: boolean): Promise<void> {
  const [membership] = await world.db
    .select({ homeId: homes.id, userId: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .where(and(eq(users.email, MEMBER.email), eq(homes.geofenceEnabled, true)))
    .orderBy(homes.createdAt);
  if (!membership) throw new Error(`${MEMBER.name} has no home with geofencing on`);
  const { homeId, userId } = membership;

  const phone = (await loadPhones(world.db, homeId)).find((one) => one.userId === userId);
  if (phone) {
    const report = { regionId: phone.regionId, inside, sequence: phone.sequence + 1 };
    return changeHome(world.context, homeId, (change) => applyReport(change, report));
  }
  const session = await findSession(world.context, (await openSession(world, MEMBER.email)).token);
  if (!session) throw new Error(`${MEMBER.name} could not sign in`);
  await changeHome(world.context, homeId, (change) => optIn(change, userId, session.sessionId));
  return moveMember(world, inside);
}
