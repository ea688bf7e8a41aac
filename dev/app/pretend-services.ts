import type { Services } from '@roomtide/app/src/services';
import { browserServices } from '@roomtide/web/src/services';
import { createFakePushGateway } from './fake-push-gateway';
import { phoneState } from './phone-state';
import { createPretendGeofencing } from './pretend-geofencing';
import { createPretendLocation } from './pretend-location';

/** A browser that pretends to be a phone, which the workbench and tests can steer. */
export const pretendServices: Services = {
  ...browserServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL || browserServices.apiUrl,
  connectivity: {
    subscribe(listener) {
      listener(phoneState.getState().online);
      return phoneState.subscribe(({ online }) => listener(online));
    },
  },
  geofencing: createPretendGeofencing(),
  location: createPretendLocation(),
  push: createFakePushGateway(),
};
