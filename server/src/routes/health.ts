import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '../foundation/context';
import { Refusal } from '../refusal';

/** `/health` says that the process lives, `/ready` that it can serve. */
export function createHealthRouter({ db, signals }: Context): Router {
  return Router()
    .get('/health', (_request, response) => void response.json({ ok: true }))
    .get('/ready', async (_request, response) => {
      await db.execute(sql`select 1`);
      if (signals.connectedSince === null)
        throw new Refusal(503, 'unavailable', 'Reconnecting to the database');
      response.json({ ok: true });
    });
}
