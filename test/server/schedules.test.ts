import { randomUUID } from 'node:crypto';
import { LIMITS } from '@roomtide/core/contract';
import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { DAY } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const comfort = (weekday, start, end) => ({ weekday, start, end, level: 'comfort' });
const draft = (changes?) => ({
  ...DEFAULT_SCHEDULE,
  name: randomUUID(),
  exceptions: [],
  roomIds: [],
  ...changes,
});
/** The server's clock starts on Wednesday 13 January, at noon in Berlin. */
const tomorrowFollows = (weekday, scheduleId) => ({
  exceptions: [{ from: '2027-01-14', to: '2027-01-14', weekday, scheduleId }],
});

async function furnished() {
  const server = await startServer();
  const house = await server.addHome();
  const { owner, params } = house;
  const list = () => owner.ok('listSchedules', { params });
  const [everyday] = await list();
  return {
    server,
    ...house,
    list,
    everyday,
    create: (changes?) => owner.ok('createSchedule', { params, body: draft(changes) }),
    save: (schedule, changes?) =>
      owner.call('saveSchedule', { params: schedule, body: { ...schedule, ...changes } }),
    remove: (schedule) => owner.call('deleteSchedule', { params: schedule }),
    assign: (room, scheduleId) =>
      owner.call('assignSchedule', { params: room, body: { scheduleId } }),
  };
}

test('a saved schedule reaches the station and other phones', async () => {
  const { everyday, save, station, room, addMember } = await furnished();
  const phone = await (await addMember()).listen();

  const blocks = [comfort(3, '11:00', '13:15')];
  const { body } = await save(everyday, { name: '  Family   week ', comfortHeat: 22.5, blocks });

  expect(body).toMatchObject({ name: 'Family week', blocks, revision: everyday.revision + 1 });
  await expect.poll(() => station.targetOf(room.id)).toBe(22.5);
  await phone.next('home.changed', ({ topic }) => topic === 'schedules');
  expect((await phone.next('room.update')).room).toMatchObject({
    targetTemp: 22.5,
    next: { at: '2027-01-13T12:15:00.000Z', target: 17 },
  });
});

