import type { RoomSample } from '../contract';
import { roundTo } from '../rounding';
import type { Flow } from './flow';

/** Adds up what a room really got between two reports. */
export class Tally {
  private knownSeconds = 0;
  private unknownSeconds = 0;
  private activeSeconds = 0;
  private fullSeconds = 0;
  private hasOpening = false;
  private estimated = false;

  add(seconds: number, active: boolean | null, { opening }: Flow, estimated: boolean): void {
    if (active === null) this.unknownSeconds += seconds;
    else this.knownSeconds += seconds;
    this.estimated ||= estimated;
    if (!active) return;
    this.activeSeconds += seconds;
    this.fullSeconds += seconds * (opening ?? 1);
    this.hasOpening ||= opening !== null;
  }

  /** `active` and `estimated` are as the room stands at the report. */
  total(
    active: boolean | null,
    estimated: boolean,
  ): Pick<RoomSample, 'activeSeconds' | 'estimated' | 'opening'> {
    const unknown = this.knownSeconds === 0 && (this.unknownSeconds > 0 || active === null);
    return {
      activeSeconds: unknown ? null : this.activeSeconds,
      estimated: this.estimated || estimated,
      opening: this.hasOpening ? roundTo(this.fullSeconds / this.activeSeconds, 2) : undefined,
    };
  }
}
