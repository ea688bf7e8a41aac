import type { Coordinates } from '@roomtide/core/contract';

export interface WeatherFeed {
  forecast(location: Coordinates): Promise<{ at: number; tempC: number }[]>;
}
