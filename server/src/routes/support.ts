import type { supportRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { throttle } from '../services/auth/throttle';
import { loadInstallation } from '../services/installer/installation-view';
import { acceptGrant } from '../services/support/accept-grant';
import { revokeGrant } from '../services/support/end-grants';
import { createGrant, listGrants } from '../services/support/grants';
import { done, type Handlers } from './handler';

export const supportHandlers: Handlers<typeof supportRoutes> = {
  listGrants: ({ db }, { homeId }) => listGrants(db, homeId),
  async createGrant(context, { homeId, body }) {
    await throttle(context, { name: 'grant-home', tries: 30, minutes: 60 }, homeId);
    return createGrant(context, homeId, body.hours);
  },
  revokeGrant: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => revokeGrant(change, params.grantId))),
  async acceptGrant(context, call) {
    await throttle(context, { name: 'support-user', tries: 30, minutes: 60 }, call.user.id);
    await throttle(context, { name: 'support-client', tries: 60, minutes: 60 }, call.client);
    return loadInstallation(context, await acceptGrant(context, call, call.body));
  },
};
