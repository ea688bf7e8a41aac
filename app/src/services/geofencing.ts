import type { Region } from '@roomtide/core/contract';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

/** Why the phone cannot watch a circle. */
export type Obstacle = 'denied' | 'approximate' | 'switchedOff' | 'accuracyOff';

interface Crossing {
  regionId: string;
  inside: boolean;
}

/** Called also while the app is closed. The system keeps it alive until the promise settles. */
export interface GeofenceListener {
  onCrossing(crossing: Crossing): Promise<void>;
  /** Now and then, while circles are watched and the phone has a network. */
  onCheck(): Promise<void>;
  /** The system has stopped watching, or could not start. */
  onFailure(error: Error): Promise<void>;
}

export interface Geofencing {
  /** False on a device that can never watch a circle. */
  available: boolean;
  /** Shows the system's prompts: location, location in the background, Android's Location Accuracy. */
  requestPermission(): Promise<void>;
  obstacle(): Promise<Obstacle | null>;
  /** Replaces the watched circles. Each soon gives a crossing that says which side the phone is on. */
  watch(regions: Region[]): Promise<void>;
  stop(): Promise<void>;
  /** Call as the bundle loads: a task that is not defined when it is due gets unregistered. */
  listen(listener: GeofenceListener): void;
}

const CROSSING_TASK = 'roomtide.geofence';
const CHECK_TASK = 'roomtide.geofence-check';
const CHECK_MINUTES = 15;

export const phoneGeofencing: Geofencing = {
  available: true,

  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted || !(await Location.requestBackgroundPermissionsAsync()).granted) return;
    // It rejects when the user declines, which `obstacle` then tells.
    await Location.enableNetworkProviderAsync().catch(() => {});
  },

  async obstacle() {
    const { locationServicesEnabled, networkAvailable } = await Location.getProviderStatusAsync();
    if (!locationServicesEnabled) return 'switchedOff';
    if (!(await Location.getBackgroundPermissionsAsync()).granted) return 'denied';
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    // With satellites alone Android refuses every circle, and the library drops that answer.
    return networkAvailable === false ? 'accuracyOff' : null;
  },

  async watch(regions) {
    await Location.startGeofencingAsync(
      CROSSING_TASK,
      regions.map(({ id, lat, lon, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
      })),
    );
    await BackgroundTask.registerTaskAsync(CHECK_TASK, { minimumInterval: CHECK_MINUTES });
  },

  async stop() {
    // Not `stopGeofencingAsync`, which throws on Android once the permission is withdrawn.
    if (await TaskManager.isTaskRegisteredAsync(CROSSING_TASK)) {
      await TaskManager.unregisterTaskAsync(CROSSING_TASK);
    }
    await BackgroundTask.unregisterTaskAsync(CHECK_TASK);
  },

  listen({ onCrossing, onCheck, onFailure }) {
    TaskManager.defineTask<{ region: Required<Location.LocationRegion> }>(
      CROSSING_TASK,
      async ({ data, error }) => {
        if (error) return onFailure(new Error(error.message));
        // Not the event's type: on iOS the library calls it an exit when the state is unknown.
        const { identifier: regionId, state } = data.region;
        if (state === Location.GeofencingRegionState.Unknown) return;
        await onCrossing({ regionId, inside: state === Location.GeofencingRegionState.Inside });
      },
    );
    TaskManager.defineTask(CHECK_TASK, async () => {
      await onCheck();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },
};
