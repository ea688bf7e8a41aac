import type { Channel, Installation, InstalledRoom, SystemMode } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import { stationStatus } from '../../foundation/home-view';
import { roomName } from '../../foundation/room-name';
import { loadRooms } from '../../foundation/snapshot';
import { homes } from '../../models/homes';
import { channels, type RoomRow } from '../../models/rooms';
import { type StationRow, stations } from '../../models/stations';
import { homeGone } from '../../refusal';
import { requireInstallerMode } from './session';

function installedRoom(room: RoomRow, season: SystemMode): InstalledRoom {
  const { live } = room;
  return {
    id: room.id,
    name: roomName(room),
    icon: room.icon,
    currentTemp: live && !live.sensorLost ? live.temp : null,
    activeState: live?.state ?? 'idle',
    allowHeating: room.allowHeating,
    allowCooling: room.allowCooling,
    ...room.limits[season],
    windowSensitivity: room.windowSensitivity,
  };
}

function channelView(channel: typeof channels.$inferSelect, station: StationRow): Channel {
  const status = station.channelStatus.find(({ number }) => number === channel.number);
  return {
    ...channel,
    online: status?.online ?? false,
    batteryLow: status?.batteryLow ?? false,
    signalPct: status?.signalPct ?? 0,
    lastSeen: toIso(status?.lastSeen ?? null),
  };
}

export async function loadInstallation(
  { db, clock }: Context,
  caller: HomeCaller,
): Promise<Installation> {
  const { homeId } = caller;
  const [grant, [found], rooms, wired] = await Promise.all([
    requireInstallerMode(db, caller, clock.now()),
    db
      .select({ home: homes, station: stations })
      .from(homes)
      .innerJoin(stations, eq(stations.serial, homes.stationSerial))
      .where(eq(homes.id, homeId)),
    loadRooms(db, homeId),
    db.select().from(channels).where(eq(channels.homeId, homeId)).orderBy(channels.number),
  ]);
  if (!found) throw homeGone();
  const { home, station } = found;
  return {
    homeId,
    homeName: home.name,
    stationSerial: home.stationSerial,
    systemMode: home.systemMode,
    ...stationStatus(home, station.lastSeen),
    grant: grant && { id: grant.id, expiresAt: toIso(grant.expiresAt) },
    isOwner: caller.role === 'owner',
    rooms: rooms.map((room) => installedRoom(room, home.systemMode)),
    channels: wired.map((channel) => channelView(channel, station)),
  };
}
