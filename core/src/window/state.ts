import { z } from 'zod';
import { episodeSchema, windowTapSchema, type Episode, type EpisodeEnding } from '../contract';
import { driftSchema } from './drift';
import { EPISODE_SPAN } from './episode';
import { overruledSchema } from './overruled';
import { measurementSchema, type Measurement } from './sudden-drop';
import { unclosedAfter, unclosedSchema } from './unclosed';

/** All that is remembered about a room's windows: plain JSON of bounded size. */
export const windowStateSchema = z.object({
  /** The thermometer that the temperatures here are from, and its offset. */
  thermometer: z.string().nullable().default(null),
  offset: z.number().default(0),
  recent: z.array(measurementSchema).default([]),
  /** One in another form is learned again within a day or two. */
  drift: driftSchema.nullable().catch(null),
  /** The running episode, or the last one. */
  episode: episodeSchema.nullable().default(null),
  unclosed: unclosedSchema.nullable().default(null),
  tap: windowTapSchema.nullable().default(null),
  overruled: overruledSchema.nullable().default(null),
  /** How often "Not a window" was the answer here. */
  caution: z.number().default(0),
  /** The second detector raises nothing before this. */
  calmUntil: z.number().default(0),
  /** When the household last heard, or said, that a window is open. */
  toldOpenAt: z.number().nullable().default(null),
  toldSuspectedAt: z.number().nullable().default(null),
});
export type WindowState = z.infer<typeof windowStateSchema>;

export const INITIAL_WINDOW_STATE: WindowState = windowStateSchema.parse({ drift: null });

export function runningEpisode({ episode }: WindowState): Episode | null {
  return episode?.endAt === null ? episode : null;
}

/** The end of the room's pause, as its targets need it. Null unless it is paused. */
export function windowOpenUntil(state: WindowState): number | null {
  const episode = runningEpisode(state);
  return episode && episode.pausedAt !== null ? episode.until : null;
}

export function latestTemp({ recent }: WindowState): number | null {
  return recent[recent.length - 1]?.[1] ?? null;
}

/** The drop that an episode has answered for must not raise the next. */
function unspentMeasurements(
  state: WindowState,
  episode: Episode,
  ending: EpisodeEnding,
): Measurement[] {
  if (episode.cause === 'drift' && !episode.timed) return state.recent;
  const latest = latestTemp(state) ?? 0;
  // Whoever chose a time may well have closed the window at its end.
  const goesOn = ending === 'timeUp' && !episode.timed;
  return state.recent.filter(([at, temp]) => temp <= latest || (goesOn && at > episode.startAt));
}

export function endEpisode(state: WindowState, at: number, ending: EpisodeEnding): WindowState {
  const episode = runningEpisode(state);
  if (!episode) return state;
  return {
    ...state,
    episode: { ...episode, endAt: Math.max(at, episode.pausedAt ?? episode.startAt), ending },
    recent: unspentMeasurements(state, episode, ending),
    calmUntil: at + EPISODE_SPAN,
    unclosed: ending === 'timeUp' ? unclosedAfter(episode, state.unclosed) : null,
  };
}

/** Ends an episode whose time is up. Due at `runningEpisode(state).until`. */
export function settleWindow(state: WindowState, now: number): WindowState {
  const episode = runningEpisode(state);
  return episode && episode.until <= now ? endEpisode(state, episode.until, 'timeUp') : state;
}

/** A slow drift means the opposite in the other season. A window known to be open stays open. */
export function inOtherSeason(state: WindowState, now: number): WindowState {
  const episode = runningEpisode(state);
  const onlySuspected = episode?.cause === 'drift' && !episode.timed;
  return {
    ...(onlySuspected ? endEpisode(state, now, 'resumed') : state),
    drift: null,
    unclosed: null,
  };
}

/** While the window may still be open: when its episode ran out, and the room's change in degrees. */
export function leftOpen(state: WindowState): { since: number; change: number } | null {
  if (!state.unclosed?.suspected) return null;
  const { ranOutAt, startTemp, worstTemp } = state.unclosed;
  return { since: ranOutAt, change: ((latestTemp(state) ?? worstTemp) - startTemp) / 100 };
}
