import type { PlacedDevice, Plan } from '@roomtide/core/contract';
import type { HomeChange } from '../../foundation/home-change';
import { type KnownDevice, loadPlacedDevices } from './store';

export function layoutOf(placed: KnownDevice[]): PlacedDevice[] {
  return placed.flatMap(({ id, channel, role, offset, normallyOpen, dialOnly }) => {
    const place = channel ?? role;
    return place === null || place === 'unused'
      ? []
      : [{ id, place, offset, normallyOpen, dialOnly: dialOnly ?? undefined }];
  });
}

/** What a plan says about devices. Until the home has any, the station's settings file places them. */
export async function planLayout({
  tx,
  home,
}: HomeChange): Promise<Pick<Plan, 'layout' | 'pairingUntil' | 'removeDevices' | 'test'>> {
  const placed = await loadPlacedDevices(tx, home.id);
  return { ...home.networkRequests, layout: placed.length > 0 ? layoutOf(placed) : undefined };
}
