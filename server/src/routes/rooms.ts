import type { roomRoutes } from '@roomtide/core/contract';
import { roomFacts } from '../foundation/room-facts';
import { requireOwnName } from '../foundation/room-name';
import { changeHome } from '../foundation/run-change';
import { requireSnapshot, roomIn } from '../foundation/snapshot';
import { commandRoom } from '../services/rooms/command-room';
import { boostChange, targetChange } from '../services/rooms/holds';
import { orderRooms } from '../services/rooms/order-rooms';
import { listRooms } from '../services/rooms/room-view';
import type { Handlers } from './handler';

export const roomHandlers: Handlers<typeof roomRoutes> = {
  listRooms: (context, { homeId }) => listRooms(context, homeId),
  async nameRooms(context, { homeId, body }) {
    await changeHome(context, homeId, (change) => {
      for (const { id, ...label } of body.rooms) change.updateRoom(change.room(id), label);
      // Only now, so that two rooms can swap names; backwards, so that the repeat is the one marked.
      for (const [index, { id }] of [...body.rooms.entries()].reverse()) {
        requireOwnName(change.rooms, change.room(id), `rooms.${index}.name`);
      }
    });
    return listRooms(context, homeId);
  },
  async orderRooms(context, { homeId, body }) {
    await changeHome(context, homeId, (change) => orderRooms(change, body.roomIds));
    return listRooms(context, homeId);
  },
  setTarget: (context, { homeId, params, query, body, user }) =>
    commandRoom(context, {
      homeId,
      roomId: params.id,
      ...query,
      decide: (facts, now) => targetChange(facts, now, body, { source: 'app', authorId: user.id }),
    }),
  boostRoom: (context, { homeId, params, query, user }) =>
    commandRoom(context, {
      homeId,
      roomId: params.id,
      ...query,
      decide: (facts, now) => boostChange(facts, now, { source: 'app', authorId: user.id }),
    }),
  resumeSchedule: (context, { homeId, params, query }) =>
    commandRoom(context, { homeId, roomId: params.id, ...query, decide: () => ({ hold: null }) }),
  async getRoomFacts({ db }, { homeId, params }) {
    const snapshot = await requireSnapshot(db, homeId);
    return roomFacts(snapshot, roomIn(snapshot, params.id));
  },
};
