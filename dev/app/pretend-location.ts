import type { LocationService } from '@roomtide/app/src/services/location';
import { phoneState } from './phone-state';

export function createPretendLocation(): LocationService {
  let asked = false;
  const granted = (): boolean => asked && phoneState.getState().locationPermission !== 'denied';
  return {
    hasPermission: async () => granted(),
    async requestPermission() {
      asked = true;
      return granted();
    },
    async currentPosition() {
      if (!granted()) throw new Error('Location permission is missing');
      return phoneState.getState().position;
    },
    async openSettings() {
      if (window.confirm('Phone settings: always allow Roomtide to use your location?')) {
        phoneState.setState({ locationPermission: 'granted' });
      }
    },
  };
}
