import type { SystemMode, ThermalModel, ThermalState } from '@roomtide/core/contract';
import {
  FIT_HISTORY,
  fitThermalModel,
  stateAfter,
  THERMAL_STEP,
  type ThermalReading,
} from '@roomtide/core/thermal';
import { DAY, toIso } from '@roomtide/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { runNamed, type Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { thermalModels } from '../../models/weather';

// Plain SQL: mapping a fortnight's rows and dates through the ORM costs more than fitting them.
const READINGS_OF_ROOM = `
  select date_part('epoch', at) * 1000 as at, temp, outdoor, reason,
    active_seconds as "activeSeconds", system_mode as "systemMode"
  from readings
  where room_id = $1 and at between $2 and $3 and temp is not null
  order by readings.at`;

async function finishedReadings(
  { tx, now }: HomeChange,
  roomId: string,
  from: number,
): Promise<ThermalReading[]> {
  const values = [roomId, toIso(from), toIso(now - THERMAL_STEP)];
  const statement = { name: 'thermal_readings', text: READINGS_OF_ROOM, values };
  return (await runNamed<ThermalReading>(tx, statement)).rows;
}

/** Fits every room for the current season. A poor fit leaves the last good one in place. */
export async function fitRoomModels(change: HomeChange): Promise<void> {
  const { systemMode } = change.home;
  for (const { id: roomId } of change.rooms) {
    const readings = await finishedReadings(change, roomId, change.now - FIT_HISTORY);
    const model = fitThermalModel(readings, systemMode);
    if (!model?.good) continue;
    await change.tx
      .insert(thermalModels)
      .values({ roomId, systemMode, model })
      .onConflictDoUpdate({
        target: [thermalModels.roomId, thermalModels.systemMode],
        set: { model },
      });
  }
}

/** By room id. A room that is still learning has none. */
export async function loadRoomModels(
  queries: Queries,
  rooms: { id: string }[],
  systemMode: SystemMode,
): Promise<Map<string, ThermalModel>> {
  if (rooms.length === 0) return new Map();
  const roomIds = rooms.map(({ id }) => id);
  const rows = await queries
    .select()
    .from(thermalModels)
    .where(and(inArray(thermalModels.roomId, roomIds), eq(thermalModels.systemMode, systemMode)));
  return new Map(rows.map(({ roomId, model }) => [roomId, model]));
}

/** Where the room stands now, walls and floor included. */
export async function currentState(
  change: HomeChange,
  roomId: string,
  model: ThermalModel,
): Promise<ThermalState> {
  const from = Math.max(model.state.at, change.now - 2 * DAY);
  return stateAfter(model, await finishedReadings(change, roomId, from));
}
