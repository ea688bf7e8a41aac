import { LIMITS, type Coordinates } from '@roomtide/core/contract';
import type { OutdoorPoint } from '@roomtide/core/thermal';
import { SECOND } from '@roomtide/core/time';
import { type ForecastQueries, forecastReader } from './forecast-reader';

export interface WeatherFeed {
  /** Hourly, oldest first. */
  forecast(location: Coordinates): Promise<OutdoorPoint[]>;
}

/** The coordinates go where `{lat}` and `{lon}` stand, or else into the query. */
function addressFor(template: string, { lat, lon }: Coordinates): URL {
  const filled = template.replaceAll('{lat}', String(lat)).replaceAll('{lon}', String(lon));
  const url = new URL(filled);
  if (filled === template) {
    url.searchParams.set('lat', String(lat));
    url.searchParams.set('lon', String(lon));
  }
  return url;
}

async function readLimited({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > LIMITS.messageBytes) throw new Error('The weather feed’s answer is too large');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** The feed at the operator's address, whose own query (such as a key) is kept. */
export function createHttpWeatherFeed(
  address: string,
  { timeoutMs = 5 * SECOND, ...queries }: ForecastQueries & { timeoutMs?: number } = {},
): WeatherFeed {
  const readForecast = forecastReader(queries);
  const base = new URL(address);
  // fetch refuses these too, but with an error that would put them in the log.
  if (base.username || base.password) {
    throw new Error('The weather feed’s address may not hold a user name or password');
  }
  return {
    async forecast(location) {
      const response = await fetch(addressFor(address, location), {
        // Some public services refuse a client that does not name itself.
        headers: { accept: 'application/json', 'user-agent': 'Roomtide' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await readLimited(response);
      if (!response.ok) throw new Error(`The weather feed answered ${response.status}`);
      return readForecast(JSON.parse(text));
    },
  };
}
