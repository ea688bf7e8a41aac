import type { Database } from '@roomtide/server';
import { homes, type HomeRow } from '@roomtide/server/models/homes';
import { eq } from 'drizzle-orm';
import type { SavedHouse } from './house';

/** What the server has made of a house. Nothing, while its station is unclaimed. */
export async function findClaimedHome(
  db: Database,
  house: SavedHouse,
): Promise<HomeRow | undefined> {
  return (await db.select().from(homes).where(eq(homes.stationSerial, house.label.serial)))[0];
}
