import type { SystemMode } from '@roomtide/core/contract';
import {
  INITIAL_WINDOW_STATE,
  observeWindow,
  type Episode,
  type WatchSample,
  type WindowAlert,
  type WindowContext,
  type WindowState,
} from '@roomtide/core/window';

export type WatchOptions = Partial<
  Pick<WindowContext, 'sensitivity' | 'autoPause'> & { initial: WindowState }
>;

/** The server's watch over a room's window, without the database. */
export class WindowWatch {
  state: WindowState;
  /** By `startAt`. */
  readonly episodes = new Map<number, Episode>();
  readonly alerts: { at: number; alert: WindowAlert; episode: Episode }[] = [];

  constructor(private readonly options: WatchOptions) {
    this.state = options.initial ?? INITIAL_WINDOW_STATE;
  }

  see(sample: WatchSample, systemMode: SystemMode, outdoor: number | null): void {
    const { sensitivity = 'medium', autoPause = false } = this.options;
    const context = { systemMode, sensitivity, autoPause, outdoor };
    const { state, episodes, alert } = observeWindow(this.state, sample, context);
    this.state = state;
    for (const episode of episodes) this.episodes.set(episode.startAt, episode);
    if (alert && state.episode) this.alerts.push({ at: sample.at, alert, episode: state.episode });
  }
}
