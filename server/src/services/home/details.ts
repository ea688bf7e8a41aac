import type { HomeDetails } from '@roomtide/core/contract';
import { circleChanged } from '../geofence/circle';
import { locationChanged } from '../weather/cache';
import type { HomeChange } from './home-change';

export async function updateHomeDetails(
  change: HomeChange,
  { name, timezone, location }: HomeDetails,
): Promise<void> {
  if (timezone && timezone !== change.home.timezone) change.replan();
  change.updateHome({ name, timezone });
  if (location !== undefined) {
    const { lat, lon } = location ?? { lat: null, lon: null };
    const moved = lat !== change.home.lat || lon !== change.home.lon;
    change.updateHome({ lat, lon });
    if (moved) {
      await locationChanged(change);
      await circleChanged(change);
    }
  }
  change.announce('home');
}
