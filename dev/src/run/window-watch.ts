import type { Episode, RoomPlan, SystemMode, WindowTap } from '@roomtide/core/contract';
import {
  INITIAL_WINDOW_STATE,
  applyTap,
  observeWindow,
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
  readonly alerts: { at: number; alert: WindowAlert; state: WindowState }[] = [];

  constructor(private readonly options: WatchOptions) {
    this.state = options.initial ?? INITIAL_WINDOW_STATE;
  }

  get plan(): RoomPlan['window'] {
    return { sensitivity: this.options.sensitivity ?? 'medium', tap: this.state.tap };
  }

  tap(tap: WindowTap, systemMode: SystemMode): void {
    this.state = applyTap(this.state, tap, systemMode);
    if (this.state.episode) this.episodes.set(this.state.episode.startAt, this.state.episode);
  }

  see(sample: WatchSample, systemMode: SystemMode, outdoor: number | null): void {
    const { sensitivity = 'medium', autoPause = false } = this.options;
    const context = { systemMode, sensitivity, autoPause, outdoor };
    const { state, episodes, alert } = observeWindow(this.state, sample, context);
    this.state = state;
    for (const episode of episodes) this.episodes.set(episode.startAt, episode);
    if (alert) this.alerts.push({ at: sample.at, alert, state });
  }
}
