import { roundTo } from '@roomtide/core/rounding';
import { DAY, HOUR } from '@roomtide/core/time';
import { saturationMoisture } from './moisture';
import { deriveSeed, driftAt } from './random';

export interface Outdoors {
  temp: number;
  /** g/m³ */
  moisture: number;
  /** Direct sun on an east and a south wall, in W/m². Negative values light the opposite wall. */
  sunEast: number;
  sunSouth: number;
  /** Scattered light on any wall, in W/m². */
  daylight: number;
  /** All the light on level ground, in W/m², as a weather service gives it. */
  sunshine: number;
}

export interface ForecastHour {
  at: number;
  tempC: number;
  sunWm2: number;
}

export interface Weather {
  at(instant: number): Outdoors;
  /** Whole hours, from the one that `madeAt` falls in. The error grows with the distance. */
  forecast(madeAt: number, hours?: number): ForecastHour[];
}

const LATITUDE = (52.5 * Math.PI) / 180;
const SOLAR_NOON_UTC = 11.1;
const WARMEST_HOUR_UTC = 14;
const COLDEST_DAY_OF_YEAR = 17;
const DAYS_PER_YEAR = 365.2422;
const BRIGHTEST = 1000;
const TURN = 2 * Math.PI;

/** From −1 at the height of summer to 1 in the depth of winter. */
export function winterAt(instant: number): number {
  return Math.cos((TURN * (instant / DAY - COLDEST_DAY_OF_YEAR)) / DAYS_PER_YEAR);
}

function outdoorsAtHour(seed: number, hour: number): Outdoors {
  const day = (hour * HOUR) / DAY;
  const drift = (stream: number, days: number): number =>
    driftAt(deriveSeed(seed, stream), day / days);
  const winter = winterAt(hour * HOUR);
  const clearSky = Math.min(1, Math.max(0, 0.38 - 0.17 * winter + 0.38 * drift(0, 0.9)));

  const coldSpell = 7 * Math.max(0, winter) ** 2 * Math.max(0, drift(1, 6) - 0.6);
  const dailyMean = 10.6 - 9.4 * winter + 2.4 * drift(2, 2.3) + 2.6 * drift(3, 8.5) - coldSpell;
  const swing = (3.5 - 1.6 * winter) * (0.6 + clearSky);
  const temp = dailyMean + swing * Math.cos((TURN * (hour - WARMEST_HOUR_UTC)) / 24);
  const dewPoint = Math.min(temp, dailyMean - (4.4 - 2.2 * winter) * (0.7 + clearSky));

  const declination = -0.409 * Math.cos((TURN * (day + 10)) / DAYS_PER_YEAR);
  const hourAngle = (TURN * (hour - SOLAR_NOON_UTC)) / 24;
  const towardNoon = Math.cos(declination) * Math.cos(hourAngle);
  const up = Math.sin(LATITUDE) * Math.sin(declination) + Math.cos(LATITUDE) * towardNoon;
  const south = Math.sin(LATITUDE) * towardNoon - Math.cos(LATITUDE) * Math.sin(declination);
  const beam = up > 0 ? clearSky * 1000 * Math.exp(-0.17 / up) : 0;

  return {
    temp,
    moisture: saturationMoisture(dewPoint),
    sunEast: -beam * Math.cos(declination) * Math.sin(hourAngle),
    sunSouth: beam * south,
    daylight: 160 * Math.max(0, up),
    sunshine: (beam + 280) * Math.max(0, up),
  };
}

/** A Berlin-like climate, defined for any instant. */
export function createWeather(seed: number): Weather {
  const hours = new Map<number, Outdoors>();

  function atHour(hour: number): Outdoors {
    let outdoors = hours.get(hour);
    if (!outdoors) hours.set(hour, (outdoors = outdoorsAtHour(seed, hour)));
    return outdoors;
  }

  return {
    at(instant) {
      const hour = Math.floor(instant / HOUR);
      const share = instant / HOUR - hour;
      const from = atHour(hour);
      const to = atHour(hour + 1);
      return {
        temp: from.temp + (to.temp - from.temp) * share,
        moisture: from.moisture + (to.moisture - from.moisture) * share,
        sunEast: from.sunEast + (to.sunEast - from.sunEast) * share,
        sunSouth: from.sunSouth + (to.sunSouth - from.sunSouth) * share,
        daylight: from.daylight + (to.daylight - from.daylight) * share,
        sunshine: from.sunshine + (to.sunshine - from.sunshine) * share,
      };
    },
    forecast(madeAt, length = 48) {
      const first = Math.floor(madeAt / HOUR);
      // Like a real service, it runs its model anew every six hours.
      const run = deriveSeed(seed, Math.floor(first / 6));
      return Array.from({ length }, (_, ahead) => {
        const hour = first + ahead;
        const error = 0.28 * Math.sqrt(ahead) * driftAt(run, hour / 9);
        const sunError = 0.08 * Math.sqrt(ahead) * driftAt(~run, hour / 9);
        const { temp, sunshine } = atHour(hour);
        return {
          at: hour * HOUR,
          tempC: roundTo(temp + error, 1),
          sunWm2: Math.round(Math.min(BRIGHTEST, sunshine * Math.max(0.2, 1 + sunError))),
        };
      });
    },
  };
}

/** No sun and one temperature, forecast without error. */
export function steadyWeather(temp: number): Weather {
  const moisture = Math.min(12, 0.8 * saturationMoisture(temp));
  return {
    at: () => ({ temp, moisture, sunEast: 0, sunSouth: 0, daylight: 0, sunshine: 0 }),
    forecast: (madeAt, length = 48) =>
      Array.from({ length }, (_, ahead) => ({
        at: (Math.floor(madeAt / HOUR) + ahead) * HOUR,
        tempC: temp,
        sunWm2: 0,
      })),
  };
}
