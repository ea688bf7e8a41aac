import type { FoundDevice } from '@roomtide/core/contract';
import { deviceName } from '@roomtide/core/layout';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { type DeviceRow, devices, type NetworkRow, networks } from '../../models/devices';
import { channels } from '../../models/rooms';
import { notFound } from '../../refusal';

/** A device with the name that people see, and the room that its channel is in. */
export interface KnownDevice extends DeviceRow, FoundDevice {
  channel: number | null;
  roomId: string | null;
}

const devicesOfHome = prepared((queries) =>
  queries
    .select({ row: devices, channel: channels.number, roomId: channels.roomId })
    .from(devices)
    .leftJoin(channels, eq(channels.id, devices.channelId))
    .where(eq(devices.homeId, sql.placeholder('homeId')))
    .orderBy(devices.id)
    .prepare('devices_of_home'),
);

function described(row: DeviceRow): DeviceRow & FoundDevice {
  return { ...row.found, ...row, name: row.label ?? deviceName(row.found) };
}

/** The row of a device about which nothing has been decided. */
export function blankRow(homeId: string, found: FoundDevice): DeviceRow {
  const undecided = { label: null, channelId: null, role: null, offset: 0, dialOnly: null };
  const normallyOpen = found.wired?.normallyOpen ?? false;
  return { homeId, id: found.id, found, inNetwork: true, ...undecided, normallyOpen };
}

export async function loadNetwork(
  queries: Queries,
  serial: string,
): Promise<NetworkRow | undefined> {
  return (await queries.select().from(networks).where(eq(networks.serial, serial)))[0];
}

/** The devices that have been sorted, also those set aside or gone from the network. */
export async function loadPlacedDevices(queries: Queries, homeId: string): Promise<KnownDevice[]> {
  const rows = await devicesOfHome(queries).execute({ homeId });
  return rows.map(({ row, ...place }) => ({ ...described(row), ...place }));
}

export function withNewDevices(
  homeId: string,
  placed: KnownDevice[],
  found: FoundDevice[] = [],
): KnownDevice[] {
  const known = new Set(placed.map(({ id }) => id));
  const added = found
    .filter(({ id }) => !known.has(id))
    .map((device) => ({ ...described(blankRow(homeId, device)), channel: null, roomId: null }));
  return [...placed, ...added];
}

export async function loadAllDevices({ tx, home }: HomeChange): Promise<KnownDevice[]> {
  const network = await loadNetwork(tx, home.stationSerial);
  return withNewDevices(home.id, await loadPlacedDevices(tx, home.id), network?.found);
}

export function deviceIn(all: KnownDevice[], deviceId: string): KnownDevice {
  const device = all.find(({ id }) => id === deviceId);
  if (!device) throw notFound('The base station no longer has this device');
  return device;
}

export function areDevices({ home }: HomeChange, chosen: { id: string }[]): SQL | undefined {
  const ids = chosen.map(({ id }) => id);
  return and(eq(devices.homeId, home.id), inArray(devices.id, ids));
}

export async function updateDevices(
  { tx, home }: HomeChange,
  chosen: KnownDevice[],
  set: Partial<DeviceRow>,
): Promise<void> {
  await tx
    .insert(devices)
    .values(chosen.map(({ found }) => ({ ...blankRow(home.id, found), ...set })))
    .onConflictDoUpdate({ target: [devices.homeId, devices.id], set });
}
