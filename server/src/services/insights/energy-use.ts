import type { EnergyUse, SystemMode } from '@roomtide/core/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { energyUses } from '../../models/insights';

function isOf(homeId: string, season: SystemMode): SQL | undefined {
  return and(eq(energyUses.homeId, homeId), eq(energyUses.season, season));
}

export async function loadEnergyUse(
  queries: Queries,
  homeId: string,
  season: SystemMode,
): Promise<EnergyUse | null> {
  const [row] = await queries.select().from(energyUses).where(isOf(homeId, season));
  return row?.energyUse ?? null;
}

export async function setEnergyUse(
  change: HomeChange,
  { season, energyUse }: { season: SystemMode; energyUse: EnergyUse | null },
): Promise<void> {
  const homeId = change.home.id;
  await change.tx.delete(energyUses).where(isOf(homeId, season));
  if (energyUse) await change.tx.insert(energyUses).values({ homeId, season, energyUse });
}
