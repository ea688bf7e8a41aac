import type { setupRoutes } from '@roomtide/core/contract';
import type { HomeCaller } from '../foundation/caller';
import type { Context } from '../foundation/context';
import { loadHomeView } from '../foundation/home-view';
import { changeHome } from '../foundation/run-change';
import { loadSetup } from '../services/devices/equipment-view';
import { askOfNetwork, setPairing, startRelayTest } from '../services/devices/network-requests';
import { saveSorting } from '../services/devices/save-sorting';
import { throttleClaims } from '../services/home/claim';
import { moveHome } from '../services/home/move-home';
import { changeAsInstaller, type InstallerEdit } from '../services/installer/installer-change';
import { done, type Handlers } from './handler';

/** The owner is told only of what someone else does. */
function changeAsEither(
  context: Context,
  caller: HomeCaller,
  edit: InstallerEdit,
): Promise<unknown> {
  return caller.role === 'owner'
    ? changeHome(context, caller.homeId, edit)
    : changeAsInstaller(context, caller, edit);
}

export const setupHandlers: Handlers<typeof setupRoutes> = {
  getSetup: (context, { homeId }) => loadSetup(context, homeId),
  async saveSetup(context, { homeId, body }) {
    await changeHome(context, homeId, (change) => saveSorting(change, body));
    return loadSetup(context, homeId);
  },
  setPairing: (context, call) =>
    done(
      changeAsEither(context, call, async (change) => {
        await setPairing(change, call.body.open);
        return call.body.open
          ? { title: 'Pairing started', did: 'opened the network to new devices.' }
          : null;
      }),
    ),
  testRelay: (context, { body: { deviceId, notBoiler }, ...caller }) =>
    done(
      changeAsEither(context, caller, async (change) => {
        askOfNetwork(change, { test: null });
        if (!deviceId) return null;
        const { name } = await startRelayTest(change, deviceId, notBoiler);
        return { title: `${name} tested`, did: `switched ${name} on for a test.` };
      }),
    ),
  async moveHome(context, call) {
    await throttleClaims(context, call.user.id, call.client);
    await moveHome(context, call, call.body);
    return loadHomeView(context.db, call.user.id, call.homeId);
  },
};
