import type { Services } from '@roomtide/app/src/services';
import { createSocketPushGateway } from '@roomtide/app/src/services/push-gateway';

export function createFakeServices() {
  const secrets = new Map<string, string>();
  const networkListeners = new Set<(connected: boolean) => void>();

  return {
    apiUrl: 'https://roomtide.test',
    connectivity: {
      subscribe(listener: (connected: boolean) => void) {
        networkListeners.add(listener);
        listener(true);
        return () => void networkListeners.delete(listener);
      },
    },
    crashReporter: { record: jest.fn() },
    geofencing: {
      available: true,
      requestPermission: jest.fn(async () => {}),
      obstacle: jest.fn().mockResolvedValue(null),
      watch: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
      listen: jest.fn(),
    },
    haptics: { step: jest.fn(), limit: jest.fn(), success: jest.fn() },
    loadFonts: async () => {},
    location: {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
      currentPosition: jest.fn(async () => ({ lat: 48.137, lon: 11.575 })),
      openSettings: jest.fn(async () => {}),
    },
    push: createSocketPushGateway(),
    secureStore: {
      get: async (key: string) => secrets.get(key) ?? null,
      set: async (key: string, value: string) => void secrets.set(key, value),
      remove: async (key: string) => void secrets.delete(key),
    },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    webBrowser: { open: jest.fn(async () => {}) },
    setNetwork: (connected: boolean) => networkListeners.forEach((listener) => listener(connected)),
  } satisfies Services & Record<string, unknown>;
}
