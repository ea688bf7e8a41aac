import { MINUTE } from '@roomtide/core/time';
import { Retries } from './retries';
import type { Unit } from './unit';

const WORTH_ASKING = { shortfall: 0.5, after: 5 * MINUTE };
const INCREDIBLE = { shortfall: 2, after: 30 * MINUTE };

/**
 * Doubts a device that says "shut" well short of its setpoint. If the report of its opening is
 * lost, Zigbee2MQTT's cache goes on saying so, and the boiler would never fire for it.
 */
export class ShutCheck {
  /** Until it next says that it is open. */
  isDisbelieved = false;
  private since: number | null = null;
  private readonly questions = new Retries();

  constructor(
    private readonly unit: Unit,
    /** The property to ask for, if there is one. */
    private readonly question: string | undefined,
    /** It may also be shut because it has missed its setpoint. */
    private readonly resendSetpoint: () => void,
  ) {}

  step(active: boolean | null, shortfall: number, now: number): void {
    const { question, questions } = this;
    const limit = question ? WORTH_ASKING : INCREDIBLE;
    if (active) this.isDisbelieved = false;
    if (active !== false || shortfall < limit.shortfall) {
      this.since = null;
      return questions.reset();
    }
    this.since ??= now;
    if (now - this.since < limit.after) return;
    if (question) {
      if (questions.take(now)) this.unit.ask(question, now);
    } else if (!this.isDisbelieved) {
      this.isDisbelieved = true;
      this.resendSetpoint();
    }
  }
}
