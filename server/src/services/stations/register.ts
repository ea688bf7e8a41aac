import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import { stations } from '../../models/stations';
import { sendSignals } from '../../signals/signal';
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

/** The old secret stops working at once, also on a connection that is open. */
export async function renewSecret(queries: Queries, serial: string): Promise<string> {
  const secret = randomToken();
  const { rowCount } = await queries
    .update(stations)
    .set({ secretHash: hashToken(secret) })
    .where(eq(stations.serial, serial));
  if (!rowCount) throw new Error(`No station has the serial ${serial}`);
  await sendSignals(queries, [{ kind: 'secretRenewed', serial }]);
  return secret;
}
