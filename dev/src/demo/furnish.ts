import { openSession } from '@roomtide/server/services/auth/sessions';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { takeNetwork } from '@roomtide/server/services/devices/network';
import { saveSorting } from '@roomtide/server/services/devices/save-sorting';
import { claimHome } from '@roomtide/server/services/home/claim';
import { addMember } from '@roomtide/server/foundation/members';
import { locationChanged } from '@roomtide/server/services/weather/cache';
import { createDriver } from '@roomtide/station';
import { Installation, localBus } from '../devices';
import { HOUSE_TIMEZONE, itemAt } from '../house';
import type { SavedHouse } from '../world/house';
import type { World } from '../world/world';
import { ELM_STREET } from './houses';
import { MEMBER, OWNER } from './people';
import { sortingOf } from './sorting';

/** Tells the server what a station that is still switched off will find in its house. */
export function announceNetwork({ sky, clock, context }: World, house: SavedHouse): Promise<void> {
  const { bridge } = new Installation(house.installation, sky);
  bridge.start();
  const devices = [...createDriver({ bus: localBus(bridge), clock, log: context.log }).list()];
  return takeNetwork(context, house.label.serial, { type: 'devices', devices, pairingUntil: null });
}

/** Claims a house as Elm Street, with sorted devices, a location and a member. Returns the home's id. */
export async function furnishHome(world: World, house: SavedHouse): Promise<string> {
  const owner = await openSession(world, OWNER.email);
  const member = await openSession(world, MEMBER.email);
  await announceNetwork(world, house);
  const homeId = await claimHome(world.context, owner.user.id, {
    ...house.label,
    name: ELM_STREET.name,
    timezone: HOUSE_TIMEZONE,
  });
  await changeHome(world.context, homeId, async (change) => {
    await saveSorting(change, sortingOf(house.installation));
    for (const [index, { parameters }] of house.installation.house.rooms.entries()) {
      const allowCooling = parameters.emitters.some(({ valve }) => !valve);
      change.updateRoom(itemAt(change.rooms, index), { allowCooling });
    }
    await addMember(change, member.user.id, 'member');
    change.updateHome(ELM_STREET.location);
    await locationChanged(change);
  });
  return homeId;
}
