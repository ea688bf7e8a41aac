import type { PresenceReport, Region } from '@roomtide/core/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHome } from '../../foundation/run-change';
import { type GeofencePhoneRow, geofencePhones } from '../../models/geofence';
import { homes, memberships } from '../../models/homes';
import { reviewPresence } from './review';
import { isPhoneOf, loadPhones, setInside } from '../../foundation/geofence';

function isNews(report: PresenceReport, phone: GeofencePhoneRow): boolean {
  return report.regionId === phone.regionId && report.sequence > phone.sequence;
}

export async function applyReport(change: HomeChange, report: PresenceReport): Promise<void> {
  const { tx, home, now } = change;
  const phone = (await loadPhones(tx, home.id)).find((one) => isNews(report, one));
  if (!phone) return;
  await tx
    .update(geofencePhones)
    .set({ sequence: report.sequence, reportedAt: now })
    .where(isPhoneOf(home.id, phone.userId));
  await setInside(change, report.inside, eq(memberships.userId, phone.userId));
  const wasOut = phone.inside === false;
  await reviewPresence(change, {
    entered: wasOut && report.inside === true,
    lostTrack: wasOut && report.inside === null,
  });
}

/** Takes what is new among a phone's reports, and returns the circles that it should watch. */
export async function takePresenceReports(
  context: Context,
  sessionId: string,
  reports: PresenceReport[],
): Promise<Region[]> {
  const watched = await context.db
    .select({
      phone: geofencePhones,
      lat: homes.lat,
      lon: homes.lon,
      radiusM: homes.geofenceRadiusM,
    })
    .from(geofencePhones)
    .innerJoin(homes, eq(homes.id, geofencePhones.homeId))
    .where(and(eq(geofencePhones.sessionId, sessionId), eq(homes.geofenceEnabled, true)))
    .orderBy(homes.id);
  const newestFirst = [...reports].sort((a, b) => b.sequence - a.sequence);
  for (const { phone } of watched) {
    const report = newestFirst.find((one) => isNews(one, phone));
    if (report) await changeHome(context, phone.homeId, (change) => applyReport(change, report));
  }
  return watched.flatMap(({ phone, lat, lon, radiusM }) =>
    lat === null || lon === null ? [] : [{ id: phone.regionId, lat, lon, radiusM }],
  );
}
