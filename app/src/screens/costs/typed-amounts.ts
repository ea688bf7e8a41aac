import { parseTypedNumber } from '@roomtide/core/contract';

const UNITS_AND_GAPS = /kwh|m[23²³]|[\s'’€£$]/gi;
const IN_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/** A price, an area or a factor, with or without its sign or unit. */
export function parseSmall(text: string): number {
  return parseTypedNumber(text.replace(UNITS_AND_GAPS, ''));
}

/**
 * "12,000", "12.000,5" or "12'000 kWh". A meter has three decimals, so "1.234" can be read both
 * ways: it is taken as thousands unless the other reading is nearer to `near`.
 */
export function parseLarge(text: string, near?: number): number {
  const digits = text.replace(UNITS_AND_GAPS, '');
  const decimal = parseTypedNumber(digits);
  if (IN_THOUSANDS.test(digits)) {
    const whole = Number(digits.replace(/\D/g, ''));
    return near !== undefined && Math.abs(decimal - near) < Math.abs(whole - near)
      ? decimal
      : whole;
  }
  const [, grouped = '', mark = '', fraction] = /^(.+)([.,])(\d*)$/.exec(digits) ?? [];
  const hasBoth = IN_THOUSANDS.test(grouped) && !grouped.includes(mark);
  return hasBoth ? Number(`${grouped.replace(/\D/g, '')}.${fraction}`) : decimal;
}
