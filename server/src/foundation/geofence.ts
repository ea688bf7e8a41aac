import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/connection';
import type { HomeChange } from './home-change';
import {
  type GeofencePhoneRow,
  geofencePhones,
  type GeofenceRow,
  geofences,
} from '../models/geofence';
import { memberships } from '../models/homes';

const UNTOUCHED: Omit<GeofenceRow, 'homeId'> = {
  awayOnLastExit: true,
  homeOnFirstEntry: true,
  pausedUntil: null,
  leftEmpty: false,
  settledAt: null,
  earlyArrivalModeId: null,
};

export async function loadGeofence(queries: Queries, homeId: string): Promise<GeofenceRow> {
  const [stored] = await queries.select().from(geofences).where(eq(geofences.homeId, homeId));
  return stored ?? { homeId, ...UNTOUCHED };
}

export async function saveGeofence(change: HomeChange, patch: Partial<GeofenceRow>): Promise<void> {
  await change.tx
    .insert(geofences)
    .values({ homeId: change.home.id, ...UNTOUCHED, ...patch })
    .onConflictDoUpdate({ target: geofences.homeId, set: patch });
}

export function isPhoneOf(homeId: string, userId: string): SQL | undefined {
  return and(eq(geofencePhones.homeId, homeId), eq(geofencePhones.userId, userId));
}

export function loadPhones(
  queries: Queries,
  homeId: string,
): Promise<(GeofencePhoneRow & { inside: boolean | null })[]> {
  return queries
    .select({ ...getTableColumns(geofencePhones), inside: memberships.insideGeofence })
    .from(geofencePhones)
    .innerJoin(memberships, eq(memberships.userId, geofencePhones.userId))
    .where(and(eq(geofencePhones.homeId, homeId), eq(memberships.homeId, homeId)));
}

/** Sets it for the members that `whose` picks, or for all of them. */
export async function setInside(
  change: HomeChange,
  inside: boolean | null,
  whose?: SQL,
): Promise<void> {
  await change.tx
    .update(memberships)
    .set({ insideGeofence: inside, updatedAt: change.now })
    .where(and(eq(memberships.homeId, change.home.id), whose));
}
