import type { modeRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { requireSnapshot } from '../foundation/snapshot';
import { cancelMode } from '../services/modes/end-mode';
import { modesView, modeView } from '../services/modes/mode-view';
import { changeHoliday, startMode } from '../services/modes/start-mode';
import type { Handlers } from './handler';

export const modeHandlers: Handlers<typeof modeRoutes> = {
  getModes: async ({ db }, { homeId }) => modesView(await requireSnapshot(db, homeId)),
  async startMode(context, { homeId, body, user }) {
    const mode = await changeHome(context, homeId, (change) =>
      startMode(change, body, { source: 'app', createdBy: user.id }),
    );
    return modeView(mode, user.displayName);
  },
  async changeHoliday(context, { homeId, params, body, user }) {
    const mode = await changeHome(context, homeId, (change) =>
      changeHoliday(change, params.modeId, { ...body, byUserId: user.id }),
    );
    const { memberNames } = await requireSnapshot(context.db, homeId);
    return modeView(mode, memberNames[mode.createdBy ?? ''] ?? null);
  },
  async cancelMode(context, { homeId, params, user }) {
    await changeHome(context, homeId, (change) => cancelMode(change, params.modeId, user.id));
    return modesView(await requireSnapshot(context.db, homeId));
  },
};
