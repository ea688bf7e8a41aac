import { z } from 'zod';
import { AT_REST, regulationSchema } from '../regulation';
import { trustSchema, UNTRIED } from '../thermometer';
import { INITIAL_WINDOW_STATE, windowStateSchema } from '../window';
import { COLD, firingSchema } from './boiler';

const roomMemorySchema = z.object({
  regulation: regulationSchema.catch(AT_REST),
  /** Its cooling is paused until the air is drier. */
  humid: z.boolean().catch(false),
  sensorLost: z.boolean().catch(false),
  window: windowStateSchema.catch(INITIAL_WINDOW_STATE),
});
export type RoomMemory = z.infer<typeof roomMemorySchema>;

/** All that a house keeps through a restart, as plain JSON. A part that does not parse starts afresh. */
export const houseMemorySchema = z.object({
  rooms: z.record(z.string(), roomMemorySchema).catch(() => ({})),
  /** By thermometer. */
  trusts: z.record(z.string(), trustSchema.catch(UNTRIED)).catch(() => ({})),
  /** By valve. */
  lastOpen: z.record(z.string(), z.number()).catch(() => ({})),
  firing: firingSchema.catch(COLD),
});
export type HouseMemory = z.infer<typeof houseMemorySchema>;

export function roomMemoryIn(memory: HouseMemory, roomId: string): RoomMemory {
  return (memory.rooms[roomId] ??= roomMemorySchema.parse({}));
}

/** Forgets the rooms and devices that are not among `ids`. */
export function forgetAllBut(memory: HouseMemory, ids: string[]): void {
  for (const byId of [memory.rooms, memory.trusts, memory.lastOpen]) {
    for (const id of Object.keys(byId)) if (!ids.includes(id)) delete byId[id];
  }
}
