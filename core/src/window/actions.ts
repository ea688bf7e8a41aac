import type { SystemMode } from '../contract';
import { MINUTE } from '../time';
import { newEpisode } from './episode';
import { seasonDirection } from './sample';
import { endEpisode, latestTemp, runningEpisode, type WindowState } from './state';

const MAX_CAUTION = 4;

/** "Keep paused", the one-tap pause of a suspected window and, with no episode, "Air the room". */
export function pauseRoom(
  state: WindowState,
  now: number,
  minutes: number,
  systemMode: SystemMode,
): WindowState {
  const episode =
    runningEpisode(state) ??
    newEpisode(now, 'airing', seasonDirection(systemMode), latestTemp(state));
  return {
    ...state,
    episode: {
      ...episode,
      pausedAt: episode.pausedAt ?? now,
      timed: true,
      until: now + minutes * MINUTE,
    },
    // Whoever pauses a room knows about its window.
    toldOpenAt: now,
  };
}

export function resumeRoom(state: WindowState, now: number): WindowState {
  return endEpisode(state, now, 'resumed');
}

/** "Not a window": resumes at once, and the second detector asks for more from now on. */
export function dismissWindow(state: WindowState, now: number): WindowState {
  if (!runningEpisode(state)) return state;
  return {
    ...endEpisode(state, now, 'dismissed'),
    caution: Math.min(MAX_CAUTION, state.caution + 1),
  };
}
