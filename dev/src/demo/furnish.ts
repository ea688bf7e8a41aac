import { openSession } from '@roomtide/server/services/auth/sessions';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { claimHome } from '@roomtide/server/services/home/claim';
import { addMember } from '@roomtide/server/foundation/members';
import { locationChanged } from '@roomtide/server/services/weather/cache';
import { HOUSE_TIMEZONE } from '../house';
import type { SavedHouse } from '../world/house';
import type { World } from '../world/world';
import { ELM_STREET, ICONS } from './houses';
import { MEMBER, OWNER } from './people';

/** Claims a house as Elm Street, with named rooms, a location and a member. Returns the home's id. */
export async function furnishHome(world: World, house: SavedHouse): Promise<string> {
  const owner = await openSession(world, OWNER.email);
  const member = await openSession(world, MEMBER.email);
  const homeId = await claimHome(world.context, owner.user.id, {
    ...house.label,
    name: ELM_STREET.name,
    timezone: HOUSE_TIMEZONE,
  });
  await changeHome(world.context, homeId, async (change) => {
    for (const [index, { fitted }] of house.rooms.entries()) {
      const room = change.rooms[index];
      if (room) change.updateRoom(room, { name: fitted.name, icon: ICONS[fitted.kind] });
    }
    await addMember(change, member.user.id, 'member');
    change.updateHome(ELM_STREET.location);
    await locationChanged(change);
  });
  return homeId;
}
