import { DAY } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const inboxOf = async (phone) => (await phone.ok('listNotifications')).items;

test('a removed member is told, one who leaves is not, and it keeps for a year', async () => {
  const server = await startServer();
  const { owner, params, addMember } = await server.addHome();
  const [ben, cleo] = [await addMember(), await addMember()];
  await owner.ok('removeMember', { params: { ...params, userId: ben.user.id } });
  await cleo.ok('leaveHome', { params });

  await server.advance(364 * DAY);
  expect([await inboxOf(ben), await inboxOf(cleo)]).toMatchObject([
    [{ title: 'You were removed from Elm Street', homeId: null, read: false }],
    [],
  ]);
  await server.advance(2 * DAY);
  expect(await inboxOf(ben)).toEqual([]);
});

test('the members of a deleted home are told', async () => {
  const server = await startServer();
  const { owner, params, addMember } = await server.addHome();
  const ben = await addMember();
  const phone = await ben.listen();
  await owner.ok('deleteHome', { params });

  const { notification } = await phone.next('notification.new');
  expect(notification.title).toBe('Elm Street was deleted');
  expect([await inboxOf(ben), await inboxOf(owner)]).toEqual([[notification], []]);
});

test('the owner is told when a member cancels or replaces their holiday', async () => {
  const server = await startServer();
  const { owner, params, addMember } = await server.addHome();
  const ben = await addMember('ben@example.com');
  const book = (startAt) =>
    owner.ok('startMode', {
      params,
      body: { type: 'holiday', startAt, endAt: '2027-02-08T00:00:00Z', setbackTemp: 16 },
    });
  const cancel = (who, { id }) => who.ok('cancelMode', { params: { ...params, modeId: id } });

  await cancel(owner, await book('2027-02-01T00:00:00Z'));
  await cancel(ben, await book('2027-02-01T00:00:00Z'));
  await book('2027-01-01T00:00:00Z');
  await ben.ok('startMode', { params, body: { type: 'home', replaceHoliday: true } });

  expect((await inboxOf(owner)).map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Ben cancelled the running holiday/i),
    expect.stringMatching(/^Ben cancelled the booked holiday/i),
  ]);
  expect(await inboxOf(ben)).toEqual([]);
});
