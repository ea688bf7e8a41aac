import { type Topic, topicSchema } from '@roomtide/core/contract';
import { type Queries, runNamed } from '../database/connection';
import type { Effect } from '../models/effects';

export const SIGNAL_CHANNEL = 'roomtide';

/** What one server process tells all of them. Ids only: whoever holds a socket loads the rest. */
export type Signal =
  | { kind: 'rooms'; homeId: string; roomIds: string[] }
  | { kind: 'modes'; homeId: string }
  | { kind: 'station'; homeId: string }
  | { kind: 'topic'; homeId: string; topic: Topic }
  | { kind: 'notification'; userId: string; notificationId: string }
  /** The user's sessions, homes or invitations changed. */
  | { kind: 'access'; userId: string }
  /** Notifications were read or deleted. */
  | { kind: 'inbox'; userId: string }
  | { kind: 'grantRevoked'; userId: string; homeId: string; grantId: string }
  | { kind: 'command'; commandId: string; confirmed: boolean }
  | { kind: 'secretRenewed'; serial: string }
  | { kind: 'plan'; serial: string };

/** What tells a household's phones of an effect that concerns its whole home. */
export function homeSignals(homeId: string, effect: Effect): Signal[] {
  if (effect === 'modes' || effect === 'station') return [{ kind: effect, homeId }];
  const topic = topicSchema.options.find((name) => name === effect);
  return topic ? [{ kind: 'topic', homeId, topic }] : [];
}

/** Inside a transaction, PostgreSQL delivers them only if it commits. */
export async function sendSignals(queries: Queries, signals: Signal[]): Promise<void> {
  if (signals.length === 0) return;
  await runNamed(queries, {
    name: 'send_signals',
    text: `select pg_notify('${SIGNAL_CHANNEL}', payload) from unnest($1::text[]) as payload`,
    values: [signals.map((signal) => JSON.stringify(signal))],
  });
}
