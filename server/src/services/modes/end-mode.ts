import { occupancyOf } from '@roomtide/core/presence';
import { loadGeofence, loadPhones } from '../../foundation/geofence';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { notFound } from '../../refusal';
import { callOff } from './mode-state';
import { switchByGeofence } from './start-mode';

/** For when a mode is over. Starts Away if everyone is still out, and returns whether it did. */
export async function awayIfEmpty(change: HomeChange): Promise<boolean> {
  const { tx, home } = change;
  if (!home.geofenceEnabled) return false;
  const { awayOnLastExit, leftEmpty } = await loadGeofence(tx, home.id);
  const phones = (await loadPhones(tx, home.id)).map(({ inside }) => inside);
  const empty = awayOnLastExit && leftEmpty && occupancyOf(phones) === 'empty';
  if (empty) await switchByGeofence(change, 'away');
  return empty;
}

export async function cancelMode(
  change: HomeChange,
  modeId: string,
  byUserId: string,
): Promise<void> {
  const mode = (await loadOpenModes(change.tx, change.home.id)).find(({ id }) => id === modeId);
  if (!mode) throw notFound('This mode has already ended');
  await callOff(change, mode, byUserId);
  if (mode.type === 'party') await awayIfEmpty(change);
}
