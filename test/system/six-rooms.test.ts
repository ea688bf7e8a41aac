import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE, toIso } from '@roomtide/core/time';
import { ELM_STREET_HOUSE } from '@roomtide/dev/demo/houses';
import {
  Installation,
  newInstallation,
  placesOf,
  startOnBroker,
} from '@roomtide/dev/devices/index';
import { createWeather } from '@roomtide/dev/house/index';
import { startMailbox } from '@roomtide/dev/world/mailbox';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../server/support/api';
import { createTestDatabase } from '../server/support/database';
import { startBroker } from '../station/support/broker';
import { runBuiltServer } from './support/built-server';

const ROOT = join(import.meta.dirname, '../..');
const EMAIL = 'anna@example.com';

const inBerlin = (time) => Date.parse(`2027-01-13T${time}:00+01:00`);

/** The house on an MQTT broker, with the built server and station on a clock that the test moves. */
async function startSystem(from) {
  const directory = await mkdtemp(join(tmpdir(), 'roomtide-house-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [database, mailbox, broker] = await Promise.all([
    createTestDatabase({ migrated: false }),
    startMailbox(),
    startBroker(),
  ]);
  onTestFinished(() => Promise.all([database.drop(), mailbox.stop()]));
  const house = new Installation(
    newInstallation(ELM_STREET_HOUSE, from, { temp: 19 }),
    createWeather(1),
  );
  onTestFinished(await startOnBroker(house.bridge, broker.url));

  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    CLOCK_FILE: join(directory, 'now'),
    NODE_OPTIONS: `--import=${new URL('support/file-clock.js', import.meta.url)}`,
  };
  async function setClock(now) {
    await writeFile(join(directory, 'next'), String(now));
    await rename(join(directory, 'next'), env.CLOCK_FILE);
  }
  await setClock(from);
  const server = await runBuiltServer(env);
  onTestFinished(server.stop);

  return {
    house,
    setClock,
    async operate(...args) {
      const script = join(ROOT, 'server/dist/register-station.js');
      const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], { env });
      return Object.fromEntries(
        [...stdout.matchAll(/^ +(.+): +(\S+)$/gm)].map(([, label, value]) => [label, value]),
      );
    },
    /** On an empty memory card. Resolves to the function that cuts its power. */
    async runStation(serial, secret) {
      const cwd = await mkdtemp(join(directory, 'card-'));
      const settings = { serverUrl: server.url, serial, secret, mqtt: { url: broker.url } };
      await writeFile(join(cwd, 'settings.json'), JSON.stringify(settings));
      const child = spawn(process.execPath, [join(ROOT, 'station/dist/main.js')], {
        cwd,
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const exited = once(child, 'exit');
      const cutPower = () => (child.kill('SIGKILL'), exited);
      onTestFinished(cutPower);
      return cutPower;
    },
    async signIn() {
      const guest = apiClient(() => server.url);
      await guest.ok('requestCode', { body: { email: EMAIL } });
      const { token } = await guest.ok('verifyCode', {
        body: { email: EMAIL, code: mailbox.codeFor(EMAIL) },
      });
      return apiClient(() => server.url, token);
    },
  };
}

test(
  'a six-room house is set up through the API, and its morning opens valves before the boiler fires',
  { timeout: 180_000 },
  async () => {
    const { house, setClock, operate, runStation, signIn } = await startSystem(inBerlin('05:53'));
    const { Serial: serial, 'Pairing code': pairingCode, Secret: secret } = await operate();
    const cutPower = await runStation(serial, secret);
    const owner = await signIn();
    const { home } = await owner.ok('claimHome', {
      body: { name: 'Elm Street', timezone: 'Europe/Berlin', serial, pairingCode },
    });
    const params = { id: home.id };
    const readSetup = () => owner.ok('getSetup', { params });
    await expect.poll(readSetup).toMatchObject({ networkListed: true });

    const { building } = house;
    /** Runs until then, and tells what is physically so. */
    async function at(time) {
      while (house.now < inBerlin(time)) {
        await setClock(house.now + MINUTE);
        house.advanceTo(house.now + MINUTE);
        await expect
          .poll(readSetup, { interval: 100 })
          .toMatchObject({ stationLastSeen: toIso(house.now) });
      }
      const open = ELM_STREET_HOUSE.rooms.flatMap(({ name, parameters }, room) =>
        parameters.emitters
          .filter((_, emitter) => building.rooms[room].state.openings[emitter] > 0)
          .map(({ valve }) => `${name} ${valve?.make ?? 'floor'}`),
      );
      return { open, boiler: building.state.boilerCalled };
    }

    // A new station knows no temperature until a sensor speaks, as it does when its button is pressed.
    const wakeSensors = () => house.devices.forEach((device) => device.report('temperature'));
    wakeSensors();
    await at('05:54');

    // Names sort everything but the manifold, whose loops the owner has to know.
    const { proposal, devices } = await readSetup();
    expect(
      new Set(devices.filter(({ kind }) => kind === 'valve').map(({ vendor }) => vendor)).size,
    ).toBe(5);
    expect(devices.filter(({ kind, status }) => kind === 'sensor' && status.temp === null)).toEqual(
      [],
    );
    for (const [id, room] of placesOf(house.saved.devices)) {
      if (id.includes(':'))
        proposal.rooms
          .find(({ name }) => name === ELM_STREET_HOUSE.rooms[room].name)
          .deviceIds.push(id);
    }
    const { rooms } = await owner.ok('saveSetup', { params, body: proposal });
    expect(rooms).toHaveLength(6);

    const [everyday] = await owner.ok('listSchedules', { params });
    await owner.ok('createSchedule', {
      params,
      body: {
        ...everyday,
        name: 'A quarter past',
        blocks: everyday.blocks.map((block) => ({ ...block, start: '06:15' })),
        roomIds: rooms.filter(({ name }) => name !== 'Kitchen').map(({ id }) => id),
      },
    });
    expect(await owner.ok('awaitDelivery', { params })).toEqual({ delivered: true });

    expect(await at('05:59')).toEqual({ open: [], boiler: false });
    expect(await at('06:02')).toMatchObject({ boiler: false });
    expect((await readSetup()).boiler).toBe('waiting');
    expect(await at('06:06')).toEqual({ open: ['Kitchen floor'], boiler: true });
    const heating = (await owner.ok('listRooms', { params })).filter(
      ({ activeState }) => activeState === 'heating',
    );
    expect(heating).toMatchObject([{ name: 'Kitchen', targetTemp: 21 }]);

    const everything = ELM_STREET_HOUSE.rooms.flatMap(({ parameters }) => parameters.emitters);
    expect((await at('06:20')).open).toHaveLength(everything.length);
    expect(building.state.plant).toMatchObject({ starts: 1, blockedSeconds: 0 });

    // Its memory card dies, and the operator issues a new secret for a fresh one.
    await cutPower();
    await owner.ok('startMode', { params, body: { type: 'away' } });
    await runStation(serial, (await operate('--new-secret', serial.toLowerCase())).Secret);
    await at('06:21');
    wakeSensors();
    expect(await at('06:32')).toEqual({ open: [], boiler: false });
    expect([...house.bridge.refused]).toEqual([]);
  },
);
