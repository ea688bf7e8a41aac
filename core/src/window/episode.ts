import { z } from 'zod';
import { episodeCauseSchema, episodeEndingSchema, type EpisodeCause } from '../contract';
import { HOUR, MINUTE } from '../time';
import { toHundredths, type WatchSample } from './sample';

/** One opening of a window, seen or suspected. Temperatures are hundredths of a degree. */
export const episodeSchema = z.object({
  /** Names the episode within its room. */
  startAt: z.number(),
  cause: episodeCauseSchema,
  /** −1 where outside air cools the room, 1 where it warms it. */
  direction: z.literal([-1, 1]),
  /** What raised it, where temperature did. */
  seen: z
    .object({
      at: z.number(),
      temp: z.number(),
      change: z.number(),
      minutes: z.number(),
      humidity: z.boolean(),
    })
    .nullable(),
  startTemp: z.number().nullable(),
  /** The furthest that the room moved in `direction`. */
  worstTemp: z.number().nullable(),
  /** Null while the window is only suspected. */
  pausedAt: z.number().nullable(),
  /** Someone chose `until`, so temperature does not end it. */
  timed: z.boolean(),
  until: z.number(),
  endAt: z.number().nullable(),
  ending: episodeEndingSchema.nullable(),
  recoveredAt: z.number().nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const EPISODE_SPAN = 30 * MINUTE;
const TURNED_BACK = 20;
const RECOVERED_WITHIN = 30;
const RECOVERY_SPAN = 4 * HOUR;

export function newEpisode(
  at: number,
  cause: EpisodeCause,
  direction: Episode['direction'],
  temp: number | null,
): Episode {
  return {
    startAt: at,
    cause,
    direction,
    seen: null,
    startTemp: temp,
    worstTemp: temp,
    pausedAt: null,
    timed: false,
    until: at + EPISODE_SPAN,
    endAt: null,
    ending: null,
    recoveredAt: null,
  };
}

export function withWorstTemp(episode: Episode, temp: number): Episode {
  const { worstTemp, direction, startTemp } = episode;
  if (worstTemp !== null && (temp - worstTemp) * direction <= 0) return episode;
  return { ...episode, startTemp: startTemp ?? temp, worstTemp: temp };
}

export function hasTurnedBack(episode: Episode, temp: number): boolean {
  const { startTemp, worstTemp, direction, pausedAt } = episode;
  if (startTemp === null || worstTemp === null) return false;
  // A room that is not paused gains a little against a tilted window too.
  const half = pausedAt === null ? Math.abs(worstTemp - startTemp) / 2 : 0;
  return (worstTemp - temp) * direction >= Math.max(TURNED_BACK, half);
}

/** Back where it was, or at its target if that now asks for less. */
export function hasRecovered(episode: Episode, temp: number, sample: WatchSample): boolean {
  const reached = (goal: number): boolean => (temp - goal) * episode.direction <= RECOVERED_WITHIN;
  if (reached(episode.startTemp ?? temp)) return true;
  // Just after the end, the station still reports the pause's own target.
  return (
    sample.reason !== 'window' && sample.target !== null && reached(toHundredths(sample.target))
  );
}

/** Nothing more will be learned about it. */
export function isComplete({ endAt, recoveredAt }: Episode, now: number): boolean {
  return endAt !== null && (recoveredAt !== null || now - endAt > RECOVERY_SPAN);
}

/** In degrees: negative where the room lost warmth. */
export function episodeChange({ startTemp, worstTemp }: Episode): number | null {
  return startTemp === null || worstTemp === null ? null : (worstTemp - startTemp) / 100;
}
