import { parseArgs } from 'node:util';
import { serialSchema } from '@roomtide/core/contract';
import { runCommand } from './config/run-command';
import { readSettings, settingsSchema } from './config/settings';
import { connectDatabase, type Queries } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { registerStation, renewSecret } from './services/stations/register';

async function register(db: Queries): Promise<string> {
  const { serial, pairingCode, installerPin, secret } = await registerStation(db);
  return `For the label on the unit
  Serial:        ${serial}
  Pairing code:  ${pairingCode}
  Installer PIN: ${installerPin}
For the station's settings file
  Secret:        ${secret}
Only hashes are stored, so these cannot be shown again.`;
}

async function renew(db: Queries, typed: string): Promise<string> {
  const { data: serial, error } = serialSchema.safeParse(typed);
  if (error) throw new Error(error.issues[0]?.message);
  return `For the settings file of ${serial}
  Secret:        ${await renewSecret(db, serial)}
Its old secret has stopped working. Its home, pairing code and PIN are unchanged.`;
}

await runCommand('Nothing was changed', async () => {
  const serial = parseArgs({ options: { 'new-secret': { type: 'string' } } }).values['new-secret'];
  const db = connectDatabase(
    readSettings(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL,
  );
  await migrateDatabase(db);
  console.log(await (serial === undefined ? register(db) : renew(db, serial)));
  await db.$client.end();
});
