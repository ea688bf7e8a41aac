import { HOUR } from '@roomtide/core/time';

/** Creates that may have gone through although no answer came, by URL. */
const unanswered = new Map<string, { body: string | undefined; key: string; at: number }>();

/** Sending the same again is a retry, and gets the same key: the server then makes no twin. */
export function attemptKey(url: string, data: unknown): string {
  const body = JSON.stringify(data);
  const earlier = unanswered.get(url);
  const at = Date.now();
  if (earlier && earlier.body === body && at - earlier.at < HOUR) return earlier.key;
  const key = `${at.toString(36)}${Math.random().toString(36).slice(1)}`;
  unanswered.set(url, { body, key, at });
  return key;
}

export function endAttempt(url: string): void {
  unanswered.delete(url);
}

/** An edit or a deletion may have undone what an attempt made, so the same again is meant anew. */
export function endAllAttempts(): void {
  unanswered.clear();
}
