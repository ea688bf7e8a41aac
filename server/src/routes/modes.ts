import type { modeRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { requireSnapshot } from '../foundation/snapshot';
import { extendPause } from '../services/geofence/pause';
import { cancelMode } from '../services/modes/mode-state';
import { modesView, modeView } from '../services/modes/mode-view';
import { startMode } from '../services/modes/start-mode';
import type { Handlers } from './handler';

export const modeHandlers: Handlers<typeof modeRoutes> = {
  getModes: async ({ db }, { homeId }) => modesView(await requireSnapshot(db, homeId)),
  async startMode(context, { homeId, body, user }) {
    const mode = await changeHome(context, homeId, async (change) => {
      const started = await startMode(change, body, { source: 'app', createdBy: user.id });
      if (body.type === 'party' && body.pauseGeofence && started.endAt !== null) {
        await extendPause(change, started.endAt);
      }
      return started;
    });
    return modeView(mode, user.displayName);
  },
  async cancelMode(context, { homeId, params }) {
    await changeHome(context, homeId, (change) => cancelMode(change, params.modeId));
    return modesView(await requireSnapshot(context.db, homeId));
  },
};
