import {
  LIMITS,
  type Episode,
  type Plan,
  type RoomProgram,
  type Segment,
} from '@roomtide/core/contract';
import { DAY, MINUTE, toIso } from '@roomtide/core/time';
import { episodeChange } from '@roomtide/core/window';
import { MemoryStation } from '../run/memory-station';
import { WindowWatch } from '../run/window-watch';
import { RecordedSensors } from './recorded-sensors';
import { parseRecording, type RecordedSample } from './recording';

interface ReplayedEpisode extends Pick<Episode, 'cause'> {
  start: string;
  end: string | null;
  change: number | null;
}

/** By then the sensor is lost and every episode over, so the rest of a gap is skipped. */
const LONGEST_GAP = DAY / 4;

function programOf(rows: RecordedSample[]): RoomProgram {
  const segments = rows
    .filter(({ target }, index) => target !== rows[index - 1]?.target)
    .map(({ at, target }): Segment => [at, target, 'manual']);
  const fallbackFrom = (rows.at(-1)?.at ?? 0) + DAY;
  return { segments, fallbackFrom, fallbackWeek: [[0, null, 'manual']] };
}

/**
 * One answer: every episode in a room's recording, in heating at medium sensitivity. Each row is a
 * sensor's message, and the station reports to the server's watch every minute in between.
 */
export function replayWindows(text: string): [ReplayedEpisode[]] {
  const rows = parseRecording(text);
  const sensors = new RecordedSensors(rows[0]?.at ?? 0);
  const watch = new WindowWatch({});
  const { minTarget, maxTarget } = LIMITS;
  const room = { roomId: 'recorded', channels: [1], minTarget, maxTarget, window: watch.plan };
  const plan: Plan = {
    version: 1,
    afterSeq: 0,
    systemMode: 'heating',
    rooms: [{ ...room, ...programOf(rows) }],
    layout: sensors.layout,
  };
  const station = new MemoryStation(sensors.driver, plan);

  rows.forEach((row, index) => {
    sensors.now = row.at;
    sensors.say(row);
    const until = Math.min(rows[index + 1]?.at ?? row.at + 1, row.at + LONGEST_GAP);
    for (; sensors.now < until; sensors.now += MINUTE) {
      const { at, systemMode, rooms, outdoor = null } = station.tick(plan, sensors.now);
      for (const sample of rooms) watch.see({ at, ...sample }, systemMode, outdoor);
    }
  });
  return [
    [...watch.episodes.values()].map((episode) => ({
      start: toIso(episode.startAt),
      end: toIso(episode.endAt),
      cause: episode.cause,
      change: episodeChange(episode),
    })),
  ];
}
