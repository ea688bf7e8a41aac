import type { Room, RoomSample, RunningEpisode } from '@roomtide/core/contract';
import { toIso } from '@roomtide/core/time';
import { observeWindow, runningEpisode, settleWindow, type Episode } from '@roomtide/core/window';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import type { RoomRow } from '../../models/rooms';
import { notify } from '../notifications/notify';
import { windowNotice } from './notices';
import { applyWindowState, updateWatch, watchOf } from './stored-watch';

type LiveSample = RoomSample & { at: number; outdoor: number | null };

/** Sees each live sample of a room, in order. */
export async function watchRoom(
  change: HomeChange,
  room: RoomRow,
  sample: LiveSample,
): Promise<void> {
  const { window, autoPause } = watchOf(room);
  const { systemMode } = change.home;
  const { state, episodes, alert } = observeWindow(window, sample, {
    systemMode,
    autoPause,
    sensitivity: room.windowSensitivity,
    outdoor: sample.outdoor,
  });
  updateWatch(change, room, { contactOpen: sample.contactOpen === true });
  await applyWindowState(change, room, state, episodes);
  if (alert && state.episode) {
    const notice = windowNotice(alert, roomName(room), state.episode, systemMode);
    await notify(change, { ...notice, roomId: room.id });
  }
}

function endsBy(episode: Episode, contactOpen: boolean): RunningEpisode['endsBy'] {
  if (contactOpen && episode.cause === 'contact') return 'contact';
  if (episode.timed) return 'time';
  return episode.direction < 0 ? 'warming' : 'cooling';
}

export function watchView(
  room: RoomRow,
  now: number,
): Pick<Room, 'windowOpen'> & Pick<Room['watch'], 'windowSuspected' | 'episode'> {
  const { window, contactOpen } = watchOf(room);
  const episode = runningEpisode(settleWindow(window, now)) ?? undefined;
  const seen = episode?.seen;
  return {
    windowOpen: (room.windowOpenUntil ?? 0) > now,
    windowSuspected: episode?.pausedAt === null,
    episode: episode && {
      startAt: toIso(episode.startAt),
      cause: episode.cause,
      seen: seen
        ? {
            at: toIso(seen.at),
            change: seen.change / 100,
            minutes: seen.minutes,
            humidity: seen.humidity,
          }
        : null,
      until: toIso(episode.until),
      endsBy: endsBy(episode, contactOpen),
    },
  };
}
