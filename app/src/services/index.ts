import { createContext, use } from 'react';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { Geofencing } from './geofencing';
import type { Haptics } from './haptics';
import type { LocationService } from './location';
import type { PushGateway } from './push-gateway';
import type { SecureStore } from './secure-store';
import type { Sharing } from './sharing';
import type { WebBrowser } from './web-browser';

/** What the app needs of the device it runs on. The entry point hands these in. */
export interface Services {
  /** The server's address, with no slash at the end. */
  apiUrl: string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  geofencing: Geofencing;
  haptics: Haptics;
  /** Takes the bundled files by the name of their family. */
  loadFonts(files: Record<string, number>): Promise<unknown>;
  location: LocationService;
  push: PushGateway;
  secureStore: SecureStore;
  sharing: Sharing;
  webBrowser: WebBrowser;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside <App>');
  return services;
}
