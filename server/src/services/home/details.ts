import type { HomeDetails } from '@roomtide/core/contract';
import { localHourStart } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { circleChanged } from '../geofence/circle';
import { moveHolidays } from '../modes/move-holidays';
import { recutHours } from '../readings/recut';
import { locationChanged } from '../weather/cache';

export async function updateHomeDetails(
  change: HomeChange,
  { name, timezone, location }: HomeDetails,
): Promise<void> {
  const oldZone = change.home.timezone;
  const hourStart = localHourStart(change.now, oldZone);
  change.updateHome({ name, timezone });
  if (change.home.timezone !== oldZone) {
    await moveHolidays(change, oldZone);
  }
  if (localHourStart(change.now, change.home.timezone) !== hourStart) await recutHours(change);
  if (location !== undefined) {
    const { lat, lon } = location ?? { lat: null, lon: null };
    const moved = lat !== change.home.lat || lon !== change.home.lon;
    change.updateHome({ lat, lon });
    if (moved) {
      await locationChanged(change);
      await circleChanged(change);
    }
  }
}
