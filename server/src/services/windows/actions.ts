import type { WindowSettings } from '@roomtide/core/contract';
import type { WindowState } from '@roomtide/core/window';
import type { HomeChange } from '../../foundation/home-change';
import type { RoomRow } from '../../models/rooms';
import { conflict } from '../../refusal';
import { stepWindow, updateWatch, watchOf } from './stored-watch';
import { watchView } from './watch';

export function actOnWindow(
  change: HomeChange,
  roomId: string,
  action: (window: WindowState, now: number) => WindowState,
): Promise<void> {
  const room = change.room(roomId);
  // A pause of minutes would be over before a station that is away heard of it.
  if (!change.home.stationOnline) throw conflict('station_offline', 'The base station is offline');
  if (watchView(room, change.now).episode?.endsBy === 'contact') {
    throw conflict('contact_open', 'The room stays paused until its window is closed');
  }
  return stepWindow(change, room, action);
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
