import type { Report } from '@roomtide/core/contract';
import { findSymptoms, takeVitals, type WatchedHome } from '@roomtide/core/faults';
import type { HomeChange } from '../../foundation/home-change';
import { loadDevicesInUse } from './device-health';
import { recordSymptoms } from './record';

/** Sees the live reports of one message, in order. Only the newest has the devices' statuses. */
export async function watchFaults(
  change: HomeChange,
  reports: Report[],
  outdoorAt: (at: number) => number | null,
): Promise<void> {
  const { tx, home, now } = change;
  if (reports.length === 0) return;
  const devices =
    change.station.protocol === 1 ? [] : await loadDevicesInUse(tx, home, reports.at(-1)?.devices);
  const watched = (): WatchedHome => ({
    timezone: home.timezone,
    devices,
    rooms: change.rooms.map(({ id, vitals, allowHeating, allowCooling }) => ({
      id,
      vitals,
      isOff: !(home.systemMode === 'heating' ? allowHeating : allowCooling),
    })),
  });
  for (const report of reports) {
    const outdoor = report.outdoor ?? outdoorAt(report.at);
    for (const [roomId, vitals] of takeVitals(watched(), report, outdoor)) {
      change.updateRoom(change.room(roomId), { vitals });
    }
  }
  // Otherwise a newer report is on its way, and the stored statuses are older than these samples.
  if (reports.at(-1)?.devices || devices.length === 0)
    await recordSymptoms(change, findSymptoms(watched(), now));
}
