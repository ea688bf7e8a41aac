import { randomInt } from 'node:crypto';
import { type Plan, planSchema, type Reason, type ServerMessage } from '@roomtide/core/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../database/connection';
import { stationPlans, type StationRow } from '../../models/stations';

/** Stations take versions up to 2⁴⁸, which leaves room for hundreds of millions of such steps. */
const LARGEST_STEP = 2 ** 20;

/** A station of protocol 1 rejects a whole plan that has any other. */
const FIRST_REASONS: readonly Reason[] = [
  'off',
  'window',
  'hold',
  'holiday',
  'away',
  'party',
  'earlyStart',
  'warmOnTime',
  'comfort',
  'eco',
  'manual',
];

type StoredPlan = typeof stationPlans.$inferSelect;

const { placeholder } = sql;

const upsertPlan = prepared((tx) =>
  tx
    .insert(stationPlans)
    .values({
      serial: placeholder('serial'),
      version: placeholder('version'),
      protocol: placeholder('protocol'),
      message: placeholder('message'),
    })
    .onConflictDoUpdate({
      target: stationPlans.serial,
      set: {
        version: sql`excluded.version`,
        protocol: sql`excluded.protocol`,
        message: sql`excluded.message`,
      },
    })
    .prepare('store_plan'),
);

const otherPlan = prepared((queries) =>
  queries
    .select()
    .from(stationPlans)
    .where(
      and(
        eq(stationPlans.serial, placeholder('serial')),
        ne(stationPlans.version, placeholder('version')),
      ),
    )
    .prepare('other_plan'),
);

/** The oldest protocol whose stations can follow the plan. */
export function protocolFor({ layout, rooms }: Pick<Plan, 'layout' | 'rooms'>): number {
  const hasNewReason = rooms.some(({ segments, fallbackWeek }) =>
    [...segments, ...fallbackWeek].some(([, , reason]) => !FIRST_REASONS.includes(reason)),
  );
  return layout || hasNewReason ? 2 : 1;
}

/** The version rises by a random step: a restored database must not give a used one to another plan. */
export async function storePlan(
  tx: Queries,
  { serial, planVersion, lastSeq }: StationRow,
  content: Omit<Plan, 'version' | 'afterSeq'>,
): Promise<StoredPlan> {
  const version = planVersion + randomInt(1, LARGEST_STEP);
  const message: ServerMessage = { type: 'plan', plan: { ...content, version, afterSeq: lastSeq } };
  const stored = {
    serial,
    version,
    protocol: protocolFor(content),
    message: JSON.stringify(message),
  };
  await upsertPlan(tx).execute(stored);
  return stored;
}

/** The station's plan, unless it has this version. */
export async function loadPlanUnless(
  queries: Queries,
  serial: string,
  version: number,
): Promise<StoredPlan | undefined> {
  return (await otherPlan(queries).execute({ serial, version }))[0];
}

export async function loadPlan(queries: Queries, serial: string): Promise<Plan | undefined> {
  const stored = await loadPlanUnless(queries, serial, 0);
  return stored && planSchema.parse(JSON.parse(stored.message).plan);
}
