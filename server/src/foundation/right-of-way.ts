// Who goes first on the process's one thread: a person's target, then stations, then long sums.
import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Leaves most database connections to people's requests while every station reconnects at once. */
const bulk = pLimit(4);
const LONGEST_PRECEDENCE_MS = 100;
const PAUSE_IN_BACKLOG_MS = 10;

let precedence: Promise<void> | undefined;
let nextPrecedenceAt = 0;

/** Holds other work back until this is done: briefly, and for at most half the time. */
export function goFirst<Result>(work: Promise<Result>): Promise<Result> {
  const start = performance.now();
  if (precedence || start < nextPrecedenceAt) return work;
  precedence = Promise.race([Promise.allSettled([work]), setTimeout(LONGEST_PRECEDENCE_MS)]).then(
    () => {
      precedence = undefined;
      nextPrecedenceAt = start + 2 * (performance.now() - start);
    },
  );
  return work;
}

/** For what stations send, which nobody is waiting to see. */
export function inBulk(task: () => Promise<void> | undefined): Promise<void> {
  return bulk(async () => {
    await precedence;
    await task();
  });
}

/** Call between the pieces of a long computation, and before a query with a long answer. */
export async function giveWay(): Promise<void> {
  await (bulk.pendingCount > 0 ? setTimeout(PAUSE_IN_BACKLOG_MS) : setImmediate());
  await precedence;
}
