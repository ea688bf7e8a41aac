import { USUAL_KWH_PER_M3, type MeterKind } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import { periodAround } from '@roomtide/core/statistics';
import { DAY, localDate } from '@roomtide/core/time';
import type { HomeChange } from '@roomtide/server/foundation/home-change';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { meterReadings, monthSummaries } from '@roomtide/server/models/insights';
import { notifications } from '@roomtide/server/models/notifications';
import { changeCostSettings } from '@roomtide/server/services/insights/cost-settings';
import { sendMonthSummary } from '@roomtide/server/services/insights/month-summary';
import { and, eq } from 'drizzle-orm';
import { HOUSE_TIMEZONE, gasUsed } from '../house';
import type { MeterState } from '../world/past';
import type { World } from '../world/world';

/** The chiller has a meter of its own. */
const DIALS: [MeterKind, (state: MeterState) => number][] = [
  ['gas', (state) => gasUsed(state) / USUAL_KWH_PER_M3],
  ['electricity', ({ cooling }) => cooling],
];
const PRICE_RISE_AGE = 80 * DAY;

/** Every four weeks up to yesterday, so that the history reaches a year behind the last two. */
function isReadingDay(daysAgo: number): boolean {
  return daysAgo % 28 === 1;
}

/** What the household has read off the simulated house's meters, and what it pays. */
export async function recordMeters(
  { context }: World,
  homeId: string,
  states: MeterState[],
): Promise<void> {
  const [first] = states;
  if (!first) return;
  const monthOf = (at: number): string =>
    periodAround('month', localDate(at, HOUSE_TIMEZONE)).first;
  const readings = states
    .filter((state, index) => state === first || isReadingDay(states.length - 1 - index))
    .flatMap((state) =>
      DIALS.map(([meter, valueOf]) => ({
        homeId,
        meter,
        at: state.at,
        value: roundTo(valueOf(state), 1),
        newMeter: false,
      })),
    );
  await changeHome(context, homeId, async (change) => {
    const rise = change.now - PRICE_RISE_AGE;
    const from = monthOf(rise - 365 * DAY);
    const gasPrices = [
      { from, pricePerKwh: 0.11 },
      { from: monthOf(rise), pricePerKwh: 0.12 },
    ];
    await change.tx.insert(meterReadings).values(readings);
    await changeCostSettings(change, {
      season: 'heating',
      meter: 'gas',
      tariff: { currency: 'EUR', prices: gasPrices },
    });
    await changeCostSettings(change, {
      season: 'cooling',
      meter: 'electricity',
      tariff: { currency: 'EUR', prices: [{ from, pricePerKwh: 0.34 }] },
    });
  });
}

/** The server may have summed last month up before it knew of the meter. */
export async function summariseAgain(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  await tx.delete(monthSummaries).where(eq(monthSummaries.homeId, home.id));
  await tx
    .delete(notifications)
    .where(and(eq(notifications.homeId, home.id), eq(notifications.type, 'monthlySummary')));
  await sendMonthSummary(change);
}
