import { z } from 'zod';
import { dateTimeSchema, doneSchema, idSchema, serialSchema, sixDigitCodeSchema } from './fields';
import { installationSchema } from './installer';
import { defineRoutes } from './route';

export const MAX_GRANT_HOURS = 72;
export const MAX_OPEN_GRANTS = 5;

const supportGrantSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  state: z.enum(['pending', 'accepted', 'expired', 'revoked']),
  /** Revoked by too many wrong codes, and not by the owner. */
  voided: z.boolean(),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
  endedAt: dateTimeSchema.nullable(),
  installerUserId: idSchema.nullable(),
  /** Null until the code is used, and again once that account is deleted. */
  installer: z.object({ displayName: z.string(), email: z.string() }).nullable(),
});
export type SupportGrant = z.infer<typeof supportGrantSchema>;

export const acceptGrantSchema = z.object({ serial: serialSchema, code: sixDigitCodeSchema });
export type AcceptGrant = z.output<typeof acceptGrantSchema>;

const GRANT_RANGE = `Access lasts 1 to ${MAX_GRANT_HOURS} hours`;

export const supportRoutes = defineRoutes({
  listGrants: {
    method: 'get',
    path: '/homes/:id/support-grants',
    access: 'owner',
    summary: 'The open support grants, then the latest that have ended',
    response: z.array(supportGrantSchema),
  },
  createGrant: {
    method: 'post',
    path: '/homes/:id/support-grants',
    access: 'owner',
    summary: 'Create a support grant. Its code is stored hashed, so only this answer has it',
    body: z.object({
      hours: z.int(GRANT_RANGE).min(1, GRANT_RANGE).max(MAX_GRANT_HOURS, GRANT_RANGE),
    }),
    response: supportGrantSchema.extend({ code: z.string() }),
  },
  revokeGrant: {
    method: 'delete',
    path: '/homes/:id/support-grants/:grantId',
    access: 'owner',
    summary: "Revoke a grant, which ends its installer's access at once",
    response: doneSchema,
  },
  acceptGrant: {
    method: 'post',
    path: '/support-grants/accept',
    access: 'signedIn',
    summary: 'Enter installer mode by support code. The code binds to the first account to use it',
    body: acceptGrantSchema,
    creates: false,
    response: installationSchema,
  },
});
