import { forecastHourSchema } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import type { OutdoorPoint } from '@roomtide/core/thermal';
import { HOUR, SECOND } from '@roomtide/core/time';
import jsonata from 'jsonata';
import { z } from 'zod';

/** JSONata queries that each find one list in a feed's answer. */
export interface ForecastQueries {
  times?: string;
  temperatures?: string;
  sunshine?: string;
}

const LONGEST_STEP = 6 * HOUR;
/** In seconds this is the year 5138, and in milliseconds 1973. */
const LEAST_MILLISECONDS = 1e11;

const timeSchema = z.union(
  [
    z.number().transform((time) => (time < LEAST_MILLISECONDS ? time * SECOND : time)),
    z
      .string()
      .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/)
      .transform((time) =>
        Date.parse(/(Z|:\d\d(\.\d+)?[+-][\d:]+)$/.test(time) ? time : `${time}Z`),
      )
      .pipe(z.number()),
  ],
  'Not an ISO or Unix time',
);

const columnsSchema = z
  .object({
    times: z
      .array(timeSchema)
      .min(1, 'The query found none')
      .refine(
        (times) => times.every((at, index) => at > (times[index - 1] ?? -Infinity)),
        'They must be in order',
      ),
    temperatures: z.array(forecastHourSchema.shape.tempC.nullable()),
    sunshine: z.array(z.number().min(-10).max(1500).nullable()),
  })
  .refine(({ times, temperatures }) => temperatures.length === times.length, {
    path: ['temperatures'],
    error: 'There must be one for each time',
  });

/** Fills in the hours of a feed with longer steps, up to where its steps grow too long. */
function hourByHour(points: OutdoorPoint[]): OutdoorPoint[] {
  const hours: OutdoorPoint[] = [];
  let at = points[0]?.at ?? 0;
  for (const [index, to] of points.entries()) {
    const from = points[index - 1] ?? to;
    if (to.at - from.at > LONGEST_STEP) break;
    for (; at <= to.at; at += HOUR) {
      const share = at === to.at ? 1 : (at - from.at) / (to.at - from.at);
      const between = (first: number, last: number): number =>
        roundTo(first + (last - first) * share, 2);
      const hour: OutdoorPoint = { at, tempC: between(from.tempC, to.tempC) };
      if (to.sunWm2 !== undefined)
        hour.sunWm2 = Math.max(0, between(from.sunWm2 ?? to.sunWm2, to.sunWm2));
      hours.push(hour);
    }
  }
  return hours;
}

/** Reads an hourly forecast out of any JSON answer. */
export function forecastReader(
  queries: ForecastQueries,
): (answer: unknown) => Promise<OutdoorPoint[]> {
  const { times = 'time', temperatures = 'tempC', sunshine = 'sunWm2' } = queries;
  const compiled = Object.entries({ times, temperatures, sunshine }).map(
    ([name, query]) => [name, jsonata(query)] as const,
  );

  return async (answer) => {
    const found: Record<string, unknown[]> = {};
    // A query gives nothing for no match, and a bare value for one.
    for (const [name, query] of compiled)
      found[name] = [(await query.evaluate(answer)) ?? []].flat();
    const { data, error } = columnsSchema.safeParse(found);
    if (!data) {
      const [issue] = error.issues;
      throw new Error(`The weather feed’s answer is wrong at [${issue?.path}]: ${issue?.message}`);
    }
    // With some left out, there is no telling which hours the rest belong to.
    const sun = data.sunshine.length === data.times.length ? data.sunshine : [];
    return hourByHour(
      data.times.flatMap((at, index) => {
        const tempC = data.temperatures[index] ?? null;
        return tempC === null ? [] : { at, tempC, sunWm2: sun[index] ?? undefined };
      }),
    );
  };
}
