import type { Steps } from '@roomtide/core/insights';
import { giveWay } from './right-of-way';

/** Lets the process answer others after each step. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await giveWay();
  }
}
