import type { Coordinates } from '@roomtide/core/contract';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

/** The phone's position while the app is in use. */
export interface LocationService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, if it will still show, and tells whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects without permission, or when the phone finds no position. */
  currentPosition(): Promise<Coordinates>;
  /** Missing where an app cannot open them. */
  openSettings?(): Promise<void>;
}

export const phoneLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async currentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
  openSettings,
};
