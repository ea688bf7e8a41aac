import type { Services } from '@roomtide/app/src/services';
import { createBrowserGeofencing } from './browser-geofencing';
import { createBrowserLocation } from './browser-location';
import { browserSecureStore } from './browser-secure-store';
import { browserSharing } from './browser-sharing';
import { createFakePushGateway } from './fake-push-gateway';
import { phoneState } from './phone-state';
import { popUpBrowser } from './pop-up-browser';

export const browserServices: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
  connectivity: {
    subscribe(listener) {
      listener(phoneState.getState().online);
      return phoneState.subscribe(({ online }) => listener(online));
    },
  },
  crashReporter: { record: (error) => console.error(error) },
  geofencing: createBrowserGeofencing(),
  haptics: { step() {}, limit() {}, success() {} },
  location: createBrowserLocation(),
  push: createFakePushGateway(),
  secureStore: browserSecureStore,
  sharing: browserSharing,
  webBrowser: popUpBrowser,
};
