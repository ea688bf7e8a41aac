import { runCommand } from './config/run-command';
import { readSettings, settingsSchema } from './config/settings';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { registerStation } from './services/stations/register';

await runCommand('No station was registered', async () => {
  const db = connectDatabase(
    readSettings(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL,
  );
  await migrateDatabase(db);
  const { serial, pairingCode, installerPin, secret } = await registerStation(db);
  await db.$client.end();
  console.log(`For the label on the unit
  Serial:        ${serial}
  Pairing code:  ${pairingCode}
  Installer PIN: ${installerPin}
For the station's settings file
  Secret:        ${secret}
Only hashes are stored, so these cannot be shown again.`);
});
