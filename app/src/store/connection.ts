import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@roomtide/core/time';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Connection {
  /** The server's clock minus the phone's. */
  clockOffset: number;
}

export const useConnection = create(
  persist<Connection>(() => ({ clockOffset: 0 }), {
    name: 'roomtide.connection',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The time on the server's clock. Components that show it take `useNow`. */
export function serverNow(): number {
  return Date.now() + useConnection.getState().clockOffset;
}

/** Returns how far off the app's clock was. */
export function noteServerTime(now: number): number {
  const error = Math.abs(now - serverNow());
  // Smaller errors are the network's delay, and not worth a redraw.
  if (error > 2 * SECOND) useConnection.setState({ clockOffset: now - Date.now() });
  return error;
}
