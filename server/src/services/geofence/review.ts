import { presenceEvent, SETTLING_TIME } from '@roomtide/core/presence';
import type { HomeChange } from '../../foundation/home-change';
import type { ModeRow } from '../../models/modes';
import { activeMode, setModeState } from '../modes/mode-state';
import { switchByGeofence } from '../modes/start-mode';
import { notify } from '../notifications/notify';
import { loadGeofence, loadPhones, saveGeofence } from '../../foundation/geofence';

async function askToEndHoliday(
  change: HomeChange,
  holiday: ModeRow,
  userId: string,
): Promise<void> {
  await saveGeofence(change, { earlyArrivalModeId: holiday.id });
  await notify(change, {
    type: 'earlyArrival',
    title: 'End holiday?',
    body: `You’re back at ${change.home.name}, and the holiday is still running.`,
    to: { userId },
  });
}

/**
 * Applies the last exit or the first entry, if there was one. Call it after anything that changes
 * who counts or where they are, such as removing a member.
 */
export async function reviewPresence(
  change: HomeChange,
  { entered = false, lostTrack = false }: { entered?: boolean; lostTrack?: boolean } = {},
): Promise<void> {
  const { tx, home, now } = change;
  const geofence = await loadGeofence(tx, home.id);
  const phones = home.geofenceEnabled ? await loadPhones(tx, home.id) : [];
  const paused = geofence.pausedUntil !== null;
  const justReturned = geofence.settledAt !== null;
  const active = await activeMode(change);
  const current = active?.type ?? 'home';
  const mayMissReturn = phones.length === 0 || lostTrack;
  if (mayMissReturn && active?.type === 'away' && active.source === 'geofence') {
    await setModeState(change, active, 'cancelled');
  }
  const event = presenceEvent({
    phones: phones.map(({ inside }) => inside),
    entered,
    lostTrack,
    paused,
    leftEmpty: geofence.leftEmpty,
    justReturned,
  });
  if (!event) return;

  const staysOn =
    current === 'holiday' || (current === 'party' && (paused || active?.pausesGeofence));
  if (event !== 'firstEntry') {
    await saveGeofence(change, { leftEmpty: event === 'lastExit', earlyArrivalModeId: null });
    const acts = event === 'lastExit' && geofence.awayOnLastExit && !staysOn;
    if (acts && current !== 'away') await switchByGeofence(change, 'away');
    return;
  }

  await saveGeofence(change, { leftEmpty: false, settledAt: now + SETTLING_TIME });
  change.wake('geofence', now + SETTLING_TIME);
  const arrived = phones.find(({ inside }) => inside);
  if (active?.type === 'holiday' && arrived && !justReturned) {
    await askToEndHoliday(change, active, arrived.userId);
  }
  if (geofence.homeOnFirstEntry && !staysOn && current !== 'home')
    await switchByGeofence(change, 'home');
}
