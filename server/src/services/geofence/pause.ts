import type { Duty } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { reviewPresence } from './review';
import { loadGeofence, saveGeofence } from './store';

/** "Someone's home until…". Null ends the pause. */
export async function pauseUntil(change: HomeChange, pausedUntil: number | null): Promise<void> {
  await saveGeofence(change, { pausedUntil });
  change.setDeadline('geofence', pausedUntil);
  await reviewPresence(change);
}

/** Leaves a longer pause as it is. */
export async function extendPause(change: HomeChange, until: number): Promise<void> {
  const { pausedUntil } = await loadGeofence(change.tx, change.home.id);
  await pauseUntil(change, Math.max(until, pausedUntil ?? until));
}

export const geofenceDuty: Duty = {
  async settle(change) {
    await pauseUntil(change, null);
    return null;
  },
};
