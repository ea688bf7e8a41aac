import type { WindowEpisode } from '@roomtide/core/contract';
import { useLatestEpisodes } from '../../api/windows';
import type { TimeBand } from '../../components/charts';

export type EpisodeSpan = Pick<WindowEpisode, 'startAt' | 'endAt' | 'paused'>;

export function wasAired({ paused, ending }: WindowEpisode): boolean {
  return paused && ending !== 'dismissed';
}

export function episodeBand({ startAt, endAt, paused }: EpisodeSpan): TimeBand {
  return {
    from: Date.parse(startAt),
    to: endAt ? Date.parse(endAt) : Infinity,
    tone: 'window',
    label: paused ? 'Window open' : 'Window suspected',
  };
}

/**
 * The times that a room was paused for a window, to shade a chart that ends now or at `until`.
 * None without a room.
 */
export function useWindowBands(
  homeId: string,
  roomId: string | undefined,
  until?: number,
): TimeBand[] {
  const episodes = useLatestEpisodes(homeId, roomId, until).data?.items ?? [];
  return episodes.filter(wasAired).map(episodeBand);
}
