import { z } from 'zod';
import { userSchema } from './auth';
import { doneSchema, nameSchema } from './fields';
import { defineRoutes } from './route';

export const accountRoutes = defineRoutes({
  updateProfile: {
    method: 'patch',
    path: '/me',
    access: 'signedIn',
    summary: 'Change the name that the household sees',
    body: z.object({ displayName: nameSchema }),
    response: userSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    access: 'signedIn',
    summary: 'Delete the account. While it owns homes, the answer is a 409 that names them',
    response: doneSchema,
  },
});
