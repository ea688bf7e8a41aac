import type { homeRoutes } from '@roomtide/core/contract';
import { listHomes, loadHomeView } from '../foundation/home-view';
import { changeHome } from '../foundation/run-change';
import { claimHome, throttleClaims } from '../services/home/claim';
import { deleteHome } from '../services/home/delete-home';
import { updateHomeDetails } from '../services/home/details';
import { listRooms } from '../services/rooms/room-view';
import { isDelivered } from '../services/stations/delivery';
import { done, type Handlers } from './handler';

export const homeHandlers: Handlers<typeof homeRoutes> = {
  listHomes: ({ db }, { user }) => listHomes(db, user.id),
  async claimHome(context, { user, body, client }) {
    await throttleClaims(context, user.id, client);
    const homeId = await claimHome(context, user.id, body);
    return {
      home: await loadHomeView(context.db, user.id, homeId),
      rooms: await listRooms(context, homeId),
    };
  },
  async updateHome(context, { homeId, user, body }) {
    await changeHome(context, homeId, (change) => updateHomeDetails(change, body));
    return loadHomeView(context.db, user.id, homeId);
  },
  awaitDelivery: async (context, { homeId }) => ({ delivered: await isDelivered(context, homeId) }),
  deleteHome: (context, caller) => done(deleteHome(context, caller)),
};
