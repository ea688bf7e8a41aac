import type { Geofence, MemberPresence } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeCaller } from '../../foundation/caller';
import { loadMembers } from '../../foundation/members';
import { loadOpenModes } from '../../foundation/snapshot';
import { homes } from '../../models/homes';
import { homeGone } from '../../refusal';
import { pauseEnd } from './pause';
import { loadGeofence, loadPhones } from '../../foundation/geofence';

export async function geofenceView(
  queries: Queries,
  { homeId, sessionId, user: caller }: HomeCaller,
): Promise<Geofence> {
  const [[home], geofence, members, phones, open] = await Promise.all([
    queries.select().from(homes).where(eq(homes.id, homeId)),
    loadGeofence(queries, homeId),
    loadMembers(queries, homeId),
    loadPhones(queries, homeId),
    loadOpenModes(queries, homeId),
  ]);
  if (!home) throw homeGone();
  const { lat, lon } = home;
  const hasAnswered =
    phones.some(({ userId }) => userId === caller.id) ||
    members.some(({ user, declinedGeofence }) => user.id === caller.id && declinedGeofence);

  return {
    enabled: home.geofenceEnabled,
    location: lat === null || lon === null ? null : { lat, lon },
    radiusM: home.geofenceRadiusM,
    awayOnLastExit: geofence.awayOnLastExit,
    homeOnFirstEntry: geofence.homeOnFirstEntry,
    pausedUntil: toIso(pauseEnd(geofence.pausedUntil, home.geofenceEnabled ? open : [])),
    earlyArrivalModeId: geofence.earlyArrivalModeId,
    offerCounting: home.geofenceEnabled && !hasAnswered,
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
