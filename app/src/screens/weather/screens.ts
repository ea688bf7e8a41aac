import type { ScreenList } from '../../navigation/types';

export type WeatherParams = { Weather: undefined };

export const weatherScreens: ScreenList<WeatherParams> = {};
