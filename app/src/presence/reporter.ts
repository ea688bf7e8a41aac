import type { Region } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import { Mutex } from 'async-mutex';
import { http, request } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { Services } from '../services';
import type { Geofencing, Obstacle } from '../services/geofencing';
import { readStoredSession } from '../store/session';
import { forget, noteSide, noteWatched, recall } from './memory';

/** iOS suspends an app about ten seconds after waking it for a crossing. */
const TIMEOUT = 8 * SECOND;
const lock = new Mutex();

/** Always sends the latest of every circle. The server skips what it has, so that is also the retry. */
async function sendReports({ secureStore }: Services): Promise<Region[]> {
  const session = await readStoredSession(secureStore);
  if (!session) return [];
  const body = { reports: (await recall()).reports };
  try {
    return (await request('reportPresence', { body, token: session.token, timeout: TIMEOUT }))
      .regions;
  } catch (error) {
    if (hasErrorCode(error, 'signed_out')) return [];
    throw error;
  }
}

async function stopWatching(geofencing: Geofencing): Promise<void> {
  await geofencing.stop();
  await forget();
}

/** For signing out. It waits for a sync under way, which would start watching again. */
export function stopPresenceReports(geofencing: Geofencing): Promise<void> {
  return lock.runExclusive(() => stopWatching(geofencing));
}

/**
 * Tells the server where this phone stands, and watches the circles that it answers with. `renew`
 * registers unchanged circles again: Android drops them silently when location is switched off.
 */
export function syncPresence(services: Services, { renew = true } = {}): Promise<Obstacle | null> {
  const { geofencing } = services;
  return lock.runExclusive(async () => {
    const { watchedIds } = await recall();
    const obstacle = await geofencing.obstacle();
    // A phone that would miss its return must not go on counting as outside.
    if (obstacle) await Promise.all(watchedIds.map((id) => noteSide(id, null)));

    const regions = await sendReports(services);
    const ids = regions.map(({ id }) => id);
    if (ids.length === 0) {
      await stopWatching(geofencing);
    } else if (!obstacle && (renew || ids.join() !== watchedIds.join())) {
      await geofencing.watch(regions);
      await noteWatched(ids);
    }
    return obstacle;
  });
}

export function recordFailure({ crashReporter }: Services, error: unknown): void {
  // What could not be sent is still stored, and goes with the next wake.
  if (!(error instanceof ApiError)) crashReporter.record(error);
}

/** For the entry point. With the app closed nothing renders, and only this runs. */
export function startPresenceReporter(services: Services): void {
  const { apiUrl, geofencing } = services;
  http.defaults.baseURL = apiUrl;

  const onFailure = (error: unknown): void => recordFailure(services, error);

  geofencing.listen({
    onCrossing: ({ regionId, inside }) =>
      noteSide(regionId, inside)
        // Renewing gives a crossing, so it would never end here.
        .then(async () => void (await syncPresence(services, { renew: false })))
        .catch(onFailure),
    onCheck: async () => void (await syncPresence(services).catch(onFailure)),
    async onFailure(error) {
      const obstacle = await syncPresence(services, { renew: false }).catch(onFailure);
      if (!obstacle) onFailure(error);
    },
  });
}
