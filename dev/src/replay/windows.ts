import { toIso } from '@roomtide/core/time';
import {
  INITIAL_WINDOW_STATE,
  episodeChange,
  observeWindow,
  type Episode,
} from '@roomtide/core/window';
import { parseRecording } from './recording';

interface ReplayedEpisode extends Pick<Episode, 'cause'> {
  start: string;
  end: string | null;
  change: number | null;
}

/** One answer: every episode in a room's recording, in heating at medium sensitivity. */
export function replayWindows(text: string): [ReplayedEpisode[]] {
  const episodes = new Map<number, Episode>();
  let state = INITIAL_WINDOW_STATE;
  for (const { at, temp, humidity, target, outdoor } of parseRecording(text)) {
    const step = observeWindow(
      state,
      {
        at,
        temp,
        measuredAt: at,
        humidity,
        contactOpen: null,
        target,
        reason: 'manual',
        state: 'idle',
      },
      { systemMode: 'heating', sensitivity: 'medium', autoPause: false, outdoor },
    );
    state = step.state;
    for (const episode of step.episodes) episodes.set(episode.startAt, episode);
  }
  return [
    [...episodes.values()].map((episode) => ({
      start: toIso(episode.startAt),
      end: toIso(episode.endAt),
      cause: episode.cause,
      change: episodeChange(episode),
    })),
  ];
}
