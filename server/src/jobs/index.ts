import { HOUR, SECOND } from '@roomtide/core/time';
import pLimit from 'p-limit';
import type { Context } from '../foundation/context';
import { deliverMail } from '../services/notifications/outbox';
import { refreshWeather } from './refresh-weather';
import { anyHomeDue, settleHomes } from './settle-homes';
import { sweep } from './sweep';

interface Job {
  name: string;
  every: number;
  run(context: Context, stopping: AbortSignal): Promise<void>;
}

// Each has its own timer, so a slow mail server or weather feed never delays a deadline.
const JOBS: Job[] = [
  { name: 'weather', every: SECOND, run: refreshWeather },
  { name: 'deadlines', every: SECOND, run: settleHomes },
  { name: 'mail', every: SECOND, run: deliverMail },
  { name: 'sweep', every: HOUR, run: sweep },
];

export interface Jobs {
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startJobs(context: Context): Jobs {
  const stopping = new AbortController();
  const running = JOBS.map(({ name, every, run }) => {
    const oneAtATime = pLimit(1);
    const runOnce = (): Promise<void> => oneAtATime(() => run(context, stopping.signal));
    const timer = setInterval(() => {
      if (oneAtATime.activeCount > 0) return;
      runOnce().catch((err: unknown) => context.log.warn({ err, job: name }, 'job failed'));
    }, every);
    return { runOnce, timer, finished: () => oneAtATime(() => undefined) };
  });

  return {
    async runAll() {
      // A home that a report has locked is skipped, so one round may not reach them all.
      do for (const { runOnce } of running) await runOnce();
      while (!stopping.signal.aborted && (await anyHomeDue(context)));
    },
    async stop() {
      stopping.abort();
      for (const { timer } of running) clearInterval(timer);
      await Promise.all(running.map(({ finished }) => finished()));
    },
  };
}
