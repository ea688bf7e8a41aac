import type { WindowSettings } from '@roomtide/core/contract';
import { applyTap, runningEpisode } from '@roomtide/core/window';
import type { HomeChange } from '../../foundation/home-change';
import type { RoomRow } from '../../models/rooms';
import { conflict } from '../../refusal';
import { stepWindow, updateWatch, watchOf } from './stored-watch';

export function tapWindow(
  change: HomeChange,
  roomId: string,
  tap: { minutes: number } | { ending: 'resumed' | 'dismissed' },
): Promise<void> {
  const room = change.room(roomId);
  // A pause of minutes would be over before a station that is away heard of it.
  if (!change.home.stationOnline) throw conflict('station_offline', 'The base station is offline');
  const { window, contactOpen } = watchOf(room);
  if (contactOpen && runningEpisode(window)?.cause === 'contact') {
    throw conflict('contact_open', 'The room stays paused until its window is closed');
  }
  // The station's clock may be a little ahead.
  const at = Math.max(change.now, window.episode?.pausedAt ?? window.episode?.startAt ?? 0);
  return stepWindow(change, room, (state) =>
    applyTap(state, { ...tap, at }, change.home.systemMode),
  );
}

export function windowSettings(room: RoomRow): WindowSettings {
  const { autoPause, window } = watchOf(room);
  return { autoPause, careful: window.caution > 0 };
}

export function setWindowSettings(
  change: HomeChange,
  roomId: string,
  { autoPause, careful }: Partial<WindowSettings>,
): WindowSettings {
  const room = change.room(roomId);
  const watch = watchOf(room);
  updateWatch(change, room, {
    autoPause: autoPause ?? watch.autoPause,
    window: careful === false ? { ...watch.window, caution: 0 } : watch.window,
  });
  return windowSettings(room);
}
