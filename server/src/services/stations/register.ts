import type { Queries } from '../../database/connection';
import { stations } from '../../models/stations';
import { hashCode, hashToken, randomCode, randomToken } from '../auth/secrets';

/** Without 0, O, 1 and I, which are misread on a label. */
const LABEL_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export interface StationCredentials {
  serial: string;
  pairingCode: string;
  installerPin: string;
  secret: string;
}

export function randomCredentials(): StationCredentials {
  return {
    serial: randomCode(12, LABEL_ALPHABET),
    pairingCode: randomCode(8, LABEL_ALPHABET),
    installerPin: randomCode(6),
    secret: randomToken(),
  };
}

/** Only hashes are stored, so the returned credentials cannot be shown again. */
export async function registerStation(
  queries: Queries,
  credentials: StationCredentials = randomCredentials(),
): Promise<StationCredentials> {
  await queries.insert(stations).values({
    serial: credentials.serial,
    secretHash: hashToken(credentials.secret),
    pairingCodeHash: await hashCode(credentials.pairingCode),
    installerPinHash: await hashCode(credentials.installerPin),
  });
  return credentials;
}
