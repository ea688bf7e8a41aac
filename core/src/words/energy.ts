import { METER_UNITS, type MeterKind } from '../contract';
import { formatNumber } from './numbers';

/** For an estimate, whose further digits would claim too much. */
export function roughly(value: number, digits = 2): number {
  return Number(value.toPrecision(digits));
}

/** "1,240 kWh" or "7.5 kWh". */
export function formatKwh(kwh: number): string {
  return `${formatNumber(kwh, Math.abs(kwh) < 10 ? 1 : 0).replace(/\.0$/, '')} kWh`;
}

/** A formatter is slow to make, and a list of rooms words a dozen amounts. */
const formatters: Record<string, Intl.NumberFormat> = {};

function inCurrency(value: number, currency: string, least: number, most: number): string {
  const digits = { minimumFractionDigits: least, maximumFractionDigits: most };
  const key = `${currency} ${least} ${most}`;
  formatters[key] ??= new Intl.NumberFormat('en-GB', { style: 'currency', currency, ...digits });
  return formatters[key].format(value);
}

/** "€32" or "€4.50". */
export function formatMoney(cost: number, currency: string): string {
  const decimals = cost !== 0 && Math.abs(cost) < 10 ? 2 : 0;
  return inCurrency(cost, currency, decimals, decimals);
}

/** "€0.12" or "€0.1175". */
export function formatPrice(price: number, currency: string): string {
  return inCurrency(price, currency, 2, 4);
}

/** "12,345.6 m³". */
export function formatMeterValue(value: number, meter: MeterKind): string {
  return `${formatNumber(value, 3).replace(/\.?0+$/, '')} ${METER_UNITS[meter] ?? 'units'}`;
}
