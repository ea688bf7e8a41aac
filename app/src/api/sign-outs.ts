import { MINUTE } from '@roomtide/core/time';
import { Mutex } from 'async-mutex';
import { onForeground } from '../foreground';
import type { Services } from '../services';
import type { SecureStore } from '../services/secure-store';
import { useSession } from '../store/session';
import { request } from './client';
import { ApiError, hasErrorCode } from './errors';

/** Holds the tokens that were signed out on this phone, until the server has ended them too. */
const KEY = 'sign-outs';
const lock = new Mutex();

async function readWaiting(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.get(KEY)) ?? '[]');
}

function updateWaiting(
  secureStore: SecureStore,
  change: (tokens: string[]) => string[],
): Promise<void> {
  return lock.runExclusive(async () => {
    const tokens = change(await readWaiting(secureStore));
    if (tokens.length > 0) await secureStore.set(KEY, JSON.stringify(tokens));
    else await secureStore.remove(KEY);
  });
}

export function queueSignOut(secureStore: SecureStore, token: string): Promise<void> {
  return updateWaiting(secureStore, (tokens) => [...tokens, token]);
}

async function sendWaiting(secureStore: SecureStore): Promise<void> {
  for (const token of await readWaiting(secureStore)) {
    try {
      await request('signOut', { token });
    } catch (error) {
      if (!hasErrorCode(error, 'signed_out')) throw error;
    }
    await updateWaiting(secureStore, (tokens) => tokens.filter((other) => other !== token));
  }
}

/** Tells the server of queued sign-outs, whoever is signed in. Returns a function that stops it. */
export function startSendingSignOuts({
  connectivity,
  crashReporter,
  secureStore,
}: Pick<Services, 'connectivity' | 'crashReporter' | 'secureStore'>): () => void {
  const sending = new Mutex();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function send(): void {
    sending
      .runExclusive(() => sendWaiting(secureStore))
      .catch((error: unknown) => {
        clearTimeout(retry);
        if (!(error instanceof ApiError)) crashReporter.record(error);
        else if (!stopped) retry = setTimeout(send, MINUTE);
      });
  }

  const subscriptions = [
    connectivity.subscribe((connected) => connected && send()),
    useSession.subscribe(send),
    onForeground(send),
  ];
  return () => {
    stopped = true;
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
