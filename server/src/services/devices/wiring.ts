import { type FoundDevice, LIMITS, type WiredChannel } from '@roomtide/core/contract';
import { channelTypeOf } from '@roomtide/core/layout';
import { and, eq, notInArray } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { devices } from '../../models/devices';
import { channels } from '../../models/rooms';
import { addRoom } from './add-room';
import { loadChannels } from './channels';
import { inferSettings } from './place';
import { blankRow } from './store';

async function firstRoomId(change: HomeChange, wiredRoom: number | null): Promise<string | null> {
  if (wiredRoom === null) return null;
  const existing = change.rooms.find((room) => room.wiredRoom === wiredRoom);
  if (existing || change.rooms.length >= LIMITS.roomsPerHome) return existing?.id ?? null;
  return (await addRoom(change, { wiredRoom })).id;
}

/**
 * Brings channels and rooms in line with a settings file's `channels`. A channel keeps its room,
 * unless the file describes it differently than `before`: then it is another device.
 */
export async function adoptWiring(
  change: HomeChange,
  wiring: WiredChannel[],
  before: WiredChannel[],
): Promise<void> {
  const { tx, home } = change;
  const unchanged = wiring
    .filter(({ number, type, room }) =>
      before.every((old) => old.number !== number || (old.type === type && old.room === room)),
    )
    .map(({ number }) => number);
  await tx
    .delete(channels)
    .where(and(eq(channels.homeId, home.id), notInArray(channels.number, unchanged)));

  const kept = await loadChannels(tx, home.id);
  for (const { number, type, room } of wiring.toSorted((a, b) => (a.room ?? 0) - (b.room ?? 0))) {
    if (kept.some((channel) => channel.number === number)) continue;
    const roomId = await firstRoomId(change, room);
    await tx.insert(channels).values({ homeId: home.id, number, type, roomId });
  }
}

/** Puts the devices that a settings file names on its channels. From then on they go by address. */
export async function adoptWiredDevices(
  change: HomeChange,
  found: FoundDevice[],
  before: WiredChannel[],
): Promise<void> {
  const { tx, home } = change;
  const wiring = new Map<number, WiredChannel>();
  for (const device of found) {
    if (!device.wired) continue;
    const { channel: number, room } = device.wired;
    // The kind that was found need not be the kind that was typed.
    const type = before.find((old) => old.number === number)?.type ?? channelTypeOf([device]);
    wiring.set(number, { number, type, room });
  }
  if (wiring.size === 0) return;
  await adoptWiring(change, [...wiring.values()], before);
  const rows = (await loadChannels(tx, home.id)).flatMap(({ id, number }) =>
    found
      .filter(({ wired }) => wired?.channel === number)
      .map((device) => ({ ...blankRow(home.id, device), channelId: id })),
  );
  await tx.insert(devices).values(rows);
  await inferSettings(change);
}
