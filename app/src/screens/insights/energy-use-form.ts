import { energyUseSchema, parseTypedNumber } from '@roomtide/core/contract';
import { z } from 'zod';

/** A bill says "12,000", "12.000" or "12'000 kWh", and none of them means twelve. */
function parseKwh(text: string): number {
  return parseTypedNumber(text.replace(/kwh/i, '').replace(/[.,'’](?=\d{3}(\D|$))/g, ''));
}

export const energyUseFormSchema = z
  .object({
    yearlyKwh: z.string().transform(parseKwh),
    pricePerKwh: z.string().transform((text) => parseTypedNumber(text.replace(/[€£$]/, ''))),
    currency: z.string(),
  })
  .pipe(energyUseSchema);
