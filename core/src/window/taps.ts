import type { SystemMode, WindowTap } from '../contract';
import { MINUTE } from '../time';
import { newEpisode } from './episode';
import { overrule } from './overruled';
import { seasonDirection } from './sample';
import { endEpisode, latestTemp, runningEpisode, type WindowState } from './state';

const MAX_CAUTION = 4;

function paused(
  state: WindowState,
  at: number,
  minutes: number,
  systemMode: SystemMode,
): WindowState {
  const episode =
    runningEpisode(state) ??
    newEpisode(at, 'airing', seasonDirection(systemMode), latestTemp(state));
  const until = at + minutes * MINUTE;
  return {
    ...state,
    episode: { ...episode, pausedAt: episode.pausedAt ?? at, timed: true, until },
    // The window may be forgotten a second time.
    unclosed: state.unclosed && { ...state.unclosed, suspected: false, told: false },
    overruled: null,
    toldOpenAt: at,
  };
}

function resumed(state: WindowState, at: number, ending: 'resumed' | 'dismissed'): WindowState {
  const episode = runningEpisode(state);
  if (!episode) return { ...state, unclosed: null };
  return {
    ...endEpisode(state, at, ending),
    overruled: overrule(episode, latestTemp(state), at),
    caution: Math.min(MAX_CAUTION, state.caution + Number(ending === 'dismissed')),
  };
}

/** The server applies a tap as it is made, and the station when its plan tells of it. */
export function applyTap(state: WindowState, tap: WindowTap, systemMode: SystemMode): WindowState {
  const tapped = { ...state, tap };
  // After an outage, the station's pause may be a later one than the tap was meant for.
  if ((state.episode?.startAt ?? 0) > tap.at) return tapped;
  return 'minutes' in tap
    ? paused(tapped, tap.at, tap.minutes, systemMode)
    : resumed(tapped, tap.at, tap.ending);
}
