import type { Household, householdRoutes } from '@roomtide/core/contract';
import type { HomeCaller } from '../foundation/caller';
import type { Context } from '../foundation/context';
import type { HomeChange } from '../foundation/home-change';
import { loadHomeView } from '../foundation/home-view';
import { changeHome } from '../foundation/run-change';
import { throttle } from '../services/auth/throttle';
import { listInvitations, loadHousehold } from '../services/household/household-view';
import { answerInvitation, invite, withdrawInvitation } from '../services/household/invitations';
import { leaveHome, removeMember, transferHome } from '../services/household/membership';
import { done, type Handlers } from './handler';

const DAILY = { minutes: 24 * 60 };

function changeHousehold(
  context: Context,
  caller: HomeCaller,
  apply: (change: HomeChange) => Promise<void>,
): Promise<Household> {
  return changeHome(context, caller.homeId, async (change) => {
    await apply(change);
    return loadHousehold(change.tx, caller.homeId);
  });
}

export const householdHandlers: Handlers<typeof householdRoutes> = {
  getHousehold: ({ db }, { homeId }) => loadHousehold(db, homeId),
  async invite(context, call) {
    const { user, body, client } = call;
    await throttle(context, { name: 'invite-client', tries: 100, ...DAILY }, client);
    await throttle(context, { name: 'invite-user', tries: 40, ...DAILY }, user.id);
    // Per sender, so that a stranger cannot use up an address's allowance.
    await throttle(context, { name: 'invite-pair', tries: 3, ...DAILY }, user.id + body.email);
    return changeHousehold(context, call, (change) => invite(change, user, body.email));
  },
  withdrawInvitation: (context, call) =>
    changeHousehold(context, call, (change) =>
      withdrawInvitation(change, call.params.invitationId),
    ),
  removeMember: (context, call) =>
    changeHousehold(context, call, (change) => removeMember(change, call.params.userId)),
  transferHome: (context, call) =>
    changeHousehold(context, call, (change) => transferHome(change, call.user, call.body.userId)),
  leaveHome: (context, { homeId, user }) =>
    done(changeHome(context, homeId, (change) => leaveHome(change, user))),
  listInvitations: (context, { user }) => listInvitations(context, user.email),
  async acceptInvitation(context, { user, params }) {
    const homeId = await answerInvitation(context, user, params.id, 'accept');
    return loadHomeView(context.db, user.id, homeId);
  },
  declineInvitation: (context, { user, params }) =>
    done(answerInvitation(context, user, params.id, 'decline')),
};
