import { USUAL_KWH_PER_M3, priceOn } from '@roomtide/core/contract';
import type {
  CostSettings,
  CostSettingsChange,
  EnergyUse,
  RoomSize,
  SystemMode,
} from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { costSettings } from '../../models/insights';

const UNSET: CostSettings = {
  meter: null,
  kwhPerM3: USUAL_KWH_PER_M3,
  yearlyKwh: null,
  tariff: null,
};

export async function loadCostSettings(
  queries: Queries,
  homeId: string,
): Promise<Record<SystemMode, CostSettings>> {
  const rows = await queries.select().from(costSettings).where(eq(costSettings.homeId, homeId));
  const of = (season: SystemMode): CostSettings => {
    const { meter, kwhPerM3, yearlyKwh, tariff } =
      rows.find((row) => row.season === season) ?? UNSET;
    return { meter, kwhPerM3, yearlyKwh, tariff };
  };
  return { heating: of('heating'), cooling: of('cooling') };
}

export async function changeCostSettings(
  { tx, home }: HomeChange,
  change: CostSettingsChange & Partial<CostSettings>,
): Promise<void> {
  const { tariff } = change;
  const prices = tariff?.prices.toSorted((a, b) => a.from.localeCompare(b.from)) ?? [];
  const row = { ...change, homeId: home.id, tariff: tariff && { ...tariff, prices } };
  await tx
    .insert(costSettings)
    .values(row)
    .onConflictDoUpdate({ target: [costSettings.homeId, costSettings.season], set: row });
}

/** The price corrects the one that is in force. Prices in another currency go. */
export async function setEnergyUse(
  change: HomeChange,
  { season, energyUse }: { season: SystemMode; energyUse: EnergyUse | null },
): Promise<void> {
  if (!energyUse) return changeCostSettings(change, { season, yearlyKwh: null });
  const { yearlyKwh, pricePerKwh, currency } = energyUse;
  const today = localDate(change.now, change.home.timezone);
  const { tariff } = (await loadCostSettings(change.tx, change.home.id))[season];
  const kept = tariff?.currency === currency ? tariff : null;
  const current = priceOn(kept, today);
  const prices = [
    ...(kept?.prices.filter((price) => price !== current) ?? []),
    { from: current?.from ?? today, pricePerKwh },
  ];
  await changeCostSettings(change, { season, yearlyKwh, tariff: { currency, prices } });
}

export function setRoomSizes(change: HomeChange, sizes: RoomSize[]): void {
  for (const { roomId, areaM2 } of sizes) change.updateRoom(change.room(roomId), { areaM2 });
}
