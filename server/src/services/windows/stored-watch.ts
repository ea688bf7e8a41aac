import type { Episode } from '@roomtide/core/contract';
import { runningEpisode, windowOpenUntil, type WindowState } from '@roomtide/core/window';
import type { HomeChange } from '../../foundation/home-change';
import { storedWatchSchema, type RoomRow, type StoredWatch } from '../../models/rooms';
import { saveEpisode } from './episodes';

const UNWATCHED: StoredWatch = storedWatchSchema.parse({});

export function watchOf(room: RoomRow): StoredWatch {
  return room.watch ?? UNWATCHED;
}

export function updateWatch(change: HomeChange, room: RoomRow, patch: Partial<StoredWatch>): void {
  change.updateRoom(room, { watch: { ...watchOf(room), ...patch } });
}

/** Stores the new state, and brings the plan, the deadline and the history in line with it. */
export async function applyWindowState(
  change: HomeChange,
  room: RoomRow,
  window: WindowState,
  changed: Episode[],
): Promise<void> {
  updateWatch(change, room, { window });
  if (changed.length === 0) return;

  for (const episode of changed) await saveEpisode(change.tx, room.id, episode);

  const running = runningEpisode(window);
  if (running) change.wake('windows', running.until);
  change.updateRoom(room, { windowOpenUntil: windowOpenUntil(window) });
}

/** Applies a step that no sample caused: a tap, or a deadline. */
export function stepWindow(
  change: HomeChange,
  room: RoomRow,
  step: (window: WindowState, now: number) => WindowState,
): Promise<void> {
  const before = watchOf(room).window;
  const after = step(before, change.now);
  const changed = after.episode && after.episode !== before.episode ? [after.episode] : [];
  return applyWindowState(change, room, after, changed);
}
