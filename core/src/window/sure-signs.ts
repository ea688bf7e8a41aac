import type { Episode } from '../contract';
import {
  EPISODE_SPAN,
  hasRecovered,
  hasTurnedBack,
  isComplete,
  newEpisode,
  withEvidence,
  withWorstTemp,
} from './episode';
import { followOverruled } from './overruled';
import { seasonDirection, toHundredths, type WatchSample, type WindowContext } from './sample';
import { endEpisode, latestTemp, runningEpisode, settleWindow, type WindowState } from './state';
import { addMeasurement, findSuddenDrop } from './sudden-drop';

/** The step from one thermometer to another is no change of the room. */
function onThermometer(state: WindowState, sample: WatchSample, temp: number): WindowState {
  const { thermometer = null, offset = 0 } = sample;
  if (thermometer === state.thermometer && offset === state.offset) return state;
  const step = temp - (latestTemp(state) ?? temp);
  const { episode, unclosed } = state;
  return {
    ...state,
    thermometer,
    offset,
    recent: [],
    drift: null,
    overruled: state.overruled && { ...state.overruled, lowest: temp, temp },
    unclosed: unclosed && shifted(unclosed, step),
    episode: episode && !isComplete(episode, sample.at) ? shifted(episode, step) : episode,
  };
}

function shifted<Span extends Pick<Episode, 'startTemp' | 'worstTemp'>>(
  span: Span,
  by: number,
): Span {
  const { startTemp, worstTemp } = span;
  if (startTemp === null || worstTemp === null) return span;
  return { ...span, startTemp: startTemp + by, worstTemp: worstTemp + by };
}

function measure(before: WindowState, sample: WatchSample): WindowState {
  const { at, measuredAt, heldFor = 0 } = sample;
  if (sample.temp === null) return before;
  const temp = toHundredths(sample.temp);
  const state = onThermometer(before, sample, temp);
  const recent = addMeasurement(state.recent, [(measuredAt ?? at) + heldFor, temp]);
  const { episode: last, overruled: fall } = state;
  const episode = last && !isComplete(last, at) ? withWorstTemp(last, temp) : last;
  if (recent === state.recent && episode === last && !fall) return state;
  const overruled = fall && followOverruled(fall, temp, at);
  return { ...state, episode, overruled, recent: overruled ? recent.slice(-1) : recent };
}

function followOpenContact(state: WindowState, at: number, context: WindowContext): WindowState {
  const running = runningEpisode(state);
  // Renewing only at half time spares the station a new plan every minute.
  const isFresh = running?.cause === 'contact' && running.until - at > EPISODE_SPAN / 2;
  if (isFresh && !running.timed) return state;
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

function followTemperature(
  state: WindowState,
  { at, pause }: WatchSample,
  context: WindowContext,
): WindowState {
  const temp = latestTemp(state);
  const running = runningEpisode(state);
  if (temp === null || running?.timed) return state;

  const drop = findSuddenDrop(state.recent, at, context);
  if (drop && (!running || running.cause === 'drift')) {
    const episode: Episode = {
      ...withEvidence(running ?? newEpisode(at, 'drop', -1, temp), drop, at, temp),
      cause: 'drop',
      direction: -1,
      pausedAt: running?.pausedAt ?? at,
      until: at + EPISODE_SPAN,
    };
    // A drop soon after a pause ran out is the same opening. Any other is news.
    const goesOn = !running && at < state.calmUntil && state.episode?.pausedAt !== null;
    return { ...state, episode, unclosed: goesOn ? state.unclosed : null };
  }
  // The server never shows a room as resumed that its station still pauses.
  if (pause?.endAt === null) return state;
  return running && hasTurnedBack(running, temp) ? endEpisode(state, at, 'turnedBack') : state;
}

function decide(state: WindowState, sample: WatchSample, context: WindowContext): WindowState {
  // A report that was slow to arrive may be from before a deadline or a tap.
  if (sample.at < (state.episode?.endAt ?? -Infinity)) return state;
  if (sample.contactOpen === true) return followOpenContact(state, sample.at, context);
  if (sample.contactOpen === null) {
    return sample.temp === null ? state : followTemperature(state, sample, context);
  }
  // "Air the room" is tapped before the window is opened.
  return runningEpisode(state)?.timed ? state : endEpisode(state, sample.at, 'closed');
}

function followRecovery(state: WindowState, sample: WatchSample): WindowState {
  const { episode } = state;
  if (!episode || episode.endAt === null || isComplete(episode, sample.at)) return state;
  if (sample.temp === null || !hasRecovered(episode, toHundredths(sample.temp), sample))
    return state;
  return { ...state, episode: { ...episode, recoveredAt: Math.max(sample.at, episode.endAt) } };
}

/** A contact and a sudden drop, which always pause a room. Station and server both run this. */
export function followSureSigns(
  before: WindowState,
  sample: WatchSample,
  context: WindowContext,
): WindowState {
  const measured = measure(settleWindow(before, sample.at), sample);
  return followRecovery(decide(measured, sample, context), sample);
}
