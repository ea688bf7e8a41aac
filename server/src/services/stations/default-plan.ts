import { randomUUID } from 'node:crypto';
import { LIMITS, type RoomFacts } from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE, NO_EARLY_START, roomProgram } from '@roomtide/core/schedule';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { type StationRow, stations } from '../../models/stations';
import { sendSignals } from '../../realtime/signals';
import { storePlan } from './plans';

/** Puts a station without a home on the default schedule, so that its house stays warm. */
export async function issueDefaultPlan(
  tx: Queries,
  station: StationRow,
  timezone: string,
  now: number,
): Promise<void> {
  const { serial, wiring } = station;
  const limits = { minTarget: LIMITS.minTarget, maxTarget: LIMITS.maxTarget };
  const facts: RoomFacts = {
    ...limits,
    timezone,
    systemMode: 'heating',
    allowHeating: true,
    allowCooling: false,
    schedule: { ...DEFAULT_SCHEDULE, exceptions: [] },
    manualTarget: DEFAULT_SCHEDULE.comfortHeat,
    modes: [],
    hold: null,
    windowOpenUntil: null,
    earlyStart: NO_EARLY_START,
  };
  const program = roomProgram(facts, now);
  const wiredRooms = new Set(wiring.flatMap(({ room }) => room ?? []));
  const rooms = [...wiredRooms].map((wiredRoom) => ({
    // No stored room has this id, so whatever the station reports under it is dropped.
    roomId: randomUUID(),
    channels: wiring.filter(({ room }) => room === wiredRoom).map(({ number }) => number),
    ...limits,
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
