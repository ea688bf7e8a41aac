import { forecastHourSchema, LIMITS, type Coordinates } from '@roomtide/core/contract';
import type { OutdoorPoint } from '@roomtide/core/thermal';
import { HOUR, SECOND } from '@roomtide/core/time';
import { z } from 'zod';

export interface WeatherFeed {
  /** Hourly, oldest first. */
  forecast(location: Coordinates): Promise<OutdoorPoint[]>;
}

const answerSchema = z
  .array(forecastHourSchema.transform(({ time, tempC }) => ({ at: Date.parse(time), tempC })))
  .refine(
    (hours) => hours.every(({ at }, index) => at - index * HOUR === hours[0]?.at),
    'The times must follow each other by one hour',
  );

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
export function createHttpWeatherFeed(address: string, timeoutMs = 5 * SECOND): WeatherFeed {
  const base = new URL(address);
  // fetch refuses these too, but with an error that would put them in the log.
  if (base.username || base.password) {
    throw new Error('The weather feed’s address may not hold a user name or password');
  }
  return {
    async forecast({ lat, lon }) {
      const url = new URL(base);
      url.searchParams.set('lat', String(lat));
      url.searchParams.set('lon', String(lon));
      const response = await fetch(url, {
        headers: { accept: 'application/json' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await readLimited(response);
      if (!response.ok) throw new Error(`The weather feed answered ${response.status}`);
      const { data, error } = answerSchema.safeParse(JSON.parse(text));
      if (data) return data;
      const [issue] = error.issues;
      throw new Error(`The weather feed’s answer is wrong at [${issue?.path}]: ${issue?.message}`);
    },
  };
}
