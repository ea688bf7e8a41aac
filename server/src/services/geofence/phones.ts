import { eq } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { isMembership } from '../../foundation/members';
import { changeHome } from '../../foundation/run-change';
import { geofencePhones } from '../../models/geofence';
import { memberships } from '../../models/homes';
import { conflict } from '../../refusal';
import { reviewPresence } from './review';
import { isPhoneOf, setInside } from '../../foundation/geofence';

async function dropPhone(change: HomeChange, userId: string): Promise<void> {
  await change.tx.delete(geofencePhones).where(isPhoneOf(change.home.id, userId));
  await setInside(change, null, eq(memberships.userId, userId));
  // Has each of the member's phones ask again what it should watch.
  change.signal({ kind: 'access', userId });
}

async function noteChoice(
  change: HomeChange,
  userId: string,
  declinedGeofence: boolean,
): Promise<void> {
  await change.tx
    .update(memberships)
    .set({ declinedGeofence })
    .where(isMembership(change.home.id, userId));
}

export async function optIn(change: HomeChange, userId: string, sessionId: string): Promise<void> {
  if (!change.home.geofenceEnabled) {
    throw conflict('geofence_off', 'Geofencing is off for this home. Its owner can turn it on.');
  }
  await dropPhone(change, userId);
  await noteChoice(change, userId, false);
  await change.tx.insert(geofencePhones).values({ homeId: change.home.id, userId, sessionId });
}

export async function optOut(change: HomeChange, userId: string): Promise<void> {
  await dropPhone(change, userId);
  await reviewPresence(change);
}

/** Opts out by the member's own choice, so they are not asked again. */
export async function decline(change: HomeChange, userId: string): Promise<void> {
  await noteChoice(change, userId, true);
  await optOut(change, userId);
}

/** For a phone that is signing out, and so will never report again. */
export async function optOutEverywhere(context: Context, sessionId: string): Promise<void> {
  const phones = await context.db
    .select()
    .from(geofencePhones)
    .where(eq(geofencePhones.sessionId, sessionId));
  for (const { homeId, userId } of phones) {
    await changeHome(context, homeId, (change) => optOut(change, userId));
  }
}
