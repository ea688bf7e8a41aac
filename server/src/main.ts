import { createLog } from './config/log';
import { runCommand } from './config/run-command';
import { readAssistant, readSettings, settingsSchema } from './config/settings';
import { createServer } from './create-server';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createHttpWeatherFeed } from './feeds/weather-feed';
import { createSmtpMailer } from './mail/mailer';

await runCommand('Roomtide cannot start', async () => {
  const settings = readSettings(settingsSchema);
  const assistant = readAssistant();
  const log = createLog(settings.LOG_LEVEL);
  const db = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const server = await createServer({
    db,
    log,
    clock: { now: () => Date.now() },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    weather: settings.WEATHER_FEED_URL ? createHttpWeatherFeed(settings.WEATHER_FEED_URL) : null,
    options: { assistant, trustedProxies: settings.TRUSTED_PROXIES },
  });
  const stopSignal = new Promise((resolve) =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  log.info({ port: await server.listen(settings.PORT, settings.HOST) }, 'listening');

  log.info({ signal: await stopSignal }, 'stopping');
  await server.close();
  await db.$client.end();
});
