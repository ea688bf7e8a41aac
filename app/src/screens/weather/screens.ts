import type { ScreenList } from '../../navigation/types';
import { HomeLocationScreen } from '../location/HomeLocationScreen';
import { WeatherScreen } from './WeatherScreen';

export type WeatherParams = { Weather: undefined; HomeLocation: undefined };

export const weatherScreens: ScreenList<WeatherParams> = {
  Weather: WeatherScreen,
  HomeLocation: HomeLocationScreen,
};
