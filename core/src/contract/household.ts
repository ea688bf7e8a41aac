import { z } from 'zod';
import { dateTimeSchema, doneSchema, emailSchema, idSchema } from './fields';
import { homeSchema, roleSchema } from './homes';
import { defineRoutes } from './route';

export const INVITATION_DAYS = 7;

const personSchema = z.object({ displayName: z.string(), email: z.string() });

const memberSchema = personSchema.extend({ userId: idSchema, role: roleSchema });
export type Member = z.infer<typeof memberSchema>;

const sentInvitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  expiresAt: dateTimeSchema,
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

const householdSchema = z.object({
  /** The owner first. */
  members: z.array(memberSchema),
  /** Also those that expired lately, so that they can be sent again. */
  invitations: z.array(sentInvitationSchema),
});
export type Household = z.infer<typeof householdSchema>;

const receivedInvitationSchema = z.object({
  id: idSchema,
  homeName: z.string(),
  owner: personSchema,
  expiresAt: dateTimeSchema,
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const inviteSchema = z.object({ email: emailSchema });

export const householdRoutes = defineRoutes({
  getHousehold: {
    method: 'get',
    path: '/homes/:id/household',
    access: 'household',
    summary: 'The members, and who has been invited',
    response: householdSchema,
  },
  invite: {
    method: 'post',
    path: '/homes/:id/invitations',
    access: 'owner',
    summary: 'Invite an address by mail. Inviting it again renews the invitation',
    body: inviteSchema,
    response: householdSchema,
  },
  withdrawInvitation: {
    method: 'delete',
    path: '/homes/:id/invitations/:invitationId',
    access: 'owner',
    summary: 'Withdraw an invitation',
    response: householdSchema,
  },
  removeMember: {
    method: 'delete',
    path: '/homes/:id/members/:userId',
    access: 'owner',
    summary: 'Remove a member, which ends their access at once',
    response: householdSchema,
  },
  transferHome: {
    method: 'put',
    path: '/homes/:id/owner',
    access: 'owner',
    summary: 'Make a member the owner. The caller stays as a member',
    body: z.object({ userId: idSchema }),
    response: householdSchema,
  },
  leaveHome: {
    method: 'delete',
    path: '/homes/:id/membership',
    access: 'household',
    summary: 'Leave the home. Its owner cannot',
    response: doneSchema,
  },
  listInvitations: {
    method: 'get',
    path: '/invitations',
    access: 'signedIn',
    summary: "The open invitations to the user's address",
    response: z.array(receivedInvitationSchema),
  },
  acceptInvitation: {
    method: 'post',
    path: '/invitations/:id/accept',
    access: 'signedIn',
    summary: 'Join the home as a member',
    response: homeSchema,
  },
  declineInvitation: {
    method: 'delete',
    path: '/invitations/:id',
    access: 'signedIn',
    summary: 'Decline an invitation',
    response: doneSchema,
  },
});
