import { createLog } from './config/log';
import { runCommand } from './config/run-command';
import { readAssistant, readSettings, settingsSchema } from './config/settings';
import { createServer } from './create-server';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createHttpWeatherFeed } from './feeds/weather-feed';
import { createSmtpMailer } from './mail/mailer';
import { WEB_APP_FOLDER } from './paths';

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
    weather: settings.WEATHER_FEED_URL
      ? createHttpWeatherFeed(settings.WEATHER_FEED_URL, {
          times: settings.WEATHER_TIMES,
          temperatures: settings.WEATHER_TEMPERATURES,
          sunshine: settings.WEATHER_SUNSHINE,
        })
      : null,
    options: {
      assistant,
      trustedProxies: settings.TRUSTED_PROXIES ?? 'loopback',
      publicUrl: settings.PUBLIC_URL ?? null,
      privacyPolicyUrl: settings.PRIVACY_POLICY_URL ?? null,
      webRoot: WEB_APP_FOLDER,
    },
  });
  const stopSignal = new Promise((resolve) =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  log.info({ port: await server.listen(settings.PORT, settings.HOST) }, 'listening');
  if (!settings.PUBLIC_URL) log.warn('PUBLIC_URL is not set, so mails have no link to the app');

  log.info({ signal: await stopSignal }, 'stopping');
  await server.close();
  await db.$client.end();
});
