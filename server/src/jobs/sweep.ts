import { lt } from 'drizzle-orm';
import type { Context } from '../foundation/context';
import { rateLimits, sessions, signInCodes } from '../models/users';
import { dropExpiredTickets } from '../services/auth/socket-tickets';
import { forgetOldInvitations } from '../services/household/invitations';
import { forgetOldFarewells } from '../services/notifications/farewell';
import { dropDeletedNotifications } from '../services/notifications/inbox';
import { renewPartitions } from '../services/readings/partitions';
import { forgetOldAnswers } from '../services/repeats/once';
import { dropExpiredVoiceSecrets } from '../services/voice/links';

/** Removes what has expired and needs no home's lock. */
export async function sweep(context: Context): Promise<void> {
  const { db, clock } = context;
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
  // Throttles run on real time.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await forgetOldAnswers(context);
  await forgetOldFarewells(context);
  await dropDeletedNotifications(db, clock.now());
  await dropExpiredTickets(db);
  await forgetOldInvitations(context);
  await dropExpiredVoiceSecrets(context);
  await renewPartitions(context);
}
