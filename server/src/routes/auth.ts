import type { authRoutes } from '@roomtide/core/contract';
import { endSession, openSession, userView } from '../services/auth/sessions';
import { mailSignInCode, spendSignInCode } from '../services/auth/sign-in-codes';
import { issueTicket } from '../services/auth/socket-tickets';
import { optOutEverywhere } from '../services/geofence/phones';
import { done, type Handlers } from './handler';

export const authHandlers: Handlers<typeof authRoutes> = {
  requestCode: (context, { body, client }) => done(mailSignInCode(context, body.email, client)),
  async verifyCode(context, { body, client }) {
    await spendSignInCode(context, body, client);
    return openSession(context, body.email);
  },
  async signOut(context, session) {
    await optOutEverywhere(context, session.sessionId);
    return done(endSession(context, session));
  },
  requestSocketTicket: async ({ db }, { sessionId }) => ({
    ticket: await issueTicket(db, sessionId),
  }),
  getMe: (_context, { user }) => userView(user),
};
