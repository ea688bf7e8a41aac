import { isDeepStrictEqual } from 'node:util';
import {
  type DeviceStatus,
  type FoundDevice,
  type NetworkMessage,
  unitOf,
  type WiredChannel,
  wiredDeviceId,
} from '@roomtide/core/contract';
import { isInUse } from '@roomtide/core/layout';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Queries, transaction } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHomeOfStation } from '../../foundation/run-change';
import { devices, networks } from '../../models/devices';
import { stations } from '../../models/stations';
import { dropEmptyChannels } from './channels';
import { askOfNetwork } from './network-requests';
import { areDevices, type KnownDevice, loadNetwork, loadPlacedDevices } from './store';
import { adoptWiredDevices, adoptWiring } from './wiring';

const updateStatuses = prepared((queries) =>
  queries
    .update(networks)
    .set({ statuses: sql`${sql.placeholder('statuses')}` })
    .where(eq(networks.serial, sql.placeholder('serial')))
    .prepare('update_device_statuses'),
);

export async function storeStatuses(
  queries: Queries,
  serial: string,
  statuses: DeviceStatus[],
): Promise<void> {
  await updateStatuses(queries).execute({ serial, statuses: JSON.stringify(statuses) });
}

/** A settings file can name what has no address: a group, or a device that is not paired yet. */
export function isKnownByName({ id, wired }: FoundDevice): boolean {
  return wired !== null && id === wiredDeviceId(wired.channel);
}

function listingOf({ found: known }: KnownDevice, found: FoundDevice[]): FoundDevice | undefined {
  return found.find(({ id, kind, name, wired }) =>
    isKnownByName(known)
      ? kind !== 'unusable' && wired?.channel === known.wired?.channel && name === known.name
      : kind !== 'unusable' && id === known.id,
  );
}

async function followListing(
  change: HomeChange,
  placed: KnownDevice[],
  found: FoundDevice[],
): Promise<void> {
  const { tx } = change;
  for (const device of placed) {
    const isDevice = areDevices(change, [device]);
    const listing = listingOf(device, found);
    if (!listing) {
      const isAnother = isKnownByName(device) && found.some(({ id }) => id === device.id);
      if (isAnother || !isInUse(device)) await tx.delete(devices).where(isDevice);
      else if (device.inNetwork) await tx.update(devices).set({ inNetwork: false }).where(isDevice);
    } else if (placed.some((other) => other !== device && other.id === listing.id)) {
      await tx.delete(devices).where(isDevice);
    } else if (!device.inNetwork || !isDeepStrictEqual(listing, device.found)) {
      await tx
        .update(devices)
        .set({ id: listing.id, found: listing, inNetwork: true })
        .where(isDevice);
    }
  }
  await dropEmptyChannels(change);
}

/** Brings a home in line with what its station has. `before` is the wiring that it last knew. */
export async function followStation(change: HomeChange, before: WiredChannel[]): Promise<void> {
  const { tx, home, station } = change;
  const found = (await loadNetwork(tx, station.serial))?.found ?? [];
  const placed = await loadPlacedDevices(tx, home.id);
  const { removeDevices = [] } = home.networkRequests;
  const leaving = removeDevices.filter((gone) => found.some(({ id }) => id === gone));
  if (leaving.length < removeDevices.length) askOfNetwork(change, { removeDevices: leaving });

  if (placed.length > 0) return followListing(change, placed, found);
  if (station.protocol === 1) return adoptWiring(change, station.wiring, before);
  const staying = found.filter(({ id }) => !leaving.map(unitOf).includes(unitOf(id)));
  await adoptWiredDevices(change, staying, before);
}

export async function takeNetwork(
  context: Context,
  serial: string,
  network: NetworkMessage,
): Promise<void> {
  const found = [...new Map(network.devices.map((device) => [device.id, device])).values()];
  const set = { found, pairingUntil: network.pairingUntil };
  await transaction(context.db, async (tx) => {
    // Either a claim under way sees this list, or its home is there for the change below.
    await tx
      .select({ serial: stations.serial })
      .from(stations)
      .where(eq(stations.serial, serial))
      .for('update');
    await tx
      .insert(networks)
      .values({ serial, statuses: [], ...set })
      .onConflictDoUpdate({ target: networks.serial, set });
  });
  await changeHomeOfStation(context, serial, async (change) => {
    await followStation(change, change.station.wiring);
    // New devices have no rows in the home yet.
    change.signal({ kind: 'topic', homeId: change.home.id, topic: 'installer' });
  });
}
