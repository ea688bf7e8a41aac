import type { Geofence, geofenceRoutes } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import type { HomeCaller } from '../foundation/caller';
import type { Context } from '../foundation/context';
import type { HomeChange } from '../foundation/home-change';
import { changeHome } from '../foundation/run-change';
import { geofenceView } from '../services/geofence/geofence-view';
import { endPause, pauseUntil } from '../services/geofence/pause';
import { decline, optIn } from '../services/geofence/phones';
import { takePresenceReports } from '../services/geofence/reports';
import { updateGeofence } from '../services/geofence/settings';
import { saveGeofence } from '../foundation/geofence';
import { updateHomeDetails } from '../services/home/details';
import type { Handlers } from './handler';

async function changeGeofence(
  context: Context,
  caller: HomeCaller,
  apply: (change: HomeChange) => Promise<void>,
): Promise<Geofence> {
  await changeHome(context, caller.homeId, apply);
  return geofenceView(context.db, caller);
}

export const geofenceHandlers: Handlers<typeof geofenceRoutes> = {
  getGeofence: ({ db }, call) => geofenceView(db, call),
  updateGeofence: (context, call) =>
    changeGeofence(context, call, async (change) => {
      const { location, ...settings } = call.body;
      if (location) await updateHomeDetails(change, { location });
      await updateGeofence(change, settings);
    }),
  joinGeofence: (context, call) =>
    changeGeofence(context, call, (change) => optIn(change, call.user.id, call.sessionId)),
  leaveGeofence: (context, call) =>
    changeGeofence(context, call, (change) => decline(change, call.user.id)),
  pauseGeofence: (context, call) =>
    changeGeofence(context, call, (change) =>
      pauseUntil(change, change.now + call.body.durationMinutes * MINUTE),
    ),
  resumeGeofence: (context, call) => changeGeofence(context, call, endPause),
  keepHoliday: (context, call) =>
    changeGeofence(context, call, (change) => saveGeofence(change, { earlyArrivalModeId: null })),
  reportPresence: async (context, { sessionId, body }) => ({
    regions: await takePresenceReports(context, sessionId, body.reports),
  }),
};
