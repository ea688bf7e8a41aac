import { z } from 'zod';
import { dateTimeSchema, doneSchema, emailSchema, idSchema, sixDigitCodeSchema } from './fields';
import { defineRoutes } from './route';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Mail a sign-in code',
    body: z.object({ email: emailSchema }),
    response: doneSchema,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: 'Trade a mailed code for a session token; the first time creates the account',
    body: z.object({ email: emailSchema, code: sixDigitCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    access: 'signedIn',
    summary: 'End this session and close its sockets',
    response: doneSchema,
  },
  requestSocketTicket: {
    method: 'post',
    path: '/auth/socket-ticket',
    access: 'signedIn',
    summary: 'A ticket that opens /ws?token= once, within 30 seconds',
    creates: false,
    response: z.object({ ticket: z.string() }),
  },
  getMe: {
    method: 'get',
    path: '/me',
    access: 'signedIn',
    summary: 'The signed-in user',
    response: userSchema,
  },
});
