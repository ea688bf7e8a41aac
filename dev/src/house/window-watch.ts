import {
  INITIAL_WINDOW_STATE,
  observeWindow,
  windowOpenUntil,
  type Episode,
  type WindowAlert,
  type WindowContext,
  type WindowState,
} from '@roomtide/core/window';
import type { RoomRun, SimulatedSample } from './room-run';

export interface WindowWatch {
  /** Hand this to a `RoomRun`. */
  onSample(sample: SimulatedSample, run: RoomRun): void;
  state(): WindowState;
  /** By `startAt`. */
  episodes: Map<number, Episode>;
  alerts: { at: number; alert: WindowAlert; episode: Episode }[];
}

export type WatchOptions = { hasContact: boolean; initial?: WindowState } & Partial<
  Pick<WindowContext, 'sensitivity' | 'autoPause'>
>;

/** The product's window detection for a room that is run in memory, pausing it as the server would. */
export function watchWindow(options: WatchOptions): WindowWatch {
  const { hasContact, sensitivity = 'medium', autoPause = false } = options;
  const episodes: WindowWatch['episodes'] = new Map();
  const alerts: WindowWatch['alerts'] = [];
  let state = options.initial ?? INITIAL_WINDOW_STATE;

  function onSample(sample: SimulatedSample, run: RoomRun): void {
    const { at, temp, humidity, target, reason, outdoor } = sample;
    const { systemMode } = run.facts;
    const contactOpen = hasContact ? sample.window !== 'closed' : null;
    const valve = sample.active ? systemMode : 'idle';
    const step = observeWindow(
      state,
      { at, temp, measuredAt: at, humidity, contactOpen, target, reason, state: valve },
      { systemMode, sensitivity, autoPause, outdoor },
    );
    state = step.state;
    for (const episode of step.episodes) episodes.set(episode.startAt, episode);
    if (step.alert && state.episode) alerts.push({ at, alert: step.alert, episode: state.episode });

    const until = windowOpenUntil(state);
    if (until !== run.facts.windowOpenUntil) run.change({ windowOpenUntil: until });
  }

  return { onSample, state: () => state, episodes, alerts };
}
