import { presenceEvent } from '@roomtide/core/presence';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import type { ModeRow } from '../../models/modes';
import { setModeState } from '../modes/mode-state';
import { startMode } from '../modes/start-mode';
import { notify } from '../notifications/notify';
import { loadGeofence, loadPhones, saveGeofence } from './store';

async function switchTo(change: HomeChange, type: 'home' | 'away'): Promise<void> {
  // With an author, past modes would tell who came and went when.
  await startMode(change, { type, durationMinutes: null }, { source: 'geofence', createdBy: null });
}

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
  { entered = false }: { entered?: boolean } = {},
): Promise<void> {
  const { tx, home } = change;
  const geofence = await loadGeofence(tx, home.id);
  const phones = home.geofenceEnabled ? await loadPhones(tx, home.id) : [];
  const event = presenceEvent({
    phones: phones.map(({ inside }) => inside),
    entered,
    paused: geofence.pausedUntil !== null,
    leftEmpty: geofence.leftEmpty,
  });
  if (!event) return;

  await saveGeofence(change, { leftEmpty: event === 'lastExit', earlyArrivalModeId: null });
  const active = (await loadOpenModes(tx, home.id)).find(({ state }) => state === 'active');
  const current = active?.type ?? 'home';
  if (active?.type === 'holiday') {
    const arrived = event === 'firstEntry' && phones.find(({ inside }) => inside);
    if (arrived) await askToEndHoliday(change, active, arrived.userId);
  } else if (event === 'lastExit') {
    if (geofence.awayOnLastExit && current !== 'away') await switchTo(change, 'away');
  } else if (event === 'firstEntry') {
    if (geofence.homeOnFirstEntry && current !== 'home') await switchTo(change, 'home');
  } else if (active?.type === 'away' && active.source === 'geofence') {
    await setModeState(change, active, 'cancelled');
  }
}
