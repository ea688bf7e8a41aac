import { z } from 'zod';
import type { EpisodeEnding } from '../contract';
import { driftSchema } from './drift';
import { EPISODE_SPAN, episodeSchema, type Episode } from './episode';
import type { Measurement } from './sudden-drop';

/** All that is remembered about a room's windows: plain JSON of bounded size. */
export const windowStateSchema = z.object({
  recent: z.array(z.tuple([z.number(), z.number()])).default([]),
  drift: driftSchema.nullable().catch(null),
  /** The running episode, or the last one while the room recovers from it. */
  episode: episodeSchema.nullable().default(null),
  /** How often "Not a window" was the answer here. */
  caution: z.number().default(0),
  /** The second detector raises nothing before this. */
  calmUntil: z.number().default(0),
  /** When the household was last told of an open window that has not been seen to close. */
  toldOpenAt: z.number().nullable().default(null),
  toldSuspectedAt: z.number().nullable().default(null),
});
export type WindowState = z.infer<typeof windowStateSchema>;

export const INITIAL_WINDOW_STATE: WindowState = windowStateSchema.parse({});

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
  return state.recent.filter(
    ([measuredAt, temp]) => temp <= latest || (ending === 'timeUp' && measuredAt > episode.startAt),
  );
}

export function endEpisode(state: WindowState, at: number, ending: EpisodeEnding): WindowState {
  const episode = runningEpisode(state);
  if (!episode) return state;
  const seenToClose = ending === 'closed' || ending === 'turnedBack';
  return {
    ...state,
    episode: { ...episode, endAt: Math.max(at, episode.pausedAt ?? episode.startAt), ending },
    recent: unspentMeasurements(state, episode, ending),
    calmUntil: at + EPISODE_SPAN,
    toldOpenAt: seenToClose ? null : state.toldOpenAt,
  };
}

/** Ends an episode whose time is up. Due at `runningEpisode(state).until`. */
export function settleWindow(state: WindowState, now: number): WindowState {
  const episode = runningEpisode(state);
  return episode && episode.until <= now ? endEpisode(state, episode.until, 'timeUp') : state;
}
