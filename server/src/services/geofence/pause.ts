import type { Duty } from '../home/duty';
import type { HomeChange } from '../home/home-change';
import { reviewPresence } from './review';
import { saveGeofence } from './store';

/** "Someone's home until…". Null ends the pause. */
export async function pauseUntil(change: HomeChange, pausedUntil: number | null): Promise<void> {
  await saveGeofence(change, { pausedUntil });
  change.setDeadline('geofence', pausedUntil);
  await reviewPresence(change);
}

export const geofenceDuty: Duty = {
  async settle(change) {
    await pauseUntil(change, null);
    return null;
  },
};
