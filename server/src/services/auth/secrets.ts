import { createHash, randomBytes, randomInt } from 'node:crypto';
import bcrypt from 'bcryptjs';

/** Short codes are protected by their few tries; a dearer hash would only stall the process. */
const BCRYPT_COST = 8;
const DIGITS = '0123456789';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function randomCode(length: number, alphabet: string = DIGITS): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashCode(code: string): Promise<string> {
  return bcrypt.hash(code, BCRYPT_COST);
}

const DECOY_HASH = bcrypt.hashSync(randomToken(), BCRYPT_COST);

/** Takes as long without a hash as with one, so timing does not tell what exists. */
export function codeMatches(code: string, hash: string | undefined): Promise<boolean> {
  return bcrypt.compare(code, hash ?? DECOY_HASH);
}
