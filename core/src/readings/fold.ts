import {
  READING_SPAN,
  type Reason,
  type Report,
  type RoomSample,
  type SystemMode,
} from '../contract';
import { SECOND } from '../time';

/** One room's 5 minutes from `at` on, or what some reports add to them. */
export interface FoldedReading {
  roomId: string;
  at: number;
  temp: number | null;
  humidity: number | null;
  target: number | null;
  outdoor: number | null;
  /** In W/m². */
  sun: number | null;
  /** How many temperatures `temp` averages. */
  samples: number;
  /** Null where the devices told of none of this time. */
  activeSeconds: number | null;
  /** `activeSeconds` weighted by how far the valves were open. Null where none said. */
  openSeconds: number | null;
  estimated: boolean;
  systemMode: SystemMode;
  reason: Reason;
}

type Told = Pick<Report, 'at' | 'systemMode' | 'rooms' | 'outdoor'>;
type Lookup = (instant: number) => number | null;

function readingStart(instant: number): number {
  return Math.floor(instant / READING_SPAN) * READING_SPAN;
}

function runningMean(mean: number | null, count: number, value: number | null): number | null {
  return mean === null || value === null ? (mean ?? value) : (mean * count + value) / (count + 1);
}

function addActivity(reading: FoldedReading, sample: RoomSample, seconds: number): void {
  const before = reading.activeSeconds ?? 0;
  const added = Math.min(seconds, READING_SPAN / SECOND - before);
  reading.activeSeconds = before + added;
  reading.estimated ||= sample.estimated;
  if (sample.opening === undefined && reading.openSeconds === null) return;
  reading.openSeconds = (reading.openSeconds ?? before) + added * (sample.opening ?? 1);
}

/** The first and last instant that a report says something about. */
export function reportedSpan({ at, rooms }: Told): [number, number] {
  return [at - Math.max(0, ...rooms.map(({ activeSeconds }) => activeSeconds ?? 0)) * SECOND, at];
}

/**
 * Folds reports into what they add to each 5-minute reading. A reading's first report gives its
 * target, and its outdoor temperature unless that has to come from the forecast.
 */
export function foldReports(
  reports: readonly Told[],
  outdoorAt: Lookup,
  sunAt: Lookup = () => null,
): FoldedReading[] {
  const folded: FoldedReading[] = [];
  const byStart = new Map<number, Map<string, FoldedReading>>();

  function readingAt(at: number, report: Told, sample: RoomSample): FoldedReading {
    const { roomId, target, reason } = sample;
    const byRoom = byStart.get(at) ?? new Map<string, FoldedReading>();
    const known = byRoom.get(roomId);
    if (known) return known;
    const reading: FoldedReading = {
      roomId,
      at,
      systemMode: report.systemMode,
      target,
      reason,
      outdoor: report.outdoor ?? outdoorAt(at),
      sun: sunAt(at),
      temp: null,
      humidity: null,
      samples: 0,
      activeSeconds: null,
      openSeconds: null,
      estimated: false,
    };
    byStart.set(at, byRoom.set(roomId, reading));
    folded.push(reading);
    return reading;
  }

  for (const report of reports) {
    for (const sample of report.rooms) {
      const reading = readingAt(readingStart(report.at), report, sample);
      reading.humidity = runningMean(reading.humidity, reading.samples, sample.humidity);
      reading.temp = runningMean(reading.temp, reading.samples, sample.temp);
      if (sample.temp !== null) reading.samples++;
      if (sample.state !== null) addActivity(reading, sample, 0);

      // The run ended at the report, and belongs to the readings it really fell in.
      const runEnd = Math.floor(report.at / SECOND) * SECOND;
      let from = runEnd - (sample.activeSeconds ?? 0) * SECOND;
      while (from < runEnd) {
        const at = readingStart(from);
        const to = Math.min(at + READING_SPAN, runEnd);
        addActivity(readingAt(at, report, sample), sample, (to - from) / SECOND);
        from = to;
      }
    }
  }
  return folded;
}
