import type { Home, StationStatus } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/connection';
import { type HomeRow, homes, memberships } from '../models/homes';
import { stations } from '../models/stations';
import { voiceLinks } from '../models/voice';
import { homeGone } from '../refusal';

/** Whether a plan that is sent now would arrive. */
export function isStationReachable({ stationOnline, stationConnected }: HomeRow): boolean {
  return stationOnline && stationConnected;
}

export function stationStatus(home: HomeRow, lastSeen: number | null): StationStatus {
  const { stationOnline, waitingForStation, stationOutdated } = home;
  const stationConnected = isStationReachable(home);
  return {
    stationOnline,
    stationConnected,
    waitingForStation,
    stationOutdated,
    stationLastSeen: toIso(lastSeen),
    boiler: home.boiler && (stationConnected ? home.boiler : 'unknown'),
    outdoorTemp: stationOnline ? home.outdoorTemp : null,
  };
}

export async function listHomes(queries: Queries, userId: string): Promise<Home[]> {
  const rows = await queries
    .select({
      home: homes,
      role: memberships.role,
      lastSeen: stations.lastSeen,
      voiceLinkCount: queries.$count(voiceLinks, eq(voiceLinks.homeId, homes.id)),
    })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .innerJoin(stations, eq(stations.serial, homes.stationSerial))
    .where(eq(memberships.userId, userId))
    .orderBy(homes.createdAt, homes.name);
  return rows.map(({ home, role, lastSeen, voiceLinkCount }) => ({
    id: home.id,
    name: home.name,
    stationSerial: home.stationSerial,
    lat: home.lat,
    lon: home.lon,
    timezone: home.timezone,
    systemMode: home.systemMode,
    predictionEnabled: home.predictionEnabled,
    geofenceEnabled: home.geofenceEnabled,
    geofenceRadiusM: home.geofenceRadiusM,
    voiceLinked: voiceLinkCount > 0,
    role,
    ...stationStatus(home, lastSeen),
  }));
}

export async function loadHomeView(
  queries: Queries,
  userId: string,
  homeId: string,
): Promise<Home> {
  const home = (await listHomes(queries, userId)).find(({ id }) => id === homeId);
  if (!home) throw homeGone();
  return home;
}
