import type { ScreenList } from '../../navigation/types';

export type GeofenceParams = Record<never, never>;

export const geofenceScreens: ScreenList<GeofenceParams> = {};
