import { HOUR, MINUTE } from '../time';
import { findDrift, followDrift } from './drift';
import {
  EPISODE_SPAN,
  episodeChange,
  hasRecovered,
  hasTurnedBack,
  isComplete,
  newEpisode,
  withWorstTemp,
  type Episode,
} from './episode';
import { seasonDirection, toHundredths, type WatchSample, type WindowContext } from './sample';
import { endEpisode, latestTemp, runningEpisode, settleWindow, type WindowState } from './state';
import { addMeasurement, findSuddenDrop, type Evidence } from './sudden-drop';

export type WindowAlert = 'open' | 'stillOpen' | 'suspected';

export interface WindowStep {
  state: WindowState;
  /** What to tell the household. */
  alert: WindowAlert | null;
  /** The episodes that began or changed, oldest first. `startAt` tells which is which. */
  episodes: Episode[];
}

const REMIND_AFTER = HOUR;
/** A suspicion that a sudden drop confirms within this time makes one notification, not two. */
const SUSPECT_FOR = 5 * MINUTE;
const SUSPECT_AGAIN_AFTER = 3 * HOUR;

function measure(state: WindowState, sample: WatchSample, context: WindowContext): WindowState {
  if (sample.temp === null) return state;
  const temp = toHundredths(sample.temp);
  const measuredAt = sample.measuredAt ?? sample.at;
  // A sleeping sensor's one measurement arrives with every report.
  const isNew = measuredAt > (state.recent[state.recent.length - 1]?.[0] ?? -Infinity);
  const windowClosed = !runningEpisode(state) && sample.at >= state.calmUntil;
  return {
    ...state,
    recent: isNew ? addMeasurement(state.recent, [measuredAt, temp]) : state.recent,
    drift: followDrift(state.drift, sample, context, { caution: state.caution, windowClosed }),
    episode:
      state.episode && !isComplete(state.episode, sample.at)
        ? withWorstTemp(state.episode, temp)
        : null,
  };
}

function followOpenContact(state: WindowState, at: number, context: WindowContext): WindowState {
  const running = runningEpisode(state);
  // Renewing only at half time spares the station a new plan every minute.
  if (running?.cause === 'contact' && running.until - at > EPISODE_SPAN / 2) return state;
  const episode =
    running ?? newEpisode(at, 'contact', seasonDirection(context.systemMode), latestTemp(state));
  return {
    ...state,
    episode: {
      ...episode,
      cause: 'contact',
      pausedAt: episode.pausedAt ?? at,
      timed: false,
      until: at + EPISODE_SPAN,
    },
  };
}

function withEvidence(episode: Episode, evidence: Evidence, at: number, temp: number): Episode {
  const { from, minutes, humidity } = evidence;
  return {
    ...episode,
    startTemp: episode.startAt === at ? from : episode.startTemp,
    worstTemp: temp,
    seen: { at, temp, change: temp - from, minutes, humidity },
  };
}

function followTemperature(state: WindowState, at: number, context: WindowContext): WindowState {
  const temp = latestTemp(state);
  const running = runningEpisode(state);
  if (temp === null || running?.timed) return state;

  const drop = findSuddenDrop(state.recent, context.sensitivity, at);
  if (drop && (!running || running.cause === 'drift')) {
    const episode: Episode = {
      ...withEvidence(running ?? newEpisode(at, 'drop', -1, temp), drop, at, temp),
      cause: 'drop',
      direction: -1,
      pausedAt: running?.pausedAt ?? at,
      until: at + EPISODE_SPAN,
    };
    return { ...state, episode };
  }
  if (running) return hasTurnedBack(running, temp) ? endEpisode(state, at, 'turnedBack') : state;

  const drift = at >= state.calmUntil ? findDrift(state.drift, context) : null;
  if (!drift) return state;
  const suspected = newEpisode(at, 'drift', seasonDirection(context.systemMode), temp);
  const pausedAt = context.autoPause ? at : null;
  return { ...state, episode: { ...withEvidence(suspected, drift, at, temp), pausedAt } };
}

function decide(state: WindowState, sample: WatchSample, context: WindowContext): WindowState {
  if (sample.contactOpen === true) return followOpenContact(state, sample.at, context);
  if (sample.contactOpen === null) {
    return sample.temp === null ? state : followTemperature(state, sample.at, context);
  }
  // "Air the room" is tapped before the window is opened.
  return runningEpisode(state)?.timed ? state : endEpisode(state, sample.at, 'closed');
}

function followRecovery(state: WindowState, sample: WatchSample): WindowState {
  const { episode } = state;
  if (!episode || episode.endAt === null || sample.temp === null) return state;
  if (!hasRecovered(episode, toHundredths(sample.temp), sample)) return state;
  return { ...state, episode: { ...episode, recoveredAt: Math.max(sample.at, episode.endAt) } };
}

/** A slight suspicion is more often wrong, and costs little if right: its badge is enough. */
function isWorthTelling(episode: Episode, now: number): boolean {
  const { cause, timed, startAt, pausedAt } = episode;
  if (cause !== 'drift' || timed || now - startAt < SUSPECT_FOR) return false;
  return pausedAt !== null || Math.abs(episodeChange(episode) ?? 0) >= 1;
}

function dueAlert(state: WindowState, { at, contactOpen }: WatchSample): WindowAlert | null {
  const episode = runningEpisode(state);
  if (!episode || at - (state.toldOpenAt ?? -Infinity) < REMIND_AFTER) return null;
  if (contactOpen) return at - episode.startAt >= EPISODE_SPAN ? 'stillOpen' : 'open';
  if (episode.cause === 'drop' && episode.seen?.at === at) return 'open';
  if (!isWorthTelling(episode, at)) return null;
  return at - (state.toldSuspectedAt ?? -Infinity) >= SUSPECT_AGAIN_AFTER ? 'suspected' : null;
}

/** Takes in one live sample. Samples come in the order of their reports. */
export function observeWindow(
  before: WindowState,
  sample: WatchSample,
  context: WindowContext,
): WindowStep {
  const settled = settleWindow(before, sample.at);
  let state = followRecovery(decide(measure(settled, sample, context), sample, context), sample);

  const alert = dueAlert(state, sample);
  if (alert === 'suspected') state = { ...state, toldSuspectedAt: sample.at };
  else if (alert) state = { ...state, toldOpenAt: sample.at };

  const episodes: Episode[] = [];
  const timedOut = settled === before ? null : settled.episode;
  if (timedOut && timedOut.startAt !== state.episode?.startAt) episodes.push(timedOut);
  if (state.episode && state.episode !== before.episode) episodes.push(state.episode);
  return { state, alert, episodes };
}
