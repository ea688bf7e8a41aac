import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import example from '../settings.example.json';
import { readSettings } from './settings';

const directory = await mkdtemp(join(tmpdir(), 'roomtide-settings-'));
afterAll(() => rm(directory, { recursive: true }));

async function read(changes, encode = (text) => text) {
  const path = join(directory, 'settings.json');
  await writeFile(path, encode(JSON.stringify({ ...example, ...changes })));
  return readSettings(path);
}

const sensor = { number: 1, kind: 'sensor', device: 'Küche' };

test('takes what an editor and a person add, and keeps data beside the file', async () => {
  const typed = { serial: ' abcd efgh-2345', secret: 'abc\n', channels: [sensor] };
  expect(await read(typed, (text) => `\uFEFF${text}\r\n`)).toMatchObject({
    serial: 'ABCDEFGH2345',
    secret: 'abc',
    dataDirectory: join(directory, 'data'),
    channels: [{ ...sensor, room: null }],
  });
});

test('needs only a server, credentials and a broker', async () => {
  expect(await read({})).toMatchObject({ mqtt: { baseTopic: 'zigbee2mqtt' }, channels: [] });
});

test.each([
  [{ serverUrl: 'http://example.com' }, /Use https.*serverUrl/s],
  [{ serverUrl: 'example.com' }, /address like.*serverUrl/s],
  [{ secret: undefined }, /Enter the secret/],
  [{ mqtt: { url: 'localhost:1883' } }, /mqtt\.url/],
  [{ channels: [{ ...sensor, number: 13 }] }, /from 1 to 12.*channels\[0\]\.number/s],
  [{ channels: [{ ...sensor, kind: 'lamp' }] }, /Use sensor, contact/],
  [{ channels: [{ ...sensor, rooom: 1 }] }, /rooom/],
  [{ channels: [{ ...sensor, device: 'Hall/#' }] }, /without \+ or #/],
  [{ channels: [sensor, { ...sensor, device: 'Hall' }] }, /Channel 1 is listed twice/],
  [{ channels: [sensor, { ...sensor, number: 2 }] }, /"Küche" is on channel 1 already/],
])('refuses %j and names the cause', async (changes, message) => {
  await expect(read(changes)).rejects.toThrow(message);
});

test('refuses a name that another encoding has garbled', async () => {
  const latin1 = (text) => Buffer.from(text, 'latin1');
  await expect(read({ channels: [sensor] }, latin1)).rejects.toThrow('UTF-8');
});
