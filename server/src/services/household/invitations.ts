import { INVITATION_DAYS, LIMITS } from '@roomtide/core/contract';
import { DAY } from '@roomtide/core/time';
import { and, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { identify } from '../../foundation/identify';
import { addMember, loadMembers } from '../../foundation/members';
import { changeHome } from '../../foundation/run-change';
import type { Letter } from '../../mail/letter';
import { invitations } from '../../models/invitations';
import { type UserRow, users } from '../../models/users';
import { conflict, notFound, Refusal } from '../../refusal';
import { notify } from '../notifications/notify';
import { cancelUnsentMail, queueMail } from '../notifications/outbox';

const KEEP_EXPIRED = 7 * DAY;

function invitationLetter(to: string, owner: UserRow, homeName: string): Letter {
  return {
    to,
    subject: `${owner.displayName} invited you to ${homeName} on Roomtide`,
    heading: `Join ${homeName}`,
    paragraphs: [
      `${identify(owner)} invited you to control the heating and cooling of ${homeName}.`,
      `Open the Roomtide app and sign in with ${to}. The invitation waits there for ${INVITATION_DAYS} days.`,
    ],
    footer: 'If you do not know the sender, ignore this mail. Nothing happens unless you accept.',
  };
}

async function tellInvitee(change: HomeChange, email: string): Promise<void> {
  const [invitee] = await change.tx.select().from(users).where(eq(users.email, email));
  if (invitee) change.signal({ kind: 'access', userId: invitee.id });
}

export async function invite(change: HomeChange, owner: UserRow, email: string): Promise<void> {
  const { tx, home, now } = change;
  const members = await loadMembers(tx, home.id);
  const member = members.find(({ user }) => user.email === email);
  if (member) {
    const message = `${member.user.displayName} already belongs to this home`;
    throw new Refusal(409, 'already_member', message, { email: message });
  }
  const othersInvited = await tx.$count(
    invitations,
    and(
      eq(invitations.homeId, home.id),
      ne(invitations.email, email),
      gt(invitations.expiresAt, now),
    ),
  );
  if (members.length + othersInvited >= LIMITS.membersPerHome) {
    throw conflict(
      'limit',
      `A home can have at most ${LIMITS.membersPerHome} members, counting open invitations`,
    );
  }
  const expiresAt = now + INVITATION_DAYS * DAY;
  await tx
    .insert(invitations)
    .values({ homeId: home.id, email, expiresAt })
    .onConflictDoUpdate({ target: [invitations.homeId, invitations.email], set: { expiresAt } });
  await cancelUnsentMail(change, email);
  await queueMail(change, [invitationLetter(email, owner, home.name)]);
  await tellInvitee(change, email);
}

/** Deletes the home's invitation that matches. False if there is none. */
export async function dropInvitation(change: HomeChange, which: SQL | undefined): Promise<boolean> {
  const [dropped] = await change.tx
    .delete(invitations)
    .where(and(eq(invitations.homeId, change.home.id), which))
    .returning();
  if (!dropped) return false;
  await cancelUnsentMail(change, dropped.email);
  await tellInvitee(change, dropped.email);
  return true;
}

export async function withdrawInvitation(change: HomeChange, id: string): Promise<void> {
  if (!(await dropInvitation(change, eq(invitations.id, id)))) {
    throw notFound('This invitation has already been answered or withdrawn');
  }
}

/** Returns the id of the home that sent it. */
export async function answerInvitation(
  context: Context,
  user: UserRow,
  id: string,
  answer: 'accept' | 'decline',
): Promise<string> {
  const gone = notFound('This invitation is no longer open. Ask for a new one.');
  const isOpen = and(
    eq(invitations.id, id),
    eq(invitations.email, user.email),
    gt(invitations.expiresAt, context.clock.now()),
  );
  const [invitation] = await context.db.select().from(invitations).where(isOpen);
  if (!invitation) throw gone;

  await changeHome(context, invitation.homeId, async (change) => {
    if (!(await dropInvitation(change, isOpen))) throw gone;
    const joins = answer === 'accept';
    if (joins) await addMember(change, user.id, 'member');
    await notify(change, {
      type: 'household',
      to: 'owner',
      title: joins ? `${user.displayName} joined` : 'Invitation declined',
      // Whoever declines has not agreed to share their name.
      body: joins
        ? `${identify(user)} is now a member of ${change.home.name}.`
        : `${user.email} declined the invitation to ${change.home.name}.`,
    });
  });
  return invitation.homeId;
}

export async function forgetOldInvitations({ db, clock }: Context): Promise<void> {
  await db.delete(invitations).where(lt(invitations.expiresAt, clock.now() - KEEP_EXPIRED));
}
