import type { UserRow } from '../models/users';

/** With the address, since anyone can choose any name. */
export function identify({ displayName, email }: Pick<UserRow, 'displayName' | 'email'>): string {
  return `${displayName} (${email})`;
}
