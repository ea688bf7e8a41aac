import type { LocationService } from '@roomtide/app/src/services/location';

const TIMEOUT_MS = 20_000;

const currentPosition: LocationService['currentPosition'] = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { timeout: TIMEOUT_MS, maximumAge: TIMEOUT_MS },
    ),
  );

export const browserLocation: LocationService = {
  currentPosition,
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  // A browser prompts only when it is asked for a position.
  requestPermission: () =>
    currentPosition().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
};
