import { IDEMPOTENCY_HEADER } from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { DAY } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { tablesMentioning } from './support/tables';
import { startServer } from './support/test-server';

const send = (phone, name, input, key = 'one') =>
  phone
    .call(name, input)
    .set(IDEMPOTENCY_HEADER, key)
    .then(({ status, body }) => ({ status, body }));

test('a schedule that is sent again, even while the first is under way, has no twin', async () => {
  const server = await startServer();
  const { owner, params } = await server.addHome();
  const body = { ...DEFAULT_SCHEDULE, name: 'Guests', exceptions: [], roomIds: [] };
  const create = () => send(owner, 'createSchedule', { params, body });

  const [first, ...repeats] = [...(await Promise.all([create(), create()])), await create()];
  expect([first.status, repeats]).toEqual([200, [first, first]]);
  expect(await owner.ok('listSchedules', { params })).toHaveLength(2);
});

test('a claim that is sent again gives the same home, but not to someone else', async () => {
  const server = await startServer();
  const { credentials } = await server.addStation();
  const input = { body: { ...credentials, name: 'Elm Street', timezone: 'Europe/Berlin' } };
  const [anna, ben] = [await server.signIn(), await server.signIn()];

  const first = await send(anna, 'claimHome', input);
  expect([first.status, await send(anna, 'claimHome', input)]).toEqual([200, first]);
  expect((await send(ben, 'claimHome', input)).body.code).toBe('already_claimed');
});

test('another key or body is another request, and no stored answer can be read', async () => {
  const server = await startServer();
  const { owner, params } = await server.addHome();
  const grant = async (hours, key) =>
    (await send(owner, 'createGrant', { params, body: { hours } }, key)).body;

  const grants = [
    await grant(2, 'a'),
    await grant(2, 'a'),
    await grant(2, 'b'),
    await grant(3, 'a'),
  ];
  expect(grants[1]).toEqual(grants[0]);
  expect(new Set(grants.map(({ id }) => id)).size).toBe(3);
  expect(await tablesMentioning(server.db, [grants[0].id])).toEqual(['support_grants']);

  await server.advance(DAY);
  expect((await server.db.$client.query('select from first_answers')).rowCount).toBe(0);
});

test('a refusal is not remembered', async () => {
  const server = await startServer();
  const { owner, params } = await server.addHome();
  const dates = { startAt: '2027-02-01T00:00:00Z', endAt: '2027-02-08T00:00:00Z' };
  const input = { params, body: { type: 'holiday', setbackTemp: 16, ...dates } };
  const { id: modeId } = await owner.ok('startMode', input);

  expect((await send(owner, 'startMode', input)).status).toBe(409);
  await owner.ok('cancelMode', { params: { ...params, modeId } });
  expect((await send(owner, 'startMode', input)).status).toBe(200);
});
