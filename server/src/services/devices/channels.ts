import { type ChannelType, LIMITS } from '@roomtide/core/contract';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { only, prepared, type Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { devices } from '../../models/devices';
import { type ChannelRow, channels } from '../../models/rooms';

const NUMBERS = Array.from({ length: LIMITS.channelsPerHome }, (_, index) => index + 1);

const channelsOfHome = prepared((queries) =>
  queries
    .select()
    .from(channels)
    .where(eq(channels.homeId, sql.placeholder('homeId')))
    .orderBy(channels.number)
    .prepare('channels_of_home'),
);

export function loadChannels(queries: Queries, homeId: string): Promise<ChannelRow[]> {
  return channelsOfHome(queries).execute({ homeId });
}

/** A number is tied to a room only while devices are on it, so the next device inherits nothing. */
export async function dropEmptyChannels({ tx, home }: HomeChange): Promise<void> {
  const onIt = tx.select().from(devices).where(eq(devices.channelId, channels.id));
  await tx.delete(channels).where(and(eq(channels.homeId, home.id), notExists(onIt)));
}

/** There are as many numbers as rooms. So while a room lacks one, a channel is idle or a room has two. */
async function vacateNumber({ tx }: HomeChange, taken: ChannelRow[]): Promise<number> {
  const firstOf = ({ roomId }: ChannelRow): ChannelRow | undefined =>
    taken.find((other) => roomId !== null && other.roomId === roomId);
  const spare = only(taken.filter((channel) => firstOf(channel) !== channel).slice(-1));
  const keeper = firstOf(spare);
  await tx
    .update(devices)
    .set(keeper ? { channelId: keeper.id } : { role: 'unused' })
    .where(eq(devices.channelId, spare.id));
  await tx.delete(channels).where(eq(channels.id, spare.id));
  return spare.number;
}

/** The room's first channel, which is opened if it has none. */
export async function channelOf(
  change: HomeChange,
  roomId: string,
  type: ChannelType,
): Promise<ChannelRow> {
  const { tx, home } = change;
  const taken = await loadChannels(tx, home.id);
  const own = taken.find((channel) => channel.roomId === roomId);
  if (own) return own;
  const number =
    NUMBERS.find((free) => taken.every((channel) => channel.number !== free)) ??
    (await vacateNumber(change, taken));
  return only(
    await tx.insert(channels).values({ homeId: home.id, number, type, roomId }).returning(),
  );
}
