import { once } from 'node:events';
import { appEventSchema, CLOSE_CODES } from '@roomtide/core/contract';
import { DAY, MINUTE } from '@roomtide/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from './support/api';
import { openSocket } from './support/socket';
import { startServer } from './support/test-server';

const EMAIL = 'anna@example.com';

async function atSignIn() {
  const server = await startServer();
  const askCode = async (email = EMAIL) => {
    await server.guest.ok('requestCode', { body: { email } });
    return server.mails.at(-1).text.match(/\d{6}/)[0];
  };
  const verify = (code, email = EMAIL) =>
    server.guest.call('verifyCode', { body: { email, code } });
  return { server, askCode, verify };
}

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('a mailed code signs in once, however it is typed, and is neither stored nor logged', async () => {
  const { server, askCode, verify } = await atSignIn();
  const code = await askCode(' Anna@Example.com ');
  const { rows: codes } = await server.db.$client.query('select code_hash from sign_in_codes');

  const { body } = await verify(` ${code.slice(0, 3)}-${code.slice(3)} `, 'ANNA@example.com');
  const phone = apiClient(server.url, body.token);
  await phone.listen();

  expect(await phone.ok('getMe')).toMatchObject({ email: EMAIL, displayName: 'Anna' });
  expect((await verify(code)).body.code).toBe('code_expired');
  const { rows: sessions } = await server.db.$client.query('select * from sessions');
  expect(codes[0].code_hash).toMatch(/^\$2[aby]\$/);
  expect(JSON.stringify([sessions, server.logLines])).not.toContain(body.token);
  expect(server.logLines.join()).not.toMatch(new RegExp(`"${code}"|token=`));
});

test('a code is void after 10 minutes, and once a new one is sent', async () => {
  const { server, askCode, verify } = await atSignIn();
  const first = await askCode();
  const second = await askCode();
  expect((await verify(first === second ? otherThan(second) : first)).body.code).toBe('wrong_code');
  await server.advance(10 * MINUTE);
  expect((await verify(second)).body.code).toBe('code_expired');
});

test('twenty guesses sent at once get five tries', async () => {
  const { askCode, verify } = await atSignIn();
  const code = await askCode();
  const answers = await Promise.all(Array.from({ length: 20 }, () => verify(otherThan(code))));
  expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(4);
  expect((await verify(code)).status).toBe(400);
});

test('the sixth code for one address in a quarter of an hour is refused', async () => {
  const { server, askCode } = await atSignIn();
  for (let sent = 0; sent < 5; sent++) await askCode();
  const { status, body } = await server.guest.call('requestCode', { body: { email: EMAIL } });
  expect([status, body.message]).toEqual([429, 'Too many tries. Try again in 15 min.']);
  expect(server.mails).toHaveLength(5);
});

test("signing out closes that phone's socket and leaves the user's other phone signed in", async () => {
  const server = await startServer();
  const [leaving, staying] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
  const socket = await leaving.listen();

  await leaving.ok('signOut');

  expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
  expect((await leaving.call('getMe')).status).toBe(401);
  expect((await staying.call('getMe')).status).toBe(200);
});

test('signing out also closes a socket that is just being let in', async () => {
  const server = await startServer();
  const phone = await server.signIn();
  const blocker = await server.db.$client.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('begin; lock table memberships');
  const socket = await openSocket(`${server.url()}/ws?token=${phone.token}`, appEventSchema);
  const waiting = "select from pg_locks where relation = 'memberships'::regclass and not granted";
  await expect.poll(async () => (await blocker.query(waiting)).rowCount).toBe(1);

  await Promise.all([once(server.context.signals, 'signal'), phone.ok('signOut')]);
  await blocker.query('commit');

  expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
});

test('a session lasts while it is used, and ends after 400 days unused', async () => {
  const server = await startServer();
  const phone = await server.signIn();
  for (const [days, status] of [
    [399, 200],
    [399, 200],
    [400, 401],
  ]) {
    await server.advance(days * DAY);
    expect((await phone.call('getMe')).status).toBe(status);
  }
});
