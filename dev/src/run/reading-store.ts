import { READING_SPAN, type Report } from '@roomtide/core/contract';
import { foldReports } from '@roomtide/core/readings';

export type Reading = ReturnType<typeof foldReports>[number];
type Lookup = (instant: number) => number | null;

/** Keeps what the product's fold makes of reports. A reading appears once it is finished. */
export class ReadingStore {
  private readonly byRoom = new Map<string, Reading[]>();
  private unfolded: Report[] = [];
  private foldedUntil = -Infinity;

  constructor(
    private readonly outdoorAt: Lookup,
    private readonly sunAt: Lookup,
  ) {}

  add(report: Report): void {
    this.unfolded.push(report);
  }

  /** Oldest first. */
  of(roomId: string): Reading[] {
    this.fold();
    return this.listOf(roomId);
  }

  fold(): void {
    const newest = this.unfolded.at(-1)?.at ?? this.foldedUntil;
    const until = Math.floor(newest / READING_SPAN) * READING_SPAN;
    if (until <= this.foldedUntil) return;
    for (const reading of foldReports(this.unfolded, this.outdoorAt, this.sunAt)) {
      if (reading.at >= this.foldedUntil && reading.at < until)
        this.listOf(reading.roomId).push(reading);
    }
    this.unfolded = this.unfolded.filter(({ at }) => at >= until);
    this.foldedUntil = until;
  }

  private listOf(roomId: string): Reading[] {
    let readings = this.byRoom.get(roomId);
    if (!readings) this.byRoom.set(roomId, (readings = []));
    return readings;
  }
}
