import { READING_SPAN, type Report, type RoomSample } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import type { ReadingRow } from '../../models/readings';

function readingStart(instant: number): number {
  return Math.floor(instant / READING_SPAN) * READING_SPAN;
}

function runningMean(mean: number | null, count: number, value: number | null): number | null {
  return mean === null || value === null ? (mean ?? value) : (mean * count + value) / (count + 1);
}

/** The first and last instant that a report says something about. */
export function reportedSpan({ at, rooms }: Report): [number, number] {
  return [at - Math.max(0, ...rooms.map(({ activeSeconds }) => activeSeconds)) * SECOND, at];
}

/** Folds reports into what they add to each 5-minute reading. A reading's first report gives its target. */
export function foldReports(
  reports: Report[],
  outdoorAt: (instant: number) => number | null,
): ReadingRow[] {
  const folded = new Map<string, ReadingRow>();

  function readingAt(
    at: number,
    { systemMode }: Report,
    { roomId, target, reason }: RoomSample,
  ): ReadingRow {
    const key = `${roomId} ${at}`;
    const reading = folded.get(key) ?? {
      roomId,
      at,
      systemMode,
      target,
      reason,
      outdoor: outdoorAt(at),
      temp: null,
      humidity: null,
      samples: 0,
      activeSeconds: 0,
    };
    folded.set(key, reading);
    return reading;
  }

  for (const report of reports) {
    for (const sample of report.rooms) {
      const reading = readingAt(readingStart(report.at), report, sample);
      reading.humidity = runningMean(reading.humidity, reading.samples, sample.humidity);
      reading.temp = runningMean(reading.temp, reading.samples, sample.temp);
      if (sample.temp !== null) reading.samples++;

      // The run ended at the report, and belongs to the readings it really fell in.
      const runEnd = Math.floor(report.at / SECOND) * SECOND;
      let from = runEnd - sample.activeSeconds * SECOND;
      while (from < runEnd) {
        const at = readingStart(from);
        const to = Math.min(at + READING_SPAN, runEnd);
        const share = readingAt(at, report, sample);
        share.activeSeconds = Math.min(
          share.activeSeconds + (to - from) / SECOND,
          READING_SPAN / SECOND,
        );
        from = to;
      }
    }
  }
  return [...folded.values()];
}
