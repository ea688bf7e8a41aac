import { LIMITS } from '@roomtide/core/contract';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { channels } from '../../models/rooms';
import { addRoom } from '../rooms/add-room';

async function firstRoomId(change: HomeChange, wiredRoom: number | null): Promise<string | null> {
  if (wiredRoom === null) return null;
  const existing = change.rooms.find((room) => room.wiredRoom === wiredRoom);
  if (existing || change.rooms.length >= LIMITS.roomsPerHome) return existing?.id ?? null;
  return (await addRoom(change, { wiredRoom })).id;
}

/** Brings channels and rooms in line with the station's. A known channel keeps its room. */
export async function adoptWiring(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  const wiring = change.station.wiring.toSorted((a, b) => (a.room ?? 0) - (b.room ?? 0));
  const ofHome = eq(channels.homeId, home.id);
  await tx.delete(channels).where(
    and(
      ofHome,
      notInArray(
        channels.number,
        wiring.map(({ number }) => number),
      ),
    ),
  );
  const known = await tx.select({ number: channels.number }).from(channels).where(ofHome);
  const rows: (typeof channels.$inferInsert)[] = [];
  for (const { number, type, room } of wiring) {
    const isKnown = known.some((channel) => channel.number === number);
    rows.push({
      homeId: home.id,
      number,
      type,
      roomId: isKnown ? null : await firstRoomId(change, room),
    });
  }
  if (rows.length > 0) {
    await tx
      .insert(channels)
      .values(rows)
      .onConflictDoUpdate({
        target: [channels.homeId, channels.number],
        set: { type: sql`excluded.type` },
      });
  }
  change.renewPlan();
}
