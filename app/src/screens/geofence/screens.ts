import type { ScreenList } from '../../navigation/types';
import { GeofencingScreen } from './GeofencingScreen';
import { HomeAreaScreen } from './HomeAreaScreen';

export type GeofenceParams = { Geofencing: undefined; HomeArea: undefined };

export const geofenceScreens: ScreenList<GeofenceParams> = {
  Geofencing: GeofencingScreen,
  HomeArea: HomeAreaScreen,
};
