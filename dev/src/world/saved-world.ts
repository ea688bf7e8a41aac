import type { Database } from '@roomtide/server';
import type { AssistantMemory } from '../assistant/assistant';
import { Obstacle } from '../obstacle';
import { carryOver, type EarlierHouse } from './carry-over';
import type { SavedHouse } from './house';
import type { SkySettings } from './sky';

/** All that is outside the server. It lives in the server's database, so the two never part. */
export interface SavedWorld {
  /** How far the clock is ahead of real time. */
  offset: number;
  sky: SkySettings;
  assistant: AssistantMemory;
  houses: SavedHouse[];
}

type StoredWorld = Omit<SavedWorld, 'houses'> & { houses: (SavedHouse | EarlierHouse)[] };

/** Returns nothing for a database that has yet to be seeded, and leaves that one empty. */
export async function loadWorld({ $client: pool }: Database): Promise<SavedWorld | undefined> {
  const foreign = await pool.query(`
    select where to_regclass('dev.world') is null
      and (exists (select from users) or exists (select from stations))`);
  if (foreign.rowCount) {
    throw new Obstacle('This database is in real use. Set DATABASE_URL to one for development.');
  }
  await pool.query(`
    create schema if not exists dev;
    create table if not exists dev.world (single boolean primary key default true, saved json not null)`);
  const { rows } = await pool.query<{ saved: StoredWorld }>('select saved from dev.world');
  const saved = rows[0]?.saved;
  if (!saved) {
    // What is there without a saved world is the rest of an interrupted first start.
    await pool.query('delete from homes; delete from users; delete from stations');
    return undefined;
  }
  const houses = saved.houses.map((house, index) =>
    'rooms' in house ? carryOver(house, index) : house,
  );
  return { ...saved, houses };
}

export async function saveWorld(db: Database, saved: SavedWorld): Promise<void> {
  await db.$client.query(
    'insert into dev.world (saved) values ($1) on conflict (single) do update set saved = $1',
    [JSON.stringify(saved)],
  );
}
