import type { HomeAccess, Role } from '@roomtide/core/contract';
import type { UserRow } from '../models/users';
import { notFound, Refusal } from '../refusal';

export interface Session {
  sessionId: string;
  user: UserRow;
  expiresAt: number;
}

export interface HomeCaller extends Session {
  homeId: string;
  /** Null for an installer who is not of the household. */
  role: Role | null;
}

export function checkRole(access: HomeAccess, { role }: HomeCaller): void {
  // To a stranger, someone else's home looks like none at all.
  if (!role) throw notFound();
  if (access === 'owner' && role !== 'owner')
    throw new Refusal(403, 'owner_only', "Only the home's owner can do this");
}
