import type { Channel, ChannelStatus, HomeDevice, Installation } from '@roomtide/core/contract';
import { channelTypeOf, isNew } from '@roomtide/core/layout';
import { toIso } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import { only } from '../../database/connection';
import type { HomeCaller } from '../../foundation/caller';
import type { Context } from '../../foundation/context';
import { requireSnapshot } from '../../foundation/snapshot';
import type { ChannelRow } from '../../models/rooms';
import { stations } from '../../models/stations';
import { loadChannels } from '../devices/channels';
import { equippedRoom, loadEquipment } from '../devices/equipment-view';
import { homeFaults } from '../../foundation/fault-view';
import { settingsOf } from './room-settings';
import { requireInstallerMode } from './session';

const SILENT = { online: false, batteryLow: false, signalPct: 0, lastSeen: null };

/** A station of protocol 1 reports on channels, and names no devices. */
function reportedChannel(channel: ChannelRow, reported: ChannelStatus[]): Channel {
  const status = reported.find(({ number }) => number === channel.number) ?? SILENT;
  return { ...channel, ...status, lastSeen: toIso(status.lastSeen) };
}

function channelWith(channel: ChannelRow, devices: HomeDevice[]): Channel {
  const statuses = devices.map(({ status }) => status ?? SILENT);
  const signals = statuses.flatMap(({ signalPct }) => signalPct ?? []);
  return {
    ...channel,
    type: channelTypeOf(devices),
    online: statuses.every(({ online }) => online),
    batteryLow: statuses.some(({ batteryLow }) => batteryLow),
    signalPct: signals.length > 0 ? Math.min(...signals) : 0,
    lastSeen: statuses.flatMap(({ lastSeen }) => lastSeen ?? []).sort()[0] ?? null,
  };
}

/** A dial shows the target, and a front door or a light shows whether anyone is in. */
function withoutHabits(device: HomeDevice): HomeDevice {
  const hidden = device.role === 'unused' ? { contactOpen: null, active: null } : {};
  const status = device.status && { ...device.status, setpoint: null, ...hidden };
  return isNew(device) ? device : { ...device, status };
}

export async function loadInstallation(
  context: Context,
  caller: HomeCaller,
): Promise<Installation> {
  const { db, clock } = context;
  const [grant, snapshot, channels] = await Promise.all([
    requireInstallerMode(db, caller, clock.now()),
    requireSnapshot(db, caller.homeId),
    loadChannels(db, caller.homeId),
  ]);
  const { home, rooms } = snapshot;
  const [equipment, { channelStatus }] = await Promise.all([
    loadEquipment(context, snapshot),
    db.select().from(stations).where(eq(stations.serial, home.stationSerial)).then(only),
  ]);
  return {
    ...equipment,
    devices: caller.role ? equipment.devices : equipment.devices.map(withoutHabits),
    homeName: home.name,
    stationSerial: home.stationSerial,
    systemMode: home.systemMode,
    grant: grant && { id: grant.id, expiresAt: toIso(grant.expiresAt) },
    isOwner: caller.role === 'owner',
    faults: homeFaults(snapshot),
    rooms: rooms.map((room) => ({
      ...equippedRoom(room),
      ...settingsOf(room, home.systemMode),
      activeState: room.live?.state ?? 'idle',
    })),
    channels: channels.map((channel) => {
      const onIt = equipment.devices.filter((device) => device.channel === channel.number);
      return onIt.length > 0 ? channelWith(channel, onIt) : reportedChannel(channel, channelStatus);
    }),
  };
}
