import type { accountRoutes } from '@roomtide/core/contract';
import { deleteAccount } from '../services/account/delete-account';
import { renameUser } from '../services/account/profile';
import { done, type Handlers } from './handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  updateProfile: ({ db }, { user, body }) => renameUser(db, user.id, body.displayName),
  deleteAccount: (context, { user }) => done(deleteAccount(context, user)),
};
