import pLimit, { type Limit } from 'p-limit';
import { Refusal } from '../refusal';

/** Statistics asks for four rooms at once. */
const MOST_PER_USER = 4;
/** Leaves most database connections to everything else. */
const RUNNING_IN_ALL = 3;

/** Runs a user's heavy reads one after another, and refuses at once those that would pile up. */
export function createHeavyReadQueue(): (userId: string, read: () => unknown) => Promise<unknown> {
  const everyone = pLimit(RUNNING_IN_ALL);
  const lines = new Map<string, { inTurn: Limit; length: number }>();

  return async (userId, read) => {
    const line = lines.get(userId) ?? { inTurn: pLimit(1), length: 0 };
    if (line.length >= MOST_PER_USER) {
      const message = `${MOST_PER_USER} of your exports, charts or insights are still loading. Try again in a moment.`;
      throw new Refusal(429, 'too_busy', message);
    }
    lines.set(userId, line);
    line.length++;
    try {
      return await line.inTurn(() => everyone(read));
    } finally {
      if (--line.length === 0) lines.delete(userId);
    }
  };
}
