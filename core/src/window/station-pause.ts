import type { Episode } from '../contract';
import { EPISODE_SPAN } from './episode';
import type { WindowState } from './state';

function isSameOpening(known: Episode, pause: Episode): boolean {
  return pause.startAt === known.startAt || pause.startAt < (known.endAt ?? known.until);
}

/** While reports are live, the server comes to the same episodes by itself. */
function isNews({ episode: known, tap }: WindowState, pause: Episode, isLive: boolean): boolean {
  const isRunning = pause.endAt === null;
  if (pause.timed || (isRunning && !isLive)) return false;
  // The report was on its way when someone answered this pause.
  if (pause.cause !== 'contact' && pause.startAt <= (tap?.at ?? -Infinity)) return false;
  if (!known || !isSameOpening(known, pause)) return true;
  if (pause.startAt < known.startAt || known.ending === 'resumed' || known.ending === 'dismissed') {
    return false;
  }
  if (!isLive) return true;
  if (known.endAt === null) return isRunning && known.pausedAt === null;
  return known.ending === 'timeUp' && (pause.endAt ?? pause.until) > known.endAt;
}

/** Takes over a pause that the station began or ended while the server did not hear from it. */
export function adoptPause(state: WindowState, pause: Episode, isLive: boolean): WindowState {
  if (!isNews(state, pause, isLive)) return state;
  const known = state.episode && isSameOpening(state.episode, pause) ? state.episode : pause;
  const { startAt, startTemp, pausedAt } = known;
  return {
    ...state,
    episode: { ...pause, startAt, startTemp, pausedAt: pausedAt ?? pause.pausedAt },
    unclosed: null,
    calmUntil: pause.endAt === null ? state.calmUntil : pause.endAt + EPISODE_SPAN,
  };
}
