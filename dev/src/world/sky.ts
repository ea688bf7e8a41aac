import { createServer } from 'node:http';
import type { ForecastHour } from '@roomtide/core/contract';
import { toIso, type Clock } from '@roomtide/core/time';
import { createWeather, steadyWeather, type Outdoors, type Weather } from '../house';
import { LOOPBACK, closeNow, listenOnLoopback } from '../listen';

export interface SkySettings {
  /** Holds the outdoor temperature and its forecast. Null is the simulated climate. */
  fixedTemp: number | null;
  feedDown: boolean;
}

const CLIMATE_SEED = 9;

/** The weather over every house of a world. */
export class Sky implements Weather {
  private readonly climate = createWeather(CLIMATE_SEED);

  constructor(readonly settings: SkySettings) {}

  at(instant: number): Outdoors {
    return this.current().at(instant);
  }

  forecast(madeAt: number, hours?: number): ReturnType<Weather['forecast']> {
    return this.current().forecast(madeAt, hours);
  }

  private current(): Weather {
    const { fixedTemp } = this.settings;
    return fixedTemp === null ? this.climate : steadyWeather(fixedTemp);
  }
}

function feedHours(weather: Weather, now: number): ForecastHour[] {
  return weather.forecast(now).map(({ at, ...hour }) => ({ time: toIso(at), ...hour }));
}

/** Stands in for the operator's weather feed. Every place has the same sky. */
export async function startWeatherFeed(
  sky: Sky,
  clock: Clock,
): Promise<{ url: string; stop(): Promise<void> }> {
  const server = createServer((request, response) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    if (sky.settings.feedDown) response.writeHead(503).end();
    else if (!query.has('lat') || !query.has('lon')) response.writeHead(400).end();
    else {
      response.writeHead(200, { 'content-type': 'application/json' });
      response.end(JSON.stringify(feedHours(sky, clock.now())));
    }
  });
  const port = await listenOnLoopback(server);
  return { url: `http://${LOOPBACK}:${port}/`, stop: () => closeNow(server) };
}