test('a bad schedule is refused by field and changes nothing', async () => {
  const { everyday, save, list, home } = await furnished();
  for (const [field, changes] of Object.entries({
    'blocks.1': { blocks: [comfort(1, '07:00', '09:00'), comfort(1, '08:00', '10:00')] },
    'blocks.0.start': { blocks: [comfort(1, '07:05', '09:00')] },
    'blocks.0': { blocks: [null] },
    ecoHeat: { ecoHeat: 25 },
    name: { name: ' ' },
    revision: { revision: undefined },
    'exceptions.0.scheduleId': tomorrowFollows(0, home.id),
  })) {
    const { status, body } = await save(everyday, changes);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect(await list()).toEqual([everyday]);
});

test('of two saves of one revision, one is kept and the other answers 409', async () => {
  const { everyday, save, list } = await furnished();
  const answers = await Promise.all(['A', 'B'].map((name) => save(everyday, { name })));
  const [kept, refused] = answers.sort((a, b) => a.status - b.status);
  expect([kept.status, refused.status, refused.body.code]).toEqual([200, 409, 'schedule_changed']);
  expect(await list()).toEqual([kept.body]);
});

test('a copy for one room takes only that room, and an older edit cannot take it back', async () => {
  const { everyday, create, save, rooms, readRoom } = await furnished();
  const own = await create({ comfortHeat: 23, roomIds: [rooms[0].id] });
  expect(await readRoom(rooms[0].id)).toMatchObject({ scheduleId: own.id, targetTemp: 23 });
  expect(await readRoom(rooms[1].id)).toMatchObject({ scheduleId: everyday.id, targetTemp: 21 });
  expect((await save(everyday)).status).toBe(409);
});

test("a room taken off its schedule keeps the schedule's temperature, not a mode's", async () => {
  const { server, owner, params, everyday, save, assign, rooms, readRoom } = await furnished();
  const { body: warmer } = await save(everyday, { comfortHeat: 22 });
  await owner.ok('startMode', { params, body: { type: 'away', durationMinutes: 60 } });

  await save(warmer, { roomIds: [rooms[1].id] });
  await assign(rooms[1], null);
  await server.advanceTo('2027-01-14T02:00:00Z');

  const manual = { scheduleId: null, targetTemp: 22, why: { reason: 'manual' }, next: null };
  for (const { id } of rooms) expect(await readRoom(id)).toMatchObject(manual);
  await assign(rooms[0], everyday.id);
  expect(await readRoom()).toMatchObject({ targetTemp: 17, why: { reason: 'eco' } });
});

test("an exception follows another schedule's day, also when that day is edited", async () => {
  const { everyday, create, save, station, room } = await furnished();
  const at = (time) => station.targetOf(room.id, Date.parse(`2027-01-${time}+01:00`));
  const shifts = await create({ comfortHeat: 25, blocks: [comfort(0, '03:00', '05:00')] });

  await save(everyday, tomorrowFollows(0, shifts.id));
  await expect.poll(() => ['14T03:00', '14T12:00', '15T12:00'].map(at)).toEqual([21, 17, 21]);

  await save(shifts, { blocks: [comfort(0, '12:00', '13:00')] });
  await expect.poll(() => ['14T03:00', '14T12:00'].map(at)).toEqual([17, 21]);
});

test('deleting is blocked by rooms, and by an exception until it is over', async () => {
  const { server, everyday, create, save, remove, list } = await furnished();
  const shifts = await create({ name: 'Shifts' });
  const { body: borrowing } = await save(everyday, tomorrowFollows(0, shifts.id));

  expect(await remove(everyday)).toMatchObject({ status: 409, body: { code: 'schedule_in_use' } });
  expect((await remove(shifts)).body.message).toContain('no exception in Everyday');

  await server.advance(2 * DAY);
  expect((await remove(shifts)).status).toBe(200);
  await save(borrowing);
  expect(await list()).toMatchObject([{ id: everyday.id, exceptions: [] }]);
});

test('an exception that names its own schedule does not block deleting it', async () => {
  const { create, save, remove } = await furnished();
  const spare = await create();
  await save(spare, tomorrowFollows(0, spare.id));
  expect((await remove(spare)).status).toBe(200);
});

test('members read schedules and change none', async () => {
  const { everyday, params, room, addMember } = await furnished();
  const member = await addMember();
  const answers = await Promise.all([
    member.call('createSchedule', { params, body: draft() }),
    member.call('saveSchedule', { params: everyday, body: everyday }),
    member.call('deleteSchedule', { params: everyday }),
    member.call('assignSchedule', { params: room, body: { scheduleId: null } }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  expect(await member.ok('listSchedules', { params })).toEqual([everyday]);
});

test("another home's schedules and rooms cannot be used, even by the owner of both", async () => {
  const { server, owner, everyday, room, save, assign, list } = await furnished();
  const cottage = await server.addHome({ owner });
  const [theirs] = await owner.ok('listSchedules', { params: cottage.params });

  expect((await assign(room, theirs.id)).status).toBe(404);
  expect((await save(everyday, { roomIds: [cottage.room.id] })).status).toBe(404);
  expect((await save(everyday, tomorrowFollows(0, theirs.id))).status).toBe(400);
  expect(await list()).toEqual([everyday]);
});

test('the limit on schedules is named', async () => {
  const { owner, params, create } = await furnished();
  for (let count = 1; count < LIMITS.schedulesPerHome; count += 1) await create();
  expect(await owner.call('createSchedule', { params, body: draft() })).toMatchObject({
    status: 409,
    body: { message: 'A home can have at most 50 schedules' },
  });
});

test('a block’s own temperature and a followed night reach the station', async () => {
  const { everyday, create, save, station, room } = await furnished();
  const nights = await create({
    blocks: [comfort(4, '22:00', '24:00'), comfort(5, '00:00', '06:00')],
  });
  const blocks = [{ ...comfort(3, '11:00', '13:00'), comfortHeat: 23 }];
  await save(everyday, { blocks, ...tomorrowFollows(null, nights.id) }).expect(200);

  await expect.poll(() => station.targetOf(room.id)).toBe(23);
  expect(station.targetOf(room.id, Date.parse('2027-01-15T04:59Z'))).toBe(21);
});

test('rooms that leave a schedule go to another, or to the chosen temperature', async () => {
  const { everyday, create, save, list, rooms, readRoom } = await furnished();
  const other = await create();
  const leaving = [
    { roomId: rooms[0].id, scheduleId: null, manualTarget: 12 },
    { roomId: rooms[1].id, scheduleId: other.id },
  ];
  await save(everyday, { roomIds: [], leaving }).expect(200);

  expect(await readRoom()).toMatchObject({ targetTemp: 12, manualTarget: 12, next: null });
  expect((await list())[0]).toMatchObject({ roomIds: [rooms[1].id], revision: other.revision + 1 });
});

test('two schedules cannot share a name', async () => {
  const { create, save } = await furnished();
  const { body } = await save(await create(), { name: 'every\u200bDAY' });
  expect(body.fields).toEqual({ name: 'Another schedule has this name' });
});
