import { randomUUID } from 'node:crypto';
import {
  DEFAULT_WINDOW_PLAN,
  LIMITS,
  type Plan,
  type RoomPlan,
  type WiredChannel,
} from '@roomtide/core/contract';
import { newRoomFacts, roomProgram } from '@roomtide/core/schedule';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { type StationRow, stations } from '../../models/stations';
import { sendSignals } from '../../signals/signal';
import { loadPlan, storePlan } from './plan-store';

/** What a plan says of a room itself, and not of the people who lived in it. */
type BareRoom = Pick<
  RoomPlan,
  'channels' | 'minTarget' | 'maxTarget' | 'emitter' | 'humidityLimit' | 'childLock'
> & { mayRun: boolean };

function plannedRooms({ rooms }: Plan): BareRoom[] {
  return rooms.map(
    ({ channels, minTarget, maxTarget, emitter, humidityLimit, childLock, fallbackWeek }) => ({
      channels,
      minTarget,
      maxTarget,
      emitter,
      humidityLimit,
      // Its dials are the only controls that are left.
      childLock: childLock && false,
      mayRun: fallbackWeek.every(([, , reason]) => reason !== 'off'),
    }),
  );
}

function wiredRooms(wiring: WiredChannel[]): BareRoom[] {
  return [...new Set(wiring.flatMap(({ room }) => room ?? []))].map((wiredRoom) => ({
    channels: wiring.filter(({ room }) => room === wiredRoom).map(({ number }) => number),
    minTarget: LIMITS.minTarget,
    maxTarget: LIMITS.maxTarget,
    mayRun: true,
  }));
}

/** Sends a plan to a station that has no home. */
export async function issueLonePlan(
  tx: Queries,
  station: StationRow,
  content: Pick<Plan, 'systemMode' | 'rooms' | 'layout'>,
): Promise<void> {
  const { serial, version } = await storePlan(tx, station, content);
  await tx
    .update(stations)
    .set({ planVersion: version, channelStatus: [] })
    .where(eq(stations.serial, serial));
  await sendSignals(tx, [{ kind: 'plan', serial }]);
}

/**
 * Puts a station without a home on the default schedule. It keeps its season, since the water in
 * its pipes has not changed, and its rooms and devices, unless its settings file is `rewired`.
 */
export async function issueDefaultPlan(
  tx: Queries,
  station: StationRow,
  timezone: string,
  now: number,
  rewired = false,
): Promise<void> {
  const { serial, wiring } = station;
  const last = await loadPlan(tx, serial);
  // A station that never had a plan keeps the rooms of its settings file warm by itself.
  if (!last && wiring.length === 0) return;
  const { systemMode = 'heating', layout } = last ?? {};
  const bare = last && (layout || !rewired) ? plannedRooms(last) : wiredRooms(wiring);
  const rooms = bare.map(({ mayRun, ...room }) => ({
    ...room,
    // No stored room has this id, so whatever the station reports under it is dropped.
    roomId: randomUUID(),
    window: DEFAULT_WINDOW_PLAN,
    ...roomProgram(
      {
        ...newRoomFacts(timezone),
        ...room,
        systemMode,
        allowHeating: mayRun,
        allowCooling: mayRun,
      },
      now,
    ),
  }));
  await issueLonePlan(tx, station, { systemMode, rooms, layout });
}
