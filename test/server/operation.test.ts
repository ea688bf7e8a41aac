import { appEventSchema, CLOSE_CODES } from '@roomtide/core/contract';
import { DAY, MINUTE } from '@roomtide/core/time';
import { connectDatabase } from '@roomtide/server';
import request from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseRelay } from '../system/support/tcp';
import { openSocket } from './support/socket';
import { startServer, testDatabaseUrl } from './support/test-server';

/** Runs a statement in a transaction that stays open until the returned function is called. */
async function holdOpen({ db }, statement) {
  const client = await db.$client.connect();
  await client.query(`begin; ${statement}`);
  onTestFinished(() => client.release(true));
  return () => client.query('commit');
}

const rowsOf = async ({ db }, query) => (await db.$client.query(query)).rows;
const waitingForLocks = async (server) =>
  (
    await rowsOf(
      server,
      "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    )
  ).length;

describe('beside a backup', () => {
  const AS_PG_DUMP_DOES = 'lock table readings, rooms, homes in access share mode';

  test('reports are stored as the month turns, and an old month is dropped only afterwards', async () => {
    const server = await startServer({ at: '2025-05-31T23:59:00Z' });
    const { station, room } = await server.addHome();
    await station.report({ [room.id]: { temp: 18 } });
    const finish = await holdOpen(server, AS_PG_DUMP_DOES);
    const temps = async () =>
      (await rowsOf(server, 'select temp from readings order by at')).map(({ temp }) => temp);

    server.clock.set(Date.parse('2025-06-01T00:01:00Z'));
    await station.report({ [room.id]: { temp: 19 } });
    await server.advanceTo('2027-06-01T00:01:00Z');
    expect(await temps()).toEqual([18, 19]);

    await finish();
    await server.advance(0);
    expect(await temps()).toEqual([19]);
  });

  test('a restore that takes this month’s partition away stops no report', async () => {
    const server = await startServer();
    const { station, room, readRoom } = await server.addHome();
    await station.report({ [room.id]: { temp: 18 } });
    await rowsOf(server, 'drop table readings_2027_01');

    await station.report({ [room.id]: { temp: 18.2 } });
    expect((await readRoom()).currentTemp).toBe(18.2);
  });
});

test('time limits are set after connecting, since a pooler refuses them at start-up', async () => {
  const relay = await databaseRelay(testDatabaseUrl());
  const pool = connectDatabase(relay.url).$client;
  const { rows } = await pool.query('show statement_timeout');
  await pool.end();
  expect(rows).toEqual([{ statement_timeout: '25s' }]);
  expect(relay.greetings).toEqual([expect.not.stringContaining('timeout')]);
});

describe('signing in', () => {
  const email = 'anna@example.com';

  test('mails that fail use up no tries, and leave the delivered code good', async () => {
    const mails = [];
    let isDown = false;
    const send = async (mail) => (isDown ? Promise.reject(new Error('down')) : mails.push(mail));
    const { guest, takeErrors } = await startServer({ mailer: { send } });
    const ask = async () => (await guest.call('requestCode', { body: { email } })).status;
    await ask();

    isDown = true;
    for (let tries = 0; tries < 6; tries++) expect(await ask()).toBe(503);
    expect(takeErrors()).toHaveLength(6);
    await guest.ok('verifyCode', { body: { email, code: mails[0].subject.slice(0, 6) } });
    isDown = false;
    expect(await ask()).toBe(200);
  });

  test('behind a proxy on loopback, each client has a throttle of its own', async () => {
    const server = await startServer();
    const ask = async (client, index) =>
      (
        await request(server.url())
          .post('/auth/code')
          .set('x-forwarded-for', client)
          .send({ email: `${index}@example.com` })
      ).status;
    await Promise.all(Array.from({ length: 30 }, (_, index) => ask('203.0.113.1', index)));

    expect(await ask('203.0.113.9, 203.0.113.1', 30)).toBe(429);
    expect(await ask('203.0.113.2', 31)).toBe(200);
  });

  test('a socket’s ticket works once, not for long and not for the API', async () => {
    const server = await startServer();
    const anna = await server.signIn();
    const ticket = async () => (await anna.ok('requestSocketTicket')).ticket;
    const open = (token) => openSocket(`${server.url()}/ws?token=${token}`, appEventSchema);
    const [used, old] = [await ticket(), await ticket()];
    await request(server.url()).get('/me').auth(used, { type: 'bearer' }).expect(401);

    const phone = await open(used);
    await phone.next('server.time');
    await rowsOf(server, "update socket_tickets set expires_at = expires_at - interval '31 s'");
    for (const refused of [used, old]) expect(await (await open(refused)).closed).toBe(1013);

    await anna.ok('signOut');
    expect(await phone.closed).toBe(CLOSE_CODES.unauthorized);
  });
});

test.each([
  ['signs out', 'sessions', 401],
  ['is removed', 'memberships', 404],
])(
  'a request whose caller %s while it waits for the home changes nothing',
  async (_, table, status) => {
    const server = await startServer();
    const { owner, params, addMember } = await server.addHome();
    const member = await addMember();
    const commit = await holdOpen(
      server,
      `select from homes for update; delete from ${table} where user_id = '${member.user.id}'`,
    );
    const body = { type: 'away', durationMinutes: null };
    const answer = member.call('startMode', { params, body }).then((response) => response.status);
    await expect.poll(() => waitingForLocks(server)).toBeGreaterThan(0);
    await commit();

    expect(await answer).toBe(status);
    expect((await owner.ok('getModes', { params })).active).toBeNull();
  },
);

test('of eight exports at once, four are refused at once and the rest share one connection', async () => {
  const server = await startServer();
  const { owner, params, room } = await server.addHome();
  await server.advance(0);
  const release = await holdOpen(server, 'lock table hourly_readings');
  const statuses = [];
  const exports = Array.from({ length: 8 }, async () => {
    const query = { range: 'year', rooms: room.id };
    statuses.push((await owner.call('exportReadings', { params, query })).status);
  });

  await expect.poll(() => statuses).toEqual([429, 429, 429, 429]);
  await expect.poll(() => waitingForLocks(server)).toBe(1);
  await release();
  await Promise.all(exports);
  expect(statuses.slice(4)).toEqual([200, 200, 200, 200]);
});

test('a deleted account’s names and address leave other inboxes, and what it did stays', async () => {
  const server = await startServer();
  const { owner, params } = await server.addHome({ name: 'Clara House' });
  const clara = await server.signIn('clara@example.com');
  await owner.ok('invite', { params, body: { email: clara.user.email } });
  await clara.ok('acceptInvitation', { params: (await clara.ok('listInvitations'))[0] });
  await clara.ok('updateProfile', { body: { displayName: 'Mrs Berg' } });
  await server.advance(MINUTE);

  await clara.ok('deleteAccount');

  expect((await owner.ok('listNotifications')).items).toMatchObject([
    {
      title: 'A deleted account left',
      body: 'A deleted account is no longer a member of Clara House.',
    },
    {
      title: 'A deleted account joined',
      body: 'A deleted account is now a member of Clara House.',
    },
  ]);
});

test.each([
  [' eUrOpE/lOnDoN ', 'Europe/London'],
  ['utc', 'UTC'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
])('the time zone "%s" is stored as %s', async (timezone, stored) => {
  const server = await startServer();
  const { owner, params } = await server.addHome();
  expect((await owner.ok('updateHome', { params, body: { timezone } })).timezone).toBe(stored);
});

describe('what phones are told', () => {
  test('a new name refreshes voice and support too', async () => {
    const server = await startServer();
    const { owner, addMember } = await server.addHome();
    const member = await addMember();
    await server.advance(DAY);
    const phone = await owner.listen();
    await member.ok('updateProfile', { body: { displayName: 'Benjamin' } });
    await expect
      .poll(() => phone.heard.map(({ topic }) => topic))
      .toEqual(expect.arrayContaining(['household', 'voice', 'support']));
  });

  test('marking all read reaches a second phone', async () => {
    const server = await startServer();
    const { owner } = await server.addHome();
    await server.advance(DAY);
    const second = await server.signIn(owner.user.email);
    const phone = await second.listen();
    await owner.ok('markRead', { body: {} });
    await phone.next('inbox.changed');
    expect(await second.ok('countUnread')).toEqual({ count: 0 });
  });
});
