import { modeRuns } from '@roomtide/core/schedule';
import { eq } from 'drizzle-orm';
import { type Duty, earliest } from '../../foundation/duty';
import { loadGeofence, saveGeofence } from '../../foundation/geofence';
import type { HomeChange } from '../../foundation/home-change';
import { type ModeRow, modes } from '../../models/modes';
import { activeMode, setModeState } from '../modes/mode-state';
import { reviewPresence } from './review';

/** "Someone's home until…". Whoever started an Away, it would leave that someone in the cold. */
export async function pauseUntil(change: HomeChange, pausedUntil: number): Promise<void> {
  await saveGeofence(change, { pausedUntil });
  change.wake('geofence', pausedUntil);
  const active = await activeMode(change);
  if (active?.type === 'away') await setModeState(change, active, 'cancelled');
  await reviewPresence(change);
}

/** Ends "Someone's home", also where a party has set it. */
export async function endPause(change: HomeChange): Promise<void> {
  const active = await activeMode(change);
  if (active?.pausesGeofence) {
    await change.tx.update(modes).set({ pausesGeofence: false }).where(eq(modes.id, active.id));
    // An exit that the party sat out counts afresh.
    await saveGeofence(change, { leftEmpty: false });
  }
  await saveGeofence(change, { pausedUntil: null });
  await reviewPresence(change);
}

/** The later of the pause that was set and a party's, which lasts as long as the party does. */
export function pauseEnd(pausedUntil: number | null, open: ModeRow[]): number | null {
  const [running] = modeRuns(open);
  return running && open[0]?.pausesGeofence ? Math.max(running.end, pausedUntil ?? 0) : pausedUntil;
}

export const geofenceDuty: Duty = {
  async settle(change) {
    const stored = await loadGeofence(change.tx, change.home.id);
    const ifAhead = (at: number | null): number | null => (at && at > change.now ? at : null);
    const waits = {
      pausedUntil: ifAhead(stored.pausedUntil),
      settledAt: ifAhead(stored.settledAt),
    };
    await saveGeofence(change, waits);
    await reviewPresence(change);
    return earliest(Object.values(waits));
  },
};
