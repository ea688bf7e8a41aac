import type { SystemMode } from '@roomtide/core/contract';
import type { RoomModel } from '@roomtide/core/room-model';
import { learnFromReadings, unseenReadings, type Lesson } from '@roomtide/core/thermal';
import { HOUR, toIso } from '@roomtide/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { runNamed, type Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { inSlices } from '../../foundation/in-slices';
import type { RoomRow } from '../../models/rooms';
import { roomModels } from '../../models/weather';

/** Catching up on a few hours costs less than writing a model each time. */
const STORE_EVERY = 3 * HOUR;

// Plain SQL: mapping a fortnight's rows and dates through the ORM costs more than learning from them.
const READINGS_OF_ROOM = `
  select date_part('epoch', at) * 1000 as at, temp, outdoor, sun, reason,
    active_seconds as "activeSeconds", open_seconds as "openSeconds", system_mode as "systemMode"
  from readings
  where room_id = $1 and at between $2 and $3
  order by readings.at`;

/** By room id, as last stored. */
export async function loadRoomModels(
  queries: Queries,
  rooms: { id: string }[],
  systemMode: SystemMode,
): Promise<Map<string, RoomModel>> {
  if (rooms.length === 0) return new Map();
  const roomIds = rooms.map(({ id }) => id);
  const rows = await queries
    .select()
    .from(roomModels)
    .where(and(inArray(roomModels.roomId, roomIds), eq(roomModels.systemMode, systemMode)));
  return new Map(rows.map(({ roomId, model }) => [roomId, model]));
}

/** The rooms' models after their newest readings, by room id. A room that never had one is left out. */
export async function catchUpOnRooms(
  { tx, home, now }: HomeChange,
  rooms: RoomRow[],
): Promise<Map<string, RoomModel>> {
  const { systemMode } = home;
  const models = await loadRoomModels(tx, rooms, systemMode);
  for (const { id: roomId, emitter } of rooms) {
    const stored = models.get(roomId) ?? null;
    const values = [roomId, ...unseenReadings(stored, now).map((at) => toIso(at))];
    const { rows } = await runNamed<Lesson>(tx, {
      name: 'unseen_readings',
      text: READINGS_OF_ROOM,
      values,
    });
    const model = await inSlices(learnFromReadings(stored, rows, { systemMode, emitter }));
    if (!model) continue;
    models.set(roomId, model);
    if (stored && model.course.at - stored.course.at < STORE_EVERY) continue;
    await tx
      .insert(roomModels)
      .values({ roomId, systemMode, model })
      .onConflictDoUpdate({ target: [roomModels.roomId, roomModels.systemMode], set: { model } });
  }
  return models;
}
