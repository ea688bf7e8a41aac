import { routes, type RouteResponse } from '@roomtide/core/contract';
import { create } from 'zustand';
import type { SecureStore } from '../services/secure-store';

export type Session = RouteResponse<typeof routes.verifyCode>;

const SESSION_KEY = 'session';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

/** Null signs out on this phone, which closes the socket and clears the cache. */
export function setSession(session: Session | null): void {
  useSession.setState({ session });
}

export async function readStoredSession(secureStore: SecureStore): Promise<Session | null> {
  const stored = await secureStore.get(SESSION_KEY);
  return stored === null ? null : routes.verifyCode.response.parse(JSON.parse(stored));
}

export function storeSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  return session
    ? secureStore.set(SESSION_KEY, JSON.stringify(session))
    : secureStore.remove(SESSION_KEY);
}
