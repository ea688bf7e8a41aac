import { summariseDays } from '@roomtide/core/insights';
import { roomDays } from '@roomtide/server/models/insights';
import { ZONE } from '../../insights/support/lived-room';
import { startServer } from './test-server';

/** A home of one room that has lived through these readings. */
export async function livedHome(readings) {
  const server = await startServer();
  const home = await server.addHome({ roomCount: 1 });
  const remember = (lived) =>
    server.db
      .insert(roomDays)
      .values(summariseDays(lived, ZONE).map((day) => ({ ...day, roomId: home.room.id })))
      .onConflictDoNothing();
  await remember(readings);
  return {
    ...home,
    server,
    remember,
    insights: () => home.owner.ok('getInsights', { params: home.params }),
  };
}
