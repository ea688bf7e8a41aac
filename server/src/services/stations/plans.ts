import type { Plan, ServerMessage } from '@roomtide/core/contract';
import { roomProgram } from '@roomtide/core/schedule';
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts } from '../../foundation/snapshot';
import { channels } from '../../models/rooms';
import { stationPlans } from '../../models/stations';
import { roomsWithCommands } from '../rooms/commands';
import { reviseEarlyStarts } from '../weather/early-starts';
import { awaitDelivery } from './delivery';

const { placeholder } = sql;

const channelsOfHome = prepared((tx) =>
  tx
    .select({ number: channels.number, roomId: channels.roomId })
    .from(channels)
    .where(eq(channels.homeId, placeholder('homeId')))
    .orderBy(channels.number)
    .prepare('channels_of_home'),
);

const upsertPlan = prepared((tx) =>
  tx
    .insert(stationPlans)
    .values({
      serial: placeholder('serial'),
      version: placeholder('version'),
      message: placeholder('message'),
    })
    .onConflictDoUpdate({
      target: stationPlans.serial,
      set: { version: sql`excluded.version`, message: sql`excluded.message` },
    })
    .prepare('store_plan'),
);

const newerPlan = prepared((queries) =>
  queries
    .select()
    .from(stationPlans)
    .where(
      and(
        eq(stationPlans.serial, placeholder('serial')),
        gt(stationPlans.version, placeholder('version')),
      ),
    )
    .prepare('newer_plan'),
);

export async function storePlan(tx: Queries, serial: string, plan: Plan): Promise<void> {
  const message: ServerMessage = { type: 'plan', plan };
  await upsertPlan(tx).execute({ serial, version: plan.version, message: JSON.stringify(message) });
}

export async function loadNewerPlan(
  queries: Queries,
  serial: string,
  version: number,
): Promise<typeof stationPlans.$inferSelect | undefined> {
  return (await newerPlan(queries).execute({ serial, version }))[0];
}

export async function issuePlan(change: HomeChange): Promise<void> {
  const { tx, home, station, now, planIsAwaited } = change;
  const facts = await loadHomeFacts(tx, home);
  await reviseEarlyStarts(change, facts);
  const assigned = await channelsOfHome(tx).execute({ homeId: home.id });
  const rooms = (await roomsWithCommands(change)).map((room) => ({
    roomId: room.id,
    channels: assigned.filter(({ roomId }) => roomId === room.id).map(({ number }) => number),
    ...room.limits[home.systemMode],
    ...roomProgram(roomFacts(facts, room), now),
  }));
  const version = station.planVersion + 1;
  await storePlan(tx, station.serial, {
    version,
    afterSeq: station.lastSeq,
    systemMode: home.systemMode,
    rooms,
  });
  change.updateStation({ planVersion: version });
  change.signal({ kind: 'plan', serial: station.serial });
  if (planIsAwaited) awaitDelivery(change);
}
