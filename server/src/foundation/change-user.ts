import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { type Database, type Transaction, transaction } from '../database/connection';
import { type Effect, effectsOfTable } from '../models/effects';
import { memberships } from '../models/homes';
import { supportGrants } from '../models/installer';
import { homeSignals, sendSignals, type Signal } from '../signals/signal';

function homesThatKnow(tx: Transaction, userId: string): Promise<{ homeId: string }[]> {
  const { homeId, installerUserId } = supportGrants;
  return union(
    tx
      .select({ homeId: memberships.homeId })
      .from(memberships)
      .where(eq(memberships.userId, userId)),
    tx.select({ homeId }).from(supportGrants).where(eq(installerUserId, userId)),
  );
}

/** Changes what is a user's and no home's, and tells their phones and their households what follows. */
export function changeUser<Result>(
  db: Database,
  userId: string,
  apply: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return transaction(db, async (tx) => {
    const effects = new Set<Effect>();
    tx.$client.onWrite = (table) => effectsOfTable(table).forEach((effect) => effects.add(effect));
    const result = await apply(tx);
    const signals: Signal[] = [];
    for (const kind of ['access', 'inbox'] as const) {
      if (effects.delete(kind)) signals.push({ kind, userId });
    }
    for (const { homeId } of effects.size > 0 ? await homesThatKnow(tx, userId) : []) {
      for (const effect of effects) signals.push(...homeSignals(homeId, effect));
    }
    await sendSignals(tx, signals);
    return result;
  });
}
