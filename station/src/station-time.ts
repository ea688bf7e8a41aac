import type { Report } from '@roomtide/core/contract';
import { LONGEST_STEP } from '@roomtide/core/house';
import { SECOND, type Clock } from '@roomtide/core/time';
import { z } from 'zod';
import type { Disk } from './disk';
import type { ReportLog } from './report-log';

const FILE = 'clock.json';
const TOLERANCE = 2 * SECOND;

const savedSchema = z.object({
  offset: z.int(),
  /** Reports from this one on were stamped by a clock that the server has not checked. */
  uncheckedFrom: z.int().nullable(),
  /** What checking found, applied when the reports are sent. */
  shifts: z.array(z.object({ from: z.int(), to: z.int(), by: z.int() })),
});
type Saved = z.infer<typeof savedSchema>;

export function isClockJump(step: number): boolean {
  return step < -TOLERANCE || step > LONGEST_STEP;
}

export function shiftInstant(instant: number | null, by: number): number | null {
  return instant === null ? null : Math.max(0, Math.round(instant + by));
}

/** The station's own clock, corrected by the server's. Only the server can turn it back. */
export class StationTime {
  private lastTick: number;

  private constructor(
    private readonly clock: Clock,
    private readonly disk: Disk,
    private readonly reports: ReportLog,
    private readonly saved: Saved,
  ) {
    this.lastTick = reports.lastReport ? this.restamp(reports.lastReport).at : this.now();
  }

  static async open(clock: Clock, disk: Disk, reports: ReportLog): Promise<StationTime> {
    const saved = await disk.load(FILE, savedSchema);
    const time = new StationTime(clock, disk, reports, {
      offset: saved?.offset ?? 0,
      uncheckedFrom: saved?.uncheckedFrom ?? null,
      shifts: saved?.shifts.filter((shift) => reports.holds(shift.to)) ?? [],
    });
    // A computer without a clock battery does not know how long it was off.
    time.doubt();
    return time;
  }

  get offset(): number {
    return this.saved.offset;
  }

  now(): number {
    return Math.round(this.clock.now()) + this.saved.offset;
  }

  /** Reads the time for a tick, and notices a clock that was set since the last one. */
  tick(): { now: number; jumped: boolean } {
    const step = this.now() - this.lastTick;
    if (step < 0) this.saved.offset -= step;
    const jumped = isClockJump(step);
    if (jumped) this.doubt();
    this.lastTick += Math.max(0, step);
    return { now: this.lastTick, jumped };
  }

  /**
   * Takes a time that the server read at some moment since our own clock showed `notBefore`, so
   * that a slow message is not mistaken for a wrong clock. Returns how far the time moved.
   */
  correct(serverNow: number, notBefore: number): number {
    const now = this.now();
    const agrees = serverNow >= notBefore + this.offset - TOLERANCE && serverNow <= now + TOLERANCE;
    const by = agrees ? 0 : serverNow - now;
    const { uncheckedFrom: from } = this.saved;
    if (by === 0 && from === null) return 0;

    if (by !== 0 && from !== null && from <= this.reports.lastSeq) {
      this.saved.shifts.push({ from, to: this.reports.lastSeq, by });
    }
    this.saved.offset += by;
    this.saved.uncheckedFrom = null;
    this.lastTick += by;
    void this.disk.save(FILE, this.saved);
    return by;
  }

  restamp(report: Report): Report {
    const shift = this.saved.shifts.find(({ from, to }) => from <= report.seq && report.seq <= to);
    if (!shift) return report;
    return {
      ...report,
      at: Math.max(0, report.at + shift.by),
      rooms: report.rooms.map((room) => ({
        ...room,
        measuredAt: shiftInstant(room.measuredAt, shift.by),
        dialAt: shiftInstant(room.dialAt ?? null, shift.by) ?? undefined,
      })),
    };
  }

  private doubt(): void {
    const next = this.reports.lastSeq + 1;
    this.saved.uncheckedFrom = Math.min(this.saved.uncheckedFrom ?? next, next);
    void this.disk.save(FILE, this.saved);
  }
}
