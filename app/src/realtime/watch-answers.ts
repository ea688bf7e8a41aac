import { SECOND } from '@roomtide/core/time';
import { isAxiosError } from 'axios';
import { http, request } from '../api/client';
import { ApiError } from '../api/errors';

const ASK_AGAIN_MS = 3 * SECOND;

/** From the server without its database, or from a proxy without the server. */
const isOutage = (status: number | null | undefined): boolean =>
  status === 502 || status === 503 || status === 504;

/**
 * One such answer may concern only its own route, so the simplest route is asked, and asked again
 * for as long as it fails too. Returns the function that stops watching.
 */
export function watchAnswers(onChange: (answers: boolean) => void): () => void {
  const stopped = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAsking = false;

  async function ask(answeredBefore: boolean): Promise<void> {
    isAsking = true;
    const answers = await request('listHomes', { signal: stopped.signal }).then(
      () => true,
      (error: unknown) => !(error instanceof ApiError && isOutage(error.status ?? 503)),
    );
    if (stopped.signal.aborted) return;
    if (answers !== answeredBefore) onChange(answers);
    isAsking = !answers;
    if (!answers) timer = setTimeout(() => void ask(false), ASK_AGAIN_MS);
  }

  const interceptor = http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAsking && isAxiosError(error) && isOutage(error.response?.status)) void ask(true);
    throw error;
  });
  return () => {
    stopped.abort();
    clearTimeout(timer);
    http.interceptors.response.eject(interceptor);
  };
}
