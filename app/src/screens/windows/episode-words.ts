import type { EpisodeCause, RunningEpisode, WindowEpisode } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { formatDuration, formatTemp, formatTime, formatWhen, orGeneric } from '../../format';
import { pauseWords } from './pause-words';
import type { RoomInHome } from './useWindowControl';

function whatWasSeen({ cause, seen, startAt }: RunningEpisode, zone: string, now: number): string {
  if (cause === 'contact') return `Open since ${formatWhen(startAt, zone, now)}.`;
  if (!seen) return `Started at ${formatTime(startAt, zone)}.`;
  const moved = `${seen.change < 0 ? 'Fell' : 'Rose'} ${formatTemp(Math.abs(seen.change))}`;
  const drier = seen.humidity ? ', and the air got drier' : '';
  return `${moved} in ${seen.minutes} min at ${formatTime(seen.at, zone)}${drier}.`;
}

function resumes({ endsBy, until }: RunningEpisode, { home, room }: RoomInHome): string {
  const at = `at ${formatTime(until, home.timezone)}`;
  const ends = {
    contact: 'when the window closes',
    warming: `when the room warms, or ${at}`,
    cooling: `when the room cools, or ${at}`,
    time: room.watch.hasContact ? `when the window closes, or ${at} if it is not opened` : at,
  };
  return orGeneric(ends, at)[endsBy];
}

function outlook(episode: RunningEpisode, { home, room }: RoomInHome): string {
  const { system, isOff, limit } = pauseWords({ home, room }, room.windowOpen);
  if (isOff || !room.windowOpen) return limit ?? `${system} is still on.`;
  const end = `resumes ${resumes(episode, { home, room })}.`;
  return limit ? `${limit} The usual target ${end}` : `${system} ${end}`;
}

/** What was seen, and when the room resumes. */
export function explainEpisode(episode: RunningEpisode, place: RoomInHome, now: number): string {
  return `${whatWasSeen(episode, place.home.timezone, now)} ${outlook(episode, place)}`;
}

const CAUSES = orGeneric<EpisodeCause, string>(
  {
    drop: 'Sudden drop',
    drift: 'Gradual change',
    contact: 'Window contact',
    airing: 'Aired from the app',
  },
  'Window open',
);

export function episodeKind({ cause, ending, paused }: WindowEpisode): string {
  if (ending === 'dismissed') return 'Not a window';
  return paused ? CAUSES[cause] : 'Suspected, not paused';
}

export function episodeLength({ startAt, endAt }: WindowEpisode, now: number): string {
  const length = (endAt ? Date.parse(endAt) : now) - Date.parse(startAt);
  return formatDuration(Math.max(1, length / MINUTE));
}

/** A line for the history's list. */
export function episodeSummary(episode: WindowEpisode): string {
  if (episode.ending === 'dismissed') return episodeKind(episode);
  if (episode.paused) return episodeCost(episode);
  return `Suspected · ${episodeCost({ ...episode, recoveryMinutes: null }).toLowerCase()}`;
}

/** "Lost 2.5°, back in 25 min". */
export function episodeCost({ change, recoveryMinutes }: WindowEpisode): string {
  if (change === null) return 'No readings';
  if (Math.abs(change) < 0.1) return 'Temperature held';
  const moved = `${change < 0 ? 'Lost' : 'Gained'} ${formatTemp(Math.abs(change))}`;
  return recoveryMinutes ? `${moved}, back in ${formatDuration(recoveryMinutes)}` : moved;
}
