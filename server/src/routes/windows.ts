import type { windowRoutes } from '@roomtide/core/contract';
import { dismissWindow, pauseRoom, resumeRoom } from '@roomtide/core/window';
import { changeHome } from '../foundation/run-change';
import { requireSnapshot, roomIn } from '../foundation/snapshot';
import { actOnWindow, setWindowSettings, windowSettings } from '../services/windows/actions';
import { loadCurve } from '../services/windows/curve';
import { loadEpisodePage } from '../services/windows/episodes';
import { done, type Handlers } from './handler';

export const windowHandlers: Handlers<typeof windowRoutes> = {
  pauseRoom: (context, { homeId, params, body }) =>
    done(
      changeHome(context, homeId, (change) =>
        actOnWindow(change, params.id, (window, now) =>
          pauseRoom(window, now, body.minutes, change.home.systemMode),
        ),
      ),
    ),
  resumeRoom: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => actOnWindow(change, params.id, resumeRoom))),
  dismissWindow: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => actOnWindow(change, params.id, dismissWindow))),
  getWindowSettings: async ({ db }, { homeId, params }) =>
    windowSettings(roomIn(await requireSnapshot(db, homeId), params.id)),
  setWindowSettings: (context, { homeId, params, body }) =>
    changeHome(context, homeId, (change) => setWindowSettings(change, params.id, body)),
  listWindowEpisodes: ({ db }, { params, query }) => loadEpisodePage(db, params.id, query),
  getWindowCurve: (context, { params, query }) => loadCurve(context, params.id, query.startAt),
};
