import { outsideAt } from '../room-model';
import { roundTo } from '../rounding';
import { DAY, HOUR } from '../time';

export interface OutdoorPoint {
  at: number;
  tempC: number;
  /** Sunshine on level ground, where the feed gives it. */
  sunWm2?: number;
}

export interface Forecast {
  fetchedAt: number;
  /** Hourly, oldest first. */
  hourly: OutdoorPoint[];
}

/** A forecast as it stands at one moment. */
interface Outlook {
  /** Up to 24 hours, from the running one. */
  hours: OutdoorPoint[];
  /** The coldest of the hours that count towards the cold-weather lead. */
  low: OutdoorPoint;
  /** The warmest of all `hours`, so that a summer evening tells of tomorrow's heat. */
  high: OutdoorPoint;
  /** The end of the last hour that counts. */
  until: number;
}

export const FORECAST_MAX_AGE = 6 * HOUR;
export const COLD_LOOKAHEAD = 12 * HOUR;

/** Null is "Weather unavailable": no forecast, a stale one, or one that misses hours that count. */
export function outlookAt(forecast: Forecast | null, now: number): Outlook | null {
  if (!forecast || now - forecast.fetchedAt > FORECAST_MAX_AGE) return null;
  const hours = forecast.hourly.filter(({ at }) => at + HOUR > now && at + HOUR <= now + DAY);
  const counted = hours.filter(({ at }) => at <= now + COLD_LOOKAHEAD);
  if (counted.length <= COLD_LOOKAHEAD / HOUR) return null;
  return {
    hours,
    low: counted.reduce((low, hour) => (hour.tempC < low.tempC ? hour : low)),
    high: hours.reduce((high, hour) => (hour.tempC > high.tempC ? hour : high)),
    until: Math.max(...counted.map(({ at }) => at)) + HOUR,
  };
}

/** Minutes that comfort starts early for the lowest temperature of the next 12 hours. */
export function coldLeadMinutes(lowC: number): number {
  if (lowC < -10) return 60;
  return lowC < 0 ? 30 : 0;
}

/** When this forecast next gives another cold-weather lead, or at the latest when it goes stale. */
export function nextColdLeadChange(forecast: Forecast, now: number): number {
  const leadAt = (at: number): number => coldLeadMinutes(outlookAt(forecast, at)?.low.tempC ?? 0);
  const lead = leadAt(now);
  const change = forecast.hourly.find(({ at }) => at > now && leadAt(at) !== lead);
  return Math.min(change?.at ?? Infinity, forecast.fetchedAt + FORECAST_MAX_AGE + 1);
}

type Lookup = (instant: number) => number | null;
export type WeatherLookups = Record<'outdoorAt' | 'sunAt', Lookup>;

/** The weather that readings are given, from the forecast hours that `hours` then returns. */
export function weatherLookups(hours: () => readonly OutdoorPoint[]): WeatherLookups {
  return {
    outdoorAt(instant) {
      const outside = outsideAt(hours(), instant);
      return outside && roundTo(outside.tempC, 1);
    },
    sunAt(instant) {
      const known = hours().some(({ sunWm2 }) => sunWm2 !== undefined);
      const outside = known ? outsideAt(hours(), instant) : null;
      return outside && Math.round(outside.sunWm2);
    },
  };
}
