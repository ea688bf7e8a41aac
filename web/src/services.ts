import type { Services } from '@roomtide/app/src/services';
import { createSocketPushGateway } from '@roomtide/app/src/services/push-gateway';
import { Asset } from 'expo-asset';
import { browserLocation } from './location';
import { popUpBrowser } from './pop-up-browser';
import { browserSecureStore } from './secure-store';
import { browserSharing } from './sharing';

export const browserServices: Services = {
  apiUrl: window.location.origin,
  connectivity: {
    subscribe(listener) {
      const stopped = new AbortController();
      // Not `navigator.onLine`, which is false where the server runs on the same, unconnected computer.
      listener(true);
      window.addEventListener('online', () => listener(true), stopped);
      window.addEventListener('offline', () => listener(false), stopped);
      return () => stopped.abort();
    },
  },
  crashReporter: { record: (error) => console.error(error) },
  // A closed page learns nothing of where its device is.
  geofencing: {
    available: false,
    obstacle: async () => 'denied',
    async requestPermission() {},
    async watch() {},
    async stop() {},
    listen() {},
  },
  haptics: { step() {}, limit() {}, success() {} },
  // expo-font would write a style sheet into the page, which the content policy forbids.
  loadFonts: (files) =>
    Promise.all(
      Object.entries(files).map(async ([family, file]) =>
        document.fonts.add(
          await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load(),
        ),
      ),
    ),
  location: browserLocation,
  push: createSocketPushGateway(),
  secureStore: browserSecureStore,
  sharing: browserSharing,
  webBrowser: popUpBrowser,
};
