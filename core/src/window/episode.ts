import type { Episode, EpisodeCause } from '../contract';
import { HOUR, MINUTE } from '../time';
import { toHundredths, type WatchSample } from './sample';
import type { Evidence } from './sudden-drop';

export const EPISODE_SPAN = 30 * MINUTE;
export const TURNED_BACK = 20;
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

function reaches(temp: number, goal: number, direction: number): boolean {
  return (temp - goal) * direction <= RECOVERED_WITHIN;
}

/** Back where it was, or at its target if that now asks for less. */
export function hasRecovered(
  { startTemp, direction }: Pick<Episode, 'startTemp' | 'direction'>,
  temp: number,
  { target, reason }: WatchSample,
): boolean {
  if (reaches(temp, startTemp ?? temp, direction)) return true;
  // Just after the end, the station still reports the pause's own target.
  return reason !== 'window' && target !== null && reaches(temp, toHundredths(target), direction);
}

/** Nothing more will be learned about it. */
export function isComplete({ endAt, recoveredAt }: Episode, now: number): boolean {
  return endAt !== null && (recoveredAt !== null || now - endAt > RECOVERY_SPAN);
}

/** In degrees: negative where the room lost warmth. */
export function episodeChange({ startTemp, worstTemp }: Episode): number | null {
  return startTemp === null || worstTemp === null ? null : (worstTemp - startTemp) / 100;
}

export function withEvidence(
  episode: Episode,
  evidence: Evidence,
  at: number,
  temp: number,
): Episode {
  const { from, minutes, humidity } = evidence;
  return {
    ...episode,
    startTemp: episode.startAt === at ? from : episode.startTemp,
    worstTemp: temp,
    seen: { at, temp, change: temp - from, minutes, humidity },
  };
}
