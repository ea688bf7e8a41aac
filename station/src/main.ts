import { parseArgs } from 'node:util';
import { SECOND } from '@roomtide/core/time';
import { pino } from 'pino';
import { readSettings, type Settings } from './settings';
import { createStation } from './station';
import { createFileStorage } from './storage';
import { createDriver } from './zigbee/driver';
import { connectMqtt } from './zigbee/mqtt-bus';

const USAGE = 'Usage: node main.js [--check] [SETTINGS_FILE]';
const LONGEST_STOP = 10 * SECOND;

async function orExit<T>(headline: string, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    console.error(`${headline}\n${error instanceof Error ? error.message : error}`);
    process.exit(1);
  }
}

async function run(settings: Settings): Promise<void> {
  const { serverUrl, serial, secret, dataDirectory } = settings;
  const log = pino();
  const clock = { now: Date.now };
  const storage = await orExit('Cannot use the data directory.', () =>
    createFileStorage(dataDirectory),
  );
  const bus = connectMqtt(settings.mqtt, log);
  const devices = createDriver({ bus, clock, log, channels: settings.channels });
  const station = await createStation({ devices, clock, storage, serverUrl, serial, secret, log });
  const timer = setInterval(() => void station.tick(), SECOND);
  log.info({ serial, dataDirectory }, 'The station is running');

  async function stop(): Promise<void> {
    setTimeout(() => process.exit(1), LONGEST_STOP);
    clearInterval(timer);
    await station.stop();
    devices.stop();
    await bus.close();
    log.info('The station has stopped');
    // partysocket cannot cancel a pause between attempts.
    process.exit(0);
  }
  // Not `once`: write-file-atomic ends the process on a signal that has no other listener left.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
}

const { values, positionals } = await orExit(USAGE, () =>
  parseArgs({ options: { check: { type: 'boolean' } }, allowPositionals: true }),
);
const [path = 'settings.json'] = positionals;
const settings = await orExit(`Cannot use the settings in ${path}.`, () => readSettings(path));

if (values.check) {
  console.log(`Station ${settings.serial} reports to ${settings.serverUrl}`);
  if (settings.channels.length > 0) console.table(settings.channels);
} else {
  await run(settings);
}
