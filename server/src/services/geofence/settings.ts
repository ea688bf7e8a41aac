import type { GeofenceSettings } from '@roomtide/core/contract';
import type { HomeChange } from '../../foundation/home-change';
import { conflict } from '../../refusal';
import { circleChanged } from './circle';
import { saveGeofence } from '../../foundation/geofence';

export async function updateGeofence(
  change: HomeChange,
  settings: Omit<GeofenceSettings, 'location'>,
): Promise<void> {
  const { home } = change;
  const {
    enabled = home.geofenceEnabled,
    radiusM = home.geofenceRadiusM,
    ...modeChoices
  } = settings;
  if (enabled && home.lat === null) throw conflict('no_location', 'Set the home’s location first');
  if (Object.keys(modeChoices).length > 0) await saveGeofence(change, modeChoices);
  if (enabled === home.geofenceEnabled && radiusM === home.geofenceRadiusM) return;
  change.updateHome({ geofenceEnabled: enabled, geofenceRadiusM: radiusM });
  await circleChanged(change);
}
