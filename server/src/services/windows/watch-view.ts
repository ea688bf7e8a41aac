import type { Episode, RoomFacts, RoomWatch, RunningEpisode } from '@roomtide/core/contract';
import { unpausedTarget } from '@roomtide/core/schedule';
import { toIso } from '@roomtide/core/time';
import { leftOpen, runningEpisode, settleWindow } from '@roomtide/core/window';
import type { RoomRow } from '../../models/rooms';
import { watchOf } from './stored-watch';

function endsBy(episode: Episode, contactOpen: boolean): RunningEpisode['endsBy'] {
  if (contactOpen && episode.cause === 'contact') return 'contact';
  if (episode.timed) return 'time';
  return episode.direction < 0 ? 'warming' : 'cooling';
}

function runningView(episode: Episode, contactOpen: boolean): RunningEpisode {
  const { startAt, cause, seen, until } = episode;
  return {
    startAt: toIso(startAt),
    cause,
    seen: seen && {
      at: toIso(seen.at),
      change: seen.change / 100,
      minutes: seen.minutes,
      humidity: seen.humidity,
    },
    until: toIso(until),
    endsBy: endsBy(episode, contactOpen),
  };
}

export function watchView(
  room: RoomRow,
  facts: RoomFacts,
  now: number,
): { windowOpen: boolean } & Omit<RoomWatch, 'frost' | 'notWarming'> {
  const { window, contactOpen, hasContact } = watchOf(room);
  const episode = runningEpisode(settleWindow(window, now));
  const doubt = leftOpen(window);
  const windowOpen = (room.windowOpenUntil ?? 0) > now;
  return {
    windowOpen,
    windowSuspected: episode?.pausedAt === null || doubt !== null,
    episode: episode ? runningView(episode, contactOpen) : undefined,
    leftOpen: doubt ? { ...doubt, since: toIso(doubt.since) } : undefined,
    hasContact,
    unpausedTarget: windowOpen ? unpausedTarget(facts, now) : undefined,
  };
}
