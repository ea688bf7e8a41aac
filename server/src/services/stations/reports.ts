import { reasonSchema, type Report, type RoomSample } from '@roomtide/core/contract';
import { foldReports, reportedSpan } from '@roomtide/core/readings';
import { roundTo } from '@roomtide/core/rounding';
import { MINUTE } from '@roomtide/core/time';
import { EPISODE_SPAN } from '@roomtide/core/window';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { changeHomeOfStation } from '../../foundation/run-change';
import { type StationRow, stations } from '../../models/stations';
import { storeStatuses } from '../devices/network';
import { withThermometersJudged } from '../faults/first-protocol';
import { watchFaults } from '../faults/watch';
import { retentionStart, withPartitions } from '../readings/partitions';
import { storeReadings } from '../readings/store';
import { takeDialTurn } from '../rooms/dial-turn';
import { updateLiveState } from '../rooms/live-state';
import { outdoorLookup } from '../weather/outdoor-lookup';
import { recordPause, watchRoom } from '../windows/watch';
import { heardFromStation } from './heartbeat';

/** Older reports only fill history. */
const LIVE_AGE = 5 * MINUTE;
const MAX_AHEAD = 2 * MINUTE;

export class DatabaseRestored extends Error {
  override message = 'The database is behind this station, as after a restore';
}

function within(value: number | null, low: number, high: number): number | null {
  return value !== null && value >= low && value <= high ? roundTo(value, 2) : null;
}

function plausible(sample: RoomSample, now: number): RoomSample {
  const fromTheFuture = (sample.measuredAt ?? 0) > now + MAX_AHEAD;
  return {
    ...sample,
    temp: fromTheFuture ? null : within(sample.temp, -40, 80),
    reason: reasonSchema.options.includes(sample.reason) ? sample.reason : 'manual',
    humidity: within(sample.humidity, 0, 100),
    pause: (sample.pause?.until ?? 0) <= now + MAX_AHEAD + EPISODE_SPAN ? sample.pause : undefined,
  };
}

function unseen(reports: Report[], { lastSeq, logSince }: StationRow): Report[] {
  let highest = lastSeq;
  return reports.filter(({ seq, at }) => seq > highest && (highest = seq) && at >= (logSince ?? 0));
}

async function applyReports(change: HomeChange, received: Report[]): Promise<void> {
  const { home, now } = change;
  const fresh = unseen(received, change.station).map((report) => ({
    ...report,
    outdoor: within(report.outdoor ?? null, -60, 60) ?? undefined,
    rooms: report.rooms
      .filter(({ roomId }) => change.rooms.some(({ id }) => id === roomId))
      .map((sample) => plausible(sample, now)),
  }));
  if (fresh.length === 0) return;
  const reports = await withThermometersJudged(change, fresh);
  const { outdoorAt, sunAt } = await outdoorLookup(
    change,
    Math.min(...reports.map(({ at }) => at)),
  );
  await storeReadings(change.tx, home.timezone, foldReports(reports, outdoorAt, sunAt));

  for (const report of reports) {
    const { at, rooms, channels, boiler = null, outdoor = null } = report;
    // The station keeps a turn until a plan answers it, also one that is not taken.
    if (rooms.some(({ dial }) => dial !== undefined)) change.renewPlan();
    if (now - at > LIVE_AGE) {
      for (const { roomId, pause } of rooms)
        if (pause) await recordPause(change, change.room(roomId), pause);
      continue;
    }
    change.updateStation({ channelStatus: channels });
    if (report.devices) await storeStatuses(change.tx, home.stationSerial, report.devices);
    change.updateHome({ boiler, outdoorTemp: outdoor });
    for (const sample of rooms) {
      const room = change.room(sample.roomId);
      await takeDialTurn(change, room, sample, report);
      updateLiveState(change, room, sample);
      await watchRoom(change, room, { ...sample, at, outdoor: outdoor ?? outdoorAt(at) });
    }
  }
  await watchFaults(
    change,
    reports.filter(({ at }) => now - at <= LIVE_AGE),
    outdoorAt,
  );
}

/**
 * Stores a station's reports once each, and returns the sequence number to acknowledge. It fails
 * where the database is behind what this connection was `told`, so that the station signs in anew.
 */
export async function takeReports(
  context: Context,
  serial: string,
  received: Report[],
  told: Pick<StationRow, 'planVersion' | 'lastSeq'>,
): Promise<number> {
  const now = context.clock.now();
  const seq = Math.max(...received.map((report) => report.seq));
  const oldest = retentionStart(now);
  const reports = received.filter(
    (report) => reportedSpan(report)[0] >= oldest && report.at <= now + MAX_AHEAD,
  );
  const claimed = await withPartitions(context.db, reports.flatMap(reportedSpan), () =>
    changeHomeOfStation(context, serial, async (change) => {
      const { planVersion, lastSeq } = change.station;
      if (planVersion < told.planVersion || lastSeq < told.lastSeq) throw new DatabaseRestored();
      await heardFromStation(change);
      await applyReports(change, reports);
      change.updateStation({ lastSeq: Math.max(seq, lastSeq) });
      return true;
    }),
  );
  if (!claimed) {
    // So that set-up opens with readings.
    const statuses = reports.at(-1)?.devices;
    if (statuses) await storeStatuses(context.db, serial, statuses);
    await context.db
      .update(stations)
      .set({ lastSeen: now, lastSeq: sql`greatest(${stations.lastSeq}, ${seq})` })
      .where(eq(stations.serial, serial));
  }
  return seq;
}
