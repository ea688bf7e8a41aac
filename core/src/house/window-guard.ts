import type { Episode, RoomPlan, SystemMode, WindowTap } from '../contract';
import { clampTarget, restingTemp } from '../schedule';
import { MINUTE } from '../time';
import {
  applyTap,
  followSureSigns,
  INITIAL_WINDOW_STATE,
  type WatchSample,
  type WindowState,
} from '../window';
import type { RoomMemory } from './memory';
import type { Aim } from './program';

/** A pause that lies further ahead than this is from before the clock was set back. */
const CLOCK_SLACK = 5 * MINUTE;

/**
 * Pauses a room for a contact or a sudden drop, with or without a server. It keeps only what it
 * made of the samples that were reported, so the server's rules come to the same episodes.
 */
export class WindowGuard {
  private state: WindowState;
  private knownTap: WindowTap | null = null;
  private reported: Episode | null;

  constructor(private readonly memory: Pick<RoomMemory, 'window'>) {
    this.state = memory.window;
    this.reported = memory.window.episode;
  }

  /** A pause has begun or ended since the last report. */
  get hasNews(): boolean {
    const { episode } = this.state;
    return episode?.startAt !== this.reported?.startAt || episode?.endAt !== this.reported?.endAt;
  }

  watch(
    sample: WatchSample,
    settings: RoomPlan['window'],
    systemMode: SystemMode,
    outdoor: number | null,
  ): void {
    const { memory } = this;
    if (!settings) {
      this.state = INITIAL_WINDOW_STATE;
      return;
    }
    const { sensitivity, tap } = settings;
    const { episode } = memory.window;
    if ((episode?.endAt ?? episode?.startAt ?? 0) > sample.at + CLOCK_SLACK) {
      memory.window = { ...INITIAL_WINDOW_STATE, tap: memory.window.tap };
    }
    if (tap && tap !== this.knownTap && JSON.stringify(tap) !== JSON.stringify(memory.window.tap)) {
      memory.window = applyTap(memory.window, tap, systemMode);
    }
    this.knownTap = tap;
    const context = { systemMode, sensitivity, outdoor, autoPause: false };
    this.state = followSureSigns(memory.window, sample, context);
  }

  /** What the room aims at, given what its plan and its dial say. */
  over(aim: Aim, room: RoomPlan, systemMode: SystemMode): Aim {
    const { episode } = this.state;
    if (!episode || aim.reason === 'off') return aim;
    if (aim.reason === 'window') return episode.endAt === null ? aim : cutShort(aim, episode);
    if (episode.endAt !== null) return aim;
    const resting = restingTemp(systemMode);
    const [, target, reason] = aim.coming.filter(([at]) => at <= episode.until).at(-1) ?? [
      0,
      aim.target,
      aim.reason,
    ];
    return {
      ...aim,
      target: resting && clampTarget(resting, room),
      reason: 'window',
      coming: [[episode.until, target, reason], ...aim.coming.filter(([at]) => at > episode.until)],
    };
  }

  /** What a report says of the pause. */
  report(): Episode | undefined {
    const { episode } = this.state;
    const isNews = episode?.endAt === null || episode !== this.reported;
    this.memory.window = this.state;
    this.reported = episode;
    return (isNews && episode) || undefined;
  }
}

/** The plan's own pause for a window that has since closed. Offline, no new plan would end it. */
function cutShort(aim: Aim, { ending, until }: Episode): Aim {
  const [next, ...coming] = aim.coming;
  const hasClosed = ending === 'closed' || ending === 'turnedBack';
  if (!hasClosed || !next || next[0] > until) return aim;
  return { ...aim, target: next[1], reason: next[2], coming };
}
