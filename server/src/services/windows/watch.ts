import type { Episode, RoomSample } from '@roomtide/core/contract';
import { observeWindow, recallPause } from '@roomtide/core/window';
import type { HomeChange } from '../../foundation/home-change';
import type { RoomRow } from '../../models/rooms';
import { notify } from '../notifications/notify';
import { windowNotice } from './notices';
import { applyWindowState, stepWindow, updateWatch, watchOf } from './stored-watch';

type LiveSample = RoomSample & { at: number; outdoor: number | null };

/** Sees each live sample of a room, in order. */
export async function watchRoom(
  change: HomeChange,
  room: RoomRow,
  sample: LiveSample,
): Promise<void> {
  const { window, autoPause } = watchOf(room);
  const { systemMode } = change.home;
  const { contactOpen, outdoor } = sample;
  const context = { systemMode, autoPause, sensitivity: room.windowSensitivity, outdoor };
  const { state, episodes, alert } = observeWindow(window, sample, context);
  updateWatch(change, room, {
    contactOpen: contactOpen === true,
    hasContact: contactOpen !== null,
  });
  await applyWindowState(change, room, state, episodes);
  if (alert)
    await notify(change, { ...windowNotice(alert, state, room, systemMode), roomId: room.id });
}

/** Puts a pause from a late report into the history. */
export function recordPause(change: HomeChange, room: RoomRow, pause: Episode): Promise<void> {
  const { state, episodes } = recallPause(watchOf(room).window, pause);
  return applyWindowState(change, room, state, episodes);
}

/** A station of protocol 1 does not say when a room's thermometer becomes another. */
export async function forgetRecentTemps(
  change: HomeChange,
  roomIds: (string | null)[],
): Promise<void> {
  for (const room of change.rooms.filter(({ id }) => roomIds.includes(id))) {
    await stepWindow(change, room, (window) =>
      window.thermometer === null ? { ...window, recent: [], drift: null } : window,
    );
  }
}
