import type { Episode } from '../contract';
import { HOUR, MINUTE } from '../time';
import { EPISODE_SPAN, episodeChange } from './episode';
import type { WatchSample } from './sample';
import { latestTemp, runningEpisode, type WindowState } from './state';
import { NOTABLE_CHANGE } from './unclosed';

/** `stillOpen` is a contact's word, and `leftOpen` a guess from temperature. */
export type WindowAlert = 'open' | 'stillOpen' | 'suspected' | 'leftOpen';

const REMIND_AFTER = HOUR;
/** A window that is opened again this soon is the same airing. */
const REOPENED_WITHIN = 15 * MINUTE;
/** A suspicion that a sudden drop confirms within this time makes one notification, not two. */
const SUSPECT_FOR = 5 * MINUTE;
const SUSPECT_AGAIN_AFTER = 3 * HOUR;

/** A slight or lone reading is more often wrong, and costs little if right: its badge is enough. */
function isWorthTelling(state: WindowState, episode: Episode, now: number): boolean {
  if (now - episode.startAt < SUSPECT_FOR) return false;
  if (episode.pausedAt !== null) return (state.toldSuspectedAt ?? -Infinity) < episode.startAt;
  return (
    now - (state.toldSuspectedAt ?? -Infinity) >= SUSPECT_AGAIN_AFTER &&
    latestTemp(state) !== episode.seen?.temp &&
    Math.abs(episodeChange(episode) ?? 0) >= NOTABLE_CHANGE / 100
  );
}

export function dueAlert(state: WindowState, { at, contactOpen }: WatchSample): WindowAlert | null {
  const { unclosed } = state;
  const episode = runningEpisode(state);
  if (!episode) return unclosed?.suspected && !unclosed.told ? 'leftOpen' : null;

  const toldAt = state.toldOpenAt ?? -Infinity;
  const isKnown = toldAt >= episode.startAt;
  if (contactOpen) {
    if (at - toldAt < (isKnown ? REMIND_AFTER : REOPENED_WITHIN)) return null;
    return at - episode.startAt >= EPISODE_SPAN ? 'stillOpen' : 'open';
  }
  if (isKnown || episode.cause === 'contact') return null;
  if (unclosed) return unclosed.told ? null : 'leftOpen';
  if (episode.cause === 'drop') return 'open';
  return isWorthTelling(state, episode, at) ? 'suspected' : null;
}

export function afterTelling(state: WindowState, alert: WindowAlert, at: number): WindowState {
  if (alert === 'suspected') return { ...state, toldSuspectedAt: at };
  return {
    ...state,
    toldOpenAt: at,
    unclosed: state.unclosed && { ...state.unclosed, told: true },
  };
}
