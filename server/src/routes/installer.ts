import type { Installation, installerRoutes } from '@roomtide/core/contract';
import type { HomeCaller } from '../foundation/caller';
import type { Context } from '../foundation/context';
import { changeHome } from '../foundation/run-change';
import { changeOver } from '../services/installer/changeover';
import { addRoomWithChannel, assignChannel } from '../services/installer/channels';
import { changeDevice, removeDevice, replaceDevice } from '../services/installer/devices';
import { loadInstallation } from '../services/installer/installation-view';
import { changeAsInstaller, type InstallerEdit } from '../services/installer/installer-change';
import { changePin, enterByPin } from '../services/installer/pin';
import { removeRoom } from '../services/installer/remove-room';
import { setRoomSettings } from '../services/installer/room-settings';
import { closeInstallerMode, noteActivity } from '../services/installer/session';
import { done, type Handlers } from './handler';

async function editAndShow(
  context: Context,
  caller: HomeCaller,
  edit: InstallerEdit,
): Promise<Installation> {
  await changeAsInstaller(context, caller, edit);
  return loadInstallation(context, caller);
}

export const installerHandlers: Handlers<typeof installerRoutes> = {
  async enterInstallerMode(context, call) {
    await enterByPin(context, call, call.body.pin);
    return loadInstallation(context, call);
  },
  stayInInstallerMode: ({ db, clock }, { sessionId }) =>
    done(noteActivity(db, sessionId, clock.now())),
  exitInstallerMode: ({ db }, { sessionId }) => done(closeInstallerMode(db, sessionId)),
  getInstallation: loadInstallation,
  assignChannel: (context, call) =>
    editAndShow(context, call, (change) =>
      assignChannel(change, call.params.channelId, call.body.roomId),
    ),
  changeDevice: (context, call) =>
    editAndShow(context, call, (change) => changeDevice(change, call.params.deviceId, call.body)),
  replaceDevice: (context, call) =>
    editAndShow(context, call, (change) =>
      replaceDevice(change, call.params.deviceId, call.body.successorId),
    ),
  removeDevice: (context, call) =>
    editAndShow(context, call, (change) => removeDevice(change, call.params.deviceId)),
  addRoom: (context, call) =>
    editAndShow(context, call, (change) => addRoomWithChannel(change, call.body)),
  removeRoom: (context, { homeId, params, user }) =>
    done(changeHome(context, homeId, (change) => removeRoom(change, params.id, user))),
  setRoomSettings: (context, call) =>
    editAndShow(context, call, (change) => setRoomSettings(change, call.params.id, call.body)),
  changeOver: (context, call) =>
    editAndShow(context, call, (change) => changeOver(change, call.body.systemMode)),
  changeInstallerPin: (context, call) => done(changePin(context, call, call.body.pin)),
};
