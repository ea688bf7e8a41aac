import type { Episode } from '../contract';
import { afterTelling, dueAlert, type WindowAlert } from './alerts';
import { findDrift, followDrift } from './drift';
import { newEpisode, withEvidence } from './episode';
import { seasonDirection, type WatchSample, type WindowContext } from './sample';
import { latestTemp, runningEpisode, settleWindow, type WindowState } from './state';
import { adoptPause } from './station-pause';
import { followSureSigns } from './sure-signs';
import { followUnclosed } from './unclosed';

export interface WindowStep {
  state: WindowState;
  /** What to tell the household. */
  alert: WindowAlert | null;
  /** The episodes that began or changed, oldest first. `startAt` tells which is which. */
  episodes: Episode[];
}

function suspect(state: WindowState, sample: WatchSample, context: WindowContext): WindowState {
  const { at, contactOpen } = sample;
  const windowClosed = !runningEpisode(state) && !state.overruled && at >= state.calmUntil;
  const drift = followDrift(state.drift, sample, context, windowClosed);
  if (!drift || drift === state.drift) return state;
  const evidence =
    windowClosed && contactOpen === null ? findDrift(drift, at, context, state.caution) : null;
  if (!evidence) return { ...state, drift };
  const temp = drift.latest.value;
  const suspected = newEpisode(at, 'drift', seasonDirection(context.systemMode), temp);
  const pausedAt = context.autoPause ? at : null;
  const episode = { ...withEvidence(suspected, evidence, at, temp), pausedAt };
  return { ...state, drift, episode, unclosed: state.unclosed?.told ? state.unclosed : null };
}

function awaitClosing(state: WindowState, sample: WatchSample): WindowState {
  const temp = latestTemp(state);
  if (!state.unclosed || temp === null) return state;
  if (sample.contactOpen !== null) return { ...state, unclosed: null };
  const inEpisode = runningEpisode(state) !== null;
  return { ...state, unclosed: followUnclosed(state.unclosed, temp, sample, inEpisode) };
}

/** Each episode that differs from the first state's, as it last stood. */
function changedEpisodes(before: WindowState, ...after: WindowState[]): Episode[] {
  return after.flatMap(({ episode }, index) =>
    episode && episode !== before.episode && episode.startAt !== after[index + 1]?.episode?.startAt
      ? [episode]
      : [],
  );
}

/** Takes in one live sample. Samples come in the order of their reports. */
export function observeWindow(
  before: WindowState,
  sample: WatchSample,
  context: WindowContext,
): WindowStep {
  const { at, pause } = sample;
  const settled = settleWindow(before, at);
  // A pause that begins with this sample is first left to the server's own rules.
  const informed = pause && pause.pausedAt !== at ? adoptPause(settled, pause, true) : settled;
  const sure = followSureSigns(informed, sample, context);
  const paused = pause?.pausedAt === at ? adoptPause(sure, pause, true) : sure;
  const state = awaitClosing(suspect(paused, sample, context), sample);

  const alert = dueAlert(state, sample);
  return {
    state: alert ? afterTelling(state, alert, at) : state,
    alert,
    episodes:
      state.episode === before.episode ? [] : changedEpisodes(before, settled, informed, state),
  };
}

/** A report that comes late alerts nobody: it only adds the station's finished pause to history. */
export function recallPause(before: WindowState, pause: Episode): WindowStep {
  const settled = settleWindow(before, pause.startAt);
  const state = adoptPause(settled, pause, false);
  return { state, alert: null, episodes: changedEpisodes(before, settled, state) };
}
