import type { Episode, Notification, SystemMode } from '@roomtide/core/contract';
import {
  leftOpen,
  windowOpenUntil,
  type WindowAlert,
  type WindowState,
} from '@roomtide/core/window';
import { formatTemp, leftOpenWords, pauseLimit, type PausedRoom } from '@roomtide/core/words';
import { roomName } from '../../foundation/room-name';
import type { RoomRow } from '../../models/rooms';

type WindowNotice = Pick<Notification, 'type' | 'title' | 'body'>;

const TITLES: Record<WindowAlert, string> = {
  open: 'Window open',
  stillOpen: 'Window still open',
  suspected: 'Window may be open',
  leftOpen: 'The window may still be open',
};

function whatWasSeen(episode: Episode | null): string {
  if (!episode?.seen || episode.cause === 'contact') return 'The window’s sensor noticed it.';
  const { change, minutes } = episode.seen;
  return `The room ${change < 0 ? 'fell' : 'rose'} ${formatTemp(Math.abs(change) / 100)} in ${minutes} min.`;
}

function body(state: WindowState, room: PausedRoom): string {
  const doubt = leftOpen(state);
  if (doubt) return leftOpenWords(doubt.change, room.systemMode);
  const system = room.systemMode === 'heating' ? 'Heating' : 'Cooling';
  const paused = windowOpenUntil(state) !== null;
  const effect = pauseLimit(room, paused) ?? `${system} was ${paused ? 'paused' : 'left on'}.`;
  return `${whatWasSeen(state.episode)} ${effect}`;
}

export function windowNotice(
  alert: WindowAlert,
  state: WindowState,
  room: RoomRow,
  systemMode: SystemMode,
): WindowNotice {
  return {
    type: 'windowOpen',
    title: `${TITLES[alert]} in ${roomName(room)}`,
    body: body(state, { ...room, ...room.limits[systemMode], systemMode }),
  };
}
