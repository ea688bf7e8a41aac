import { MAX_PAIRING_SECONDS } from '@roomtide/core/contract';
import { clamp } from '@roomtide/core/rounding';
import { MINUTE, SECOND } from '@roomtide/core/time';
import type { MessageBus } from './bus';
import { bridgeInfoSchema, failureSchema } from './payloads';

/** Lets units onto the Zigbee network, and takes them off it. */
export class Membership {
  private until: number | null = null;
  private askedUntil = -Infinity;
  private readonly removalsAskedAt = new Map<string, number>();

  constructor(private readonly bus: MessageBus) {}

  open(seconds: number, now: number): void {
    const time = clamp(Math.round(seconds), 0, MAX_PAIRING_SECONDS);
    this.askedUntil = now + time * SECOND;
    this.bus.publish('bridge/request/permit_join', { time });
  }

  openUntil(now: number): number | null {
    return this.until !== null && now < this.until ? this.until : null;
  }

  /** Tells whether `openUntil` has changed. */
  hearInfo(payload: unknown, now: number, clockShift: number): boolean {
    const { permit_join: isOpen, permit_join_end: end = Infinity } =
      bridgeInfoSchema.parse(payload);
    const before = this.until;
    // Its own word may be by another computer's clock, and is needed only if someone else has asked.
    const itsEnd = Math.min(end - clockShift, now + MAX_PAIRING_SECONDS * SECOND);
    this.until = !isOpen ? null : this.askedUntil > now ? this.askedUntil : itsEnd;
    return this.until !== before;
  }

  remove(address: string, now: number): void {
    if (now - (this.removalsAskedAt.get(address) ?? -Infinity) < MINUTE) return;
    this.removalsAskedAt.set(address, now);
    this.bus.publish('bridge/request/device/remove', { id: address, transaction: address });
  }

  /** A dead or sleeping unit cannot agree to leave, so it is struck off the list. */
  hearRemoval(payload: unknown): void {
    const id = failureSchema.safeParse(payload).data;
    if (id === undefined || !this.removalsAskedAt.has(id)) return;
    this.bus.publish('bridge/request/device/remove', { id, force: true });
  }
}
