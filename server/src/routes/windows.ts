import type { windowRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { requireSnapshot, roomIn } from '../foundation/snapshot';
import { setWindowSettings, tapWindow, windowSettings } from '../services/windows/actions';
import { loadCurve } from '../services/windows/curve';
import { loadEpisodePage } from '../services/windows/episodes';
import { done, type Handlers } from './handler';

export const windowHandlers: Handlers<typeof windowRoutes> = {
  pauseRoom: (context, { homeId, params, body }) =>
    done(changeHome(context, homeId, (change) => tapWindow(change, params.id, body))),
  resumeRoom: (context, { homeId, params }) =>
    done(
      changeHome(context, homeId, (change) => tapWindow(change, params.id, { ending: 'resumed' })),
    ),
  dismissWindow: (context, { homeId, params }) =>
    done(
      changeHome(context, homeId, (change) =>
        tapWindow(change, params.id, { ending: 'dismissed' }),
      ),
    ),
  getWindowSettings: async ({ db }, { homeId, params }) =>
    windowSettings(roomIn(await requireSnapshot(db, homeId), params.id)),
  setWindowSettings: (context, { homeId, params, body }) =>
    changeHome(context, homeId, (change) => setWindowSettings(change, params.id, body)),
  listWindowEpisodes: ({ db }, { params, query }) => loadEpisodePage(db, params.id, query),
  getWindowCurve: (context, { params, query }) => loadCurve(context, params.id, query.startAt),
};
