import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@roomtide/core/time';
import { createFileStorage } from '@roomtide/station';
import { readSettings } from '@roomtide/station/settings';
import { expect, onTestFinished, test } from 'vitest';
import { faultyLink } from '../station/support/faulty-link';
import { runOnMqtt, threeRooms } from '../station/support/mqtt-house';
import { startScriptedServer } from '../station/support/scripted-server';

/**
 * Release 1.0 left this folder at 20:53 in Berlin, with its reports 5 to 7 unsent. The kitchen has a
 * hold at 22°, a low battery, and a relay that only the plan puts there. The living room's dial was
 * turned to 23.5° while the station was offline.
 */
const FOLDER = new URL('station', import.meta.url);

test('a 1.0 station’s settings and data heat the same rooms, also before the server answers', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'roomtide-upgrade-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(FOLDER, directory, { recursive: true });
  const settings = await readSettings(join(directory, 'settings.json'));

  let now = Date.parse('2027-01-13T19:55:00Z');
  const clock = { now: () => now };
  const server = await startScriptedServer(clock);
  server.reports.push({ seq: 4 });
  const link = await faultyLink(server.url);
  link.refuses = true;
  const installation = threeRooms(now, { hasBoiler: false });
  const storage = await createFileStorage(settings.dataDirectory);
  const { station, settle, log } = await runOnMqtt(installation, {
    ...settings,
    clock,
    storage,
    serverUrl: link.url,
  });

  const openings = () => installation.building.rooms.map(({ state }) => state.openings[0]);
  for (let minute = 0; minute < 5; minute++) {
    now += MINUTE;
    await settle();
  }
  expect([openings(), server.hellos]).toEqual([[1, 1, 1], []]);

  link.mend();
  station.reconnect();
  await station.drained();
  expect(server.hellos).toMatchObject([
    { serial: 'ABCDEFGH2345', planVersion: 3, logId: '423b85f5-1ade-4983-901a-a0f71e41112f' },
  ]);
  expect(server.reports.slice(1, 5).map(({ seq }) => seq)).toEqual([5, 6, 7, 8]);
  expect(server.reports[1].rooms[0]).toMatchObject({
    temp: 19,
    activeSeconds: 60,
    estimated: true,
  });
  expect(server.reports[4].rooms.map(({ batteryLow }) => batteryLow)).toEqual([false, true, false]);
  expect(server.reports.at(-1).rooms).toMatchObject([
    { target: 23.5, dial: 23.5, state: 'heating' },
    { target: 22, state: 'heating' },
    { target: 21, state: 'heating' },
  ]);
  const wired = server.networks[0].devices.flatMap(({ wired }) => wired?.channel ?? []);
  expect(wired.toSorted()).toEqual([1, 2, 3, 4, 5]);
  expect(log.error).not.toHaveBeenCalled();
});
