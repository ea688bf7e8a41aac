import { randomUUID } from 'node:crypto';
import { newRoomFacts, roomProgram } from '@roomtide/core/schedule';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { type StationRow, stations } from '../../models/stations';
import { sendSignals } from '../../signals/signal';
import { storePlan } from './plans';

/** Puts a station without a home on the default schedule, so that its house stays warm. */
export async function issueDefaultPlan(
  tx: Queries,
  station: StationRow,
  timezone: string,
  now: number,
): Promise<void> {
  const { serial, wiring } = station;
  const facts = newRoomFacts(timezone);
  const program = roomProgram(facts, now);
  const wiredRooms = new Set(wiring.flatMap(({ room }) => room ?? []));
  const rooms = [...wiredRooms].map((wiredRoom) => ({
    // No stored room has this id, so whatever the station reports under it is dropped.
    roomId: randomUUID(),
    channels: wiring.filter(({ room }) => room === wiredRoom).map(({ number }) => number),
    minTarget: facts.minTarget,
    maxTarget: facts.maxTarget,
    ...program,
  }));
  const version = station.planVersion + 1;
  await storePlan(tx, serial, { version, afterSeq: station.lastSeq, systemMode: 'heating', rooms });
  await tx
    .update(stations)
    .set({ planVersion: version, channelStatus: [] })
    .where(eq(stations.serial, serial));
  await sendSignals(tx, [{ kind: 'plan', serial }]);
}
