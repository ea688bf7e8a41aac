import { loadAsync } from 'expo-font';
import type { Services } from '.';
import { createPhoneConnectivity } from './connectivity';
import { createPhoneCrashReporter } from './crash-reporter';
import { phoneGeofencing } from './geofencing';
import { phoneHaptics } from './haptics';
import { phoneLocation } from './location';
import { createSocketPushGateway } from './push-gateway';
import { phoneSecureStore } from './secure-store';
import { phoneSharing } from './sharing';
import { phoneWebBrowser } from './web-browser';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivity: createPhoneConnectivity(apiUrl),
    crashReporter: createPhoneCrashReporter(),
    geofencing: phoneGeofencing,
    haptics: phoneHaptics,
    loadFonts: loadAsync,
    location: phoneLocation,
    push: createSocketPushGateway(),
    secureStore: phoneSecureStore,
    sharing: phoneSharing,
    webBrowser: phoneWebBrowser,
  };
}
