import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerStation } from '@roomtide/server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { startBroker } from './support/broker';
import { claimHome } from './support/claim';

const workspace = join(import.meta.dirname, '../../station');
const directory = await mkdtemp(join(tmpdir(), 'roomtide-house-'));

beforeAll(async () => {
  await copyFile(join(workspace, 'dist/main.js'), join(directory, 'main.js'));
});
afterAll(() => rm(directory, { recursive: true }));

/** Runs the built file with nothing beside it but its settings. */
async function run(settings) {
  await writeFile(join(directory, 'settings.json'), JSON.stringify(settings));
  const child = spawn(process.execPath, ['main.js'], { cwd: directory });
  const exitCode = once(child, 'close').then(([code]) => code);
  const station = {
    output: '',
    exitCode,
    end(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (data) => (station.output += data));
  }
  onTestFinished(() => station.end('SIGKILL'));
  return station;
}

test('a wall dial makes a hold and an echo does not, from MQTT to the phone and back', async () => {
  const [server, broker] = await Promise.all([startServer(), startBroker()]);
  const { serial, secret, pairingCode } = await registerStation(server.db);
  const settings = {
    serverUrl: server.url(),
    serial,
    secret,
    mqtt: { url: broker.url },
    channels: [
      { number: 1, room: 1, kind: 'thermostat', device: 'dial' },
      { number: 2, room: 1, kind: 'relay', device: 'floor' },
      { number: 3, room: 1, kind: 'contact', device: 'window' },
    ],
  };
  const lastCommand = (name) => broker.commands.findLast(([device]) => device === name)?.[1];
  const shownTarget = () => lastCommand('dial')?.occupied_heating_setpoint;
  const dialSays = (setpoint, temp) =>
    broker.publish('dial', { occupied_heating_setpoint: setpoint, local_temperature: temp });

  const first = await run(settings);
  await expect.poll(() => first.output).toContain('Signed in');
  const { setTarget, readRoom } = await claimHome(server, { serial, pairingCode });
  await expect.poll(shownTarget).toBe(21);
  await dialSays(21, 18);

  await setTarget({ targetTemp: 23, holdHours: 2 });
  await expect.poll(shownTarget).toBe(23);
  await dialSays(23, 18.5);
  await broker.publish('window', { contact: true });
  await expect.poll(() => lastCommand('floor')).toEqual({ state: 'ON' });
  await broker.publish('floor', { state: 'ON' });
  await expect.poll(readRoom).toMatchObject({ currentTemp: 18.5, activeState: 'heating' });
  expect((await readRoom()).hold).toMatchObject({ temp: 23, source: 'app', kind: 'hours' });

  await dialSays(25.5, 18.5);
  const hold = { temp: 25.5, source: 'wallDial', kind: 'nextSchedule' };
  await expect.poll(readRoom).toMatchObject({ targetTemp: 25.5, hold });

  await first.end('SIGKILL');
  await server.stop();
  broker.commands.length = 0;
  const second = await run(settings);
  await expect.poll(shownTarget).toBe(25.5);
  await server.start();
  await expect.poll(() => second.output).toContain('Signed in');

  expect(await second.end('SIGTERM')).toBe(0);
  await expect.poll(() => lastCommand('floor')).toEqual({ state: 'OFF' });
  expect(first.output + second.output).not.toContain(secret);
  expect(first.output + second.output).not.toContain('"level":50');
});

test('refuses to start on bad settings, and names each fault', async () => {
  const station = await run({ serverUrl: 'http://example.com', serial: 'ABC' });
  expect(await station.exitCode).toBe(1);
  expect(station.output).toMatch(/settings\.json.*Use https.*12 letters.*secret.*mqtt/s);
});
