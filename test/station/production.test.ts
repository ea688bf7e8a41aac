import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerStation } from '@roomtide/server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { startBroker } from './support/broker';
import { claimHome } from './support/claim';
import { listOf } from './support/scripted-bridge';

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

  await broker.publish('bridge/devices', [], { retain: true });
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

test('the settings and plan of release 1.0 heat the same rooms without a server', async () => {
  const [broker, gone] = await Promise.all([startBroker(), startBroker()]);
  await gone.stop();
  const room = (target, channels) => ({
    roomId: crypto.randomUUID(),
    channels,
    minTarget: 5,
    maxTarget: 30,
    segments: [[0, target, 'manual']],
    fallbackFrom: 0,
    fallbackWeek: [[0, target, 'manual']],
  });
  const rooms = [room(22.5, [1, 2, 4]), room(16, [3, 5])];
  await mkdir(join(directory, 'old'));
  await writeFile(
    join(directory, 'old/plan.json'),
    JSON.stringify({ version: 7, afterSeq: 0, systemMode: 'heating', rooms }),
  );
  const station = await run({
    serverUrl: `http://127.0.0.1:${gone.port}`,
    serial: 'ABCD-EFGH-2345',
    secret: 'secret',
    dataDirectory: 'old',
    mqtt: { url: broker.url, baseTopic: 'zigbee2mqtt' },
    channels: [
      { number: 1, room: 1, kind: 'sensor', device: 'Hall/climate' },
      { number: 2, room: 1, kind: 'relay', device: 'Manifold', property: 'state_l1' },
      { number: 3, kind: 'relay', device: 'Manifold', property: 'state_l2', normallyOpen: true },
      {
        number: 4,
        kind: 'valve',
        device: 'Radiator',
        property: 'current_heating_setpoint',
        step: 1,
      },
      { number: 5, room: 1, kind: 'thermostat', device: 'Dial' },
    ],
  });
  const told = () => Object.assign({}, ...broker.commands.map(([, values]) => values));
  await expect.poll(() => station.output).toContain('Connected to the MQTT broker');
  await expect.poll(told).toMatchObject({ current_heating_setpoint: 23 });
  await broker.publish('Hall/climate', { temperature: 18 });
  await broker.publish('Dial', { local_temperature: 20 });
  const heating = {
    state_l1: 'ON',
    state_l2: 'ON',
    current_heating_setpoint: 23,
    occupied_heating_setpoint: 16,
  };
  await expect.poll(told).toMatchObject(heating);

  broker.commands.length = 0;
  const list = listOf({
    'Hall/climate': ['SNZB-02D', '0x1'],
    Manifold: ['SIN-4-2-20', '0x2'],
    Radiator: ['TV02-Zigbee', '0x3'],
    Dial: ['RDZ101ZB', '0x4'],
  });
  await broker.publish('bridge/devices', list);
  await expect.poll(told).toMatchObject({ ...heating, preset: 'manual' });
  expect(broker.commands).not.toContainEqual(['Manifold', { state_l1: 'OFF' }]);
});

test('refuses to start on bad settings, and names each fault', async () => {
  const station = await run({ serverUrl: 'http://example.com', serial: 'ABC' });
  expect(await station.exitCode).toBe(1);
  expect(station.output).toMatch(/settings\.json.*Use https.*12 letters.*secret.*mqtt/s);
});
