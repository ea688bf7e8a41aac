import type { Amount, Costs } from '@roomtide/core/contract';
import { formatKwh, formatMoney, roughly } from '../../format';

export function energyOf({ kwh }: Amount): string {
  return formatKwh(roughly(kwh, 3));
}

/** Money where there is a price, and otherwise energy. */
export function formatAmount(amount: Amount, { settings: { tariff } }: Costs): string {
  return tariff && amount.cost !== null
    ? formatMoney(amount.cost, tariff.currency)
    : energyOf(amount);
}
