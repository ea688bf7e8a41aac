import type { GeofenceListener, Geofencing } from '@roomtide/app/src/services/geofencing';
import type { Region } from '@roomtide/core/contract';
import { metresBetween } from '@roomtide/core/presence';
import { phoneState } from './phone-state';

export function createPretendGeofencing(): Geofencing {
  let listener: GeofenceListener | undefined;
  let watched: (Region & { inside?: boolean })[] = [];
  const isAllowed = (): boolean => phoneState.getState().locationPermission === 'granted';

  function look(): void {
    if (!isAllowed()) return;
    for (const region of watched) {
      const inside = metresBetween(region, phoneState.getState().position) <= region.radiusM;
      if (inside === region.inside) continue;
      region.inside = inside;
      void listener?.onCrossing({ regionId: region.id, inside });
    }
  }
  phoneState.subscribe(look);

  return {
    available: true,
    async requestPermission() {},
    async obstacle() {
      if (!isAllowed()) return 'denied';
      return phoneState.getState().locationAccuracy ? null : 'accuracyOff';
    },
    async watch(regions) {
      watched = regions.map((region) => ({ ...region }));
      look();
    },
    async stop() {
      watched = [];
    },
    listen(added) {
      listener = added;
      phoneState.subscribe((phone, before) => {
        if (phone.locationPermission !== before.locationPermission) void added.onCheck();
      });
    },
  };
}
