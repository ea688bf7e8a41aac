import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { openApiDocument } from '@roomtide/server/openapi';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../server/support/database';
import { ScriptedStation } from '../server/support/scripted-station';
import { runBuiltServer } from './support/built-server';

const SERVER = join(import.meta.dirname, '../../server');
const node = (script, env) =>
  promisify(execFile)(process.execPath, [join(SERVER, script)], { env });

async function startBuiltServer(env) {
  const server = await runBuiltServer(env);
  onTestFinished(server.stop);
  return server;
}

test('the built server holds nothing but the server, core and their libraries', async () => {
  const { sources } = JSON.parse(await readFile(join(SERVER, 'dist/main.js.map'), 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(
    sources.filter((path) => !/^\.\.\/(src|\.\.\/core|\.\.\/node_modules)\//.test(path)),
  ).toEqual([]);
});

test('it refuses to start, naming each missing or wrong setting', async () => {
  const failure = await node('dist/main.js', {
    SMTP_URL: 'mail.example.com',
    MAIL_FROM: ' ',
    PORT: 'http',
  }).catch((error) => error);
  expect(failure.code).toBe(1);
  expect(failure.stderr.trim().split('\n')).toEqual([
    'Roomtide cannot start:',
    'DATABASE_URL is missing; set an address like postgresql://user:password@host/roomtide',
    'SMTP_URL is not valid; set an address like smtps://user:password@mail.example.com',
    'MAIL_FROM is missing; set a sender like Roomtide <hello@example.com>',
    'PORT must be a number from 0 to 65535',
  ]);
});

test('two servers and the register command start together on an empty database, and stop cleanly', async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  const env = { DATABASE_URL: database.url };

  const [{ stdout }, ...servers] = await Promise.all([
    node('dist/register-station.js', env),
    startBuiltServer(env),
    startBuiltServer(env),
  ]);

  const [, serial, secret] = stdout.match(
    /Serial: +(\w{12})\s+Pairing code: +\w{8}\s+Installer PIN: \d{6}.*Secret: +(\S+)/s,
  );
  for (const { stop, url } of servers) {
    expect((await fetch(`${url}/ready`)).status).toBe(200);
    await new ScriptedStation(() => url, Date, { serial, secret }, 1).connect();
    expect(await stop()).toEqual([0, null]);
  }
});

test('docs/openapi.json describes the contract', async () => {
  await expect(`${JSON.stringify(openApiDocument(), null, 1)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
