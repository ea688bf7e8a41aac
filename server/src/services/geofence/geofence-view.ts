import type { Geofence, MemberPresence } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { loadMembers } from '../../foundation/members';
import { homes } from '../../models/homes';
import { homeGone } from '../../refusal';
import { loadGeofence, loadPhones } from './store';

export async function geofenceView(
  queries: Queries,
  { homeId, sessionId }: { homeId: string; sessionId: string },
): Promise<Geofence> {
  const [[home], geofence, members, phones] = await Promise.all([
    queries.select().from(homes).where(eq(homes.id, homeId)),
    loadGeofence(queries, homeId),
    loadMembers(queries, homeId),
    loadPhones(queries, homeId),
  ]);
  if (!home) throw homeGone();
  const { lat, lon } = home;

  return {
    enabled: home.geofenceEnabled,
    location: lat === null || lon === null ? null : { lat, lon },
    radiusM: home.geofenceRadiusM,
    awayOnLastExit: geofence.awayOnLastExit,
    homeOnFirstEntry: geofence.homeOnFirstEntry,
    pausedUntil: toIso(geofence.pausedUntil),
    earlyArrivalModeId: geofence.earlyArrivalModeId,
    members: members.map(({ user }): MemberPresence => {
      const member = { userId: user.id, name: user.displayName };
      const phone = phones.find(({ userId }) => userId === user.id);
      if (!phone) return { ...member, phone: 'none', inside: null, reportedAt: null };
      return {
        ...member,
        phone: phone.sessionId === sessionId ? 'this' : 'other',
        inside: phone.inside,
        reportedAt: toIso(phone.reportedAt),
      };
    }),
  };
}
