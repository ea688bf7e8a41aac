import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS, type PresenceReport } from '@roomtide/core/contract';
import { Mutex } from 'async-mutex';

/** What outlasts the app between two wakes. */
interface Memory {
  watchedIds: string[];
  /** The latest for each circle, oldest first. */
  reports: PresenceReport[];
}

const KEY = 'roomtide.presence';
// The system may deliver several crossings at once.
const lock = new Mutex();

async function read(): Promise<Memory> {
  const stored = await AsyncStorage.getItem(KEY);
  return stored === null ? { watchedIds: [], reports: [] } : JSON.parse(stored);
}

function update(change: (memory: Memory) => Memory): Promise<void> {
  return lock.runExclusive(async () =>
    AsyncStorage.setItem(KEY, JSON.stringify(change(await read()))),
  );
}

export function recall(): Promise<Memory> {
  return lock.runExclusive(read);
}

export function noteSide(regionId: string, inside: boolean | null): Promise<void> {
  return update(({ watchedIds, reports }) => {
    // The clock carries it over a reinstall, and the count over a clock that was set back.
    const sequence = Math.max(Date.now(), (reports.at(-1)?.sequence ?? 0) + 1);
    const others = reports.filter((report) => report.regionId !== regionId);
    return {
      watchedIds,
      reports: [...others, { regionId, inside, sequence }].slice(-LIMITS.homesPerUser),
    };
  });
}

export function noteWatched(watchedIds: string[]): Promise<void> {
  return update(({ reports }) => ({
    watchedIds,
    reports: reports.filter(({ regionId }) => watchedIds.includes(regionId)),
  }));
}

export function forget(): Promise<void> {
  return lock.runExclusive(() => AsyncStorage.removeItem(KEY));
}
