import { z } from 'zod';
import { episodeSchema, type Episode } from '../contract';
import { HOUR, MINUTE } from '../time';
import { hasRecovered } from './episode';
import type { WatchSample } from './sample';

/** An opening whose episode ran out, and that has not been seen to close. It may span several episodes. */
export const unclosedSchema = z.object({
  direction: episodeSchema.shape.direction,
  startTemp: z.number(),
  worstTemp: z.number(),
  ranOutAt: z.number(),
  /** By then a closed window would have shown. */
  judgedAt: z.number(),
  /** "The window may still be open" is on show, and the household has been told so. */
  suspected: z.boolean(),
  told: z.boolean(),
});
type Unclosed = z.infer<typeof unclosedSchema>;

/** A change that a household would want to hear of. */
export const NOTABLE_CHANGE = 100;
/** After a chosen time it must be more than the one step that a coarse sensor is slow to take back. */
const NOTABLE_AFTER_AIRING = 150;
/** For someone to close the window at the time they chose, and for the room to answer. */
const TIME_TO_CLOSE = 15 * MINUTE;
/** Behind a closed window the walls soon give this much back. Heating against an open one gains less. */
const WON_BACK = 1 / 5;
const FOLLOWED_FOR = 2 * HOUR;

export function unclosedAfter(episode: Episode, earlier: Unclosed | null): Unclosed | null {
  const { direction, startTemp, worstTemp } = earlier ?? episode;
  if (startTemp === null || worstTemp === null) return null;
  return {
    direction,
    startTemp,
    worstTemp,
    ranOutAt: episode.until,
    judgedAt: episode.until + (episode.timed ? TIME_TO_CLOSE : 0),
    suspected: false,
    told: earlier?.told ?? false,
  };
}

/** Null once the window can be taken for closed. */
export function followUnclosed(
  before: Unclosed,
  temp: number,
  sample: WatchSample,
  inEpisode: boolean,
): Unclosed | null {
  const { direction, startTemp, judgedAt } = before;
  const worstTemp = (temp - before.worstTemp) * direction > 0 ? temp : before.worstTemp;
  if (inEpisode) return { ...before, worstTemp, suspected: false };
  const lost = (worstTemp - startTemp) * direction;
  const isBack = (worstTemp - temp) * direction >= lost * WON_BACK;
  if (isBack || lost < NOTABLE_CHANGE / 2 || sample.at - judgedAt > FOLLOWED_FOR) return null;
  const runs = sample.reason !== 'window' && sample.reason !== 'off';
  const least = judgedAt > before.ranOutAt ? NOTABLE_AFTER_AIRING : NOTABLE_CHANGE;
  const matters = runs && lost >= least && !hasRecovered(before, temp, sample);
  return {
    ...before,
    worstTemp,
    suspected: before.suspected || (sample.at >= judgedAt && matters),
  };
}
