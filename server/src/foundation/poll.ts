import { setTimeout as sleep } from 'node:timers/promises';

/** Asks, less and less often, until there is an answer or `milliseconds` of real time are up. */
export async function poll<Answer>(
  milliseconds: number,
  ask: () => Promise<Answer | undefined>,
): Promise<Answer | undefined> {
  const deadline = performance.now() + milliseconds;
  for (let pause = 20; ; pause = Math.min(2 * pause, 500)) {
    const answer = await ask();
    const left = deadline - performance.now();
    if (answer !== undefined || left <= 0) return answer;
    await sleep(Math.min(pause, left));
  }
}
