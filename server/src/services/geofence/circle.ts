import { eq, sql } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { geofencePhones } from '../../models/geofence';
import { memberships } from '../../models/homes';
import { endPause } from './pause';
import { setInside } from '../../foundation/geofence';

/** Call after changing the home's location, its radius or whether geofencing is on. */
export async function circleChanged(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  if (home.lat === null) change.updateHome({ geofenceEnabled: false });
  await tx
    .update(geofencePhones)
    .set({ regionId: sql`default` })
    .where(eq(geofencePhones.homeId, home.id));
  if (home.geofenceEnabled) {
    // Someone outside the old circle may be inside the new one, and must not be left in Away.
    await setInside(change, null, eq(memberships.insideGeofence, false));
  } else {
    await setInside(change, null);
    await endPause(change);
  }
}
