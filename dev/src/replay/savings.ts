import { localDateSchema, systemModeSchema } from '@roomtide/core/contract';
import { energyStarSavings } from '@roomtide/core/insights';
import { z } from 'zod';
import { parseJsonLines } from './json-lines';

const minutesSchema = z.number().min(0).nullable();
const hourlySchema = z.array(z.number().nullable()).length(24);

const thermostatSchema = z.object({
  systemMode: systemModeSchema,
  days: z.array(
    z.object({
      date: localDateSchema,
      heatingMinutes: minutesSchema,
      coolingMinutes: minutesSchema,
      indoor: hourlySchema,
      outdoor: hourlySchema,
    }),
  ),
});

/** One thermostat per line. Without a usable day there is no percentage. */
export function replaySavings(text: string): { days: number; savingsPercent: number | null }[] {
  return parseJsonLines(text, thermostatSchema).map(({ days, systemMode }) => {
    const inOrder = days.toSorted((a, b) => a.date.localeCompare(b.date));
    const result = energyStarSavings(inOrder, systemMode);
    return { days: result?.days.length ?? 0, savingsPercent: result?.savingsPercent ?? null };
  });
}
