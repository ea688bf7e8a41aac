import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const holiday = (from, to, more = {}) => ({
  type: 'holiday',
  startAt: { date: from, time: '08:00' },
  endAt: { date: to, time: '08:00' },
  setbackTemp: 16,
  ...more,
});

async function furnished() {
  const server = await startServer();
  const house = await server.addHome();
  const { owner, params } = house;
  return {
    server,
    ...house,
    start: (body) => owner.call('startMode', { params, body }),
    change: ({ id: modeId }, body) =>
      owner.call('changeHoliday', { params: { ...params, modeId }, body }),
    modes: () => owner.ok('getModes', { params }),
    endings: async () =>
      (await owner.ok('listNotifications')).items
        .filter(({ type }) => type === 'modeEnded')
        .map(({ title }) => title),
  };
}

test('a party ends on time, with one notification and an event', async () => {
  const { server, owner, start, modes, endings } = await furnished();
  const phone = await owner.listen();
  await start({ type: 'party', durationMinutes: 1 });

  await server.advance(MINUTE - 1);
  expect((await modes()).active.type).toBe('party');
  await server.advance(1);
  await phone.next('mode.changed', ({ modes }) => modes.active === null);
  expect((await phone.next('notification.new')).notification.title).toBe('Party ended');
  await server.advance(MINUTE);
  expect(await endings()).toEqual(['Party ended']);
});

test('a replaced mode never resumes and sends nothing', async () => {
  const { server, start, readRoom, endings } = await furnished();
  await start({ type: 'away', durationMinutes: 180 });
  await start({ type: 'party', durationMinutes: 60 });

  await server.advance(HOUR);
  expect((await readRoom()).why.reason).toBe('comfort');
  await server.advance(3 * HOUR);
  expect(await endings()).toEqual(['Party ended']);
});

test("a holiday starts on the home's clock, and only then cancels the current mode", async () => {
  const { server, start, modes, readRoom } = await furnished();
  await start({ type: 'away' });
  const { body } = await start(holiday('2027-01-14', '2027-01-21'));
  expect(body).toMatchObject({ state: 'scheduled', startAt: '2027-01-14T07:00:00.000Z' });
  expect((await modes()).active.type).toBe('away');

  await server.advanceTo(body.startAt);
  expect(await modes()).toMatchObject({ active: { type: 'holiday' }, booked: [] });
  expect((await readRoom()).targetTemp).toBe(16);
  await server.advanceTo(body.endAt);
  expect((await readRoom()).why.reason).toBe('comfort');
});

test('a holiday of 365 days ends on time; a longer or backwards one is refused', async () => {
  const { server, station, room, start, readRoom, endings } = await furnished();
  expect((await start(holiday('2027-01-14', '2028-01-15'))).body.fields).toEqual({
    endAt: 'A holiday lasts at most 365 days',
  });
  expect((await start(holiday('2027-01-20', '2027-01-20'))).body.fields).toEqual({
    endAt: 'The holiday must end after it starts',
  });

  const aYear = { ...holiday('2027-01-14', '2028-01-14'), warmOnReturn: false };
  const endAt = Date.parse((await start(aYear)).body.endAt);
  await expect.poll(() => station.targetOf(room.id, endAt - 1)).toBe(16);
  await server.advance(endAt - 1 - server.clock.now());
  expect((await readRoom()).targetTemp).toBe(16);
  await server.advance(1);
  expect([(await readRoom()).targetTemp, await endings()]).toEqual([21, ['Holiday ended']]);
});

test('holidays may touch but not overlap, and a running one is replaced only when confirmed', async () => {
  const { server, start } = await furnished();
  await start(holiday('2027-01-14', '2027-01-21'));
  expect((await start(holiday('2027-01-20', '2027-01-25'))).body.code).toBe('holiday_overlap');
  expect((await start(holiday('2027-01-21', '2027-01-25'))).status).toBe(200);

  await server.advance(2 * DAY);
  expect((await start({ type: 'home' })).body.code).toBe('holiday_running');
  expect((await start({ type: 'home', replaceHoliday: true })).status).toBe(200);
});

test('a cancelled booking leaves the plan', async () => {
  const { owner, params, station, room, start } = await furnished();
  const { body } = await start(holiday('2027-01-14', '2027-01-21'));
  const during = Date.parse('2027-01-15T11:00:00Z');
  await expect.poll(() => station.targetOf(room.id, during)).toBe(16);

  await owner.ok('cancelMode', { params: { ...params, modeId: body.id } });
  await expect.poll(() => station.targetOf(room.id, during)).toBe(21);
});

test('a server that was down across a party and a whole holiday reports each end once', async () => {
  const { server, start, modes, endings } = await furnished();
  await start({ type: 'party', durationMinutes: 60 });
  await start(holiday('2027-01-14', '2027-01-15'));
  await server.stop();
  await server.advance(3 * DAY);

  await server.start();
  await server.advance(0);

  expect(await modes()).toEqual({ active: null, booked: [] });
  expect(await endings()).toEqual(['Holiday ended', 'Party ended']);
});

test('holidays keep their times on the clock when the home changes its time zone', async () => {
  const { server, owner, params, start, modes, readRoom } = await furnished();
  const running = (await start(holiday('2027-01-13', '2027-01-15'))).body;
  await start(holiday('2027-01-20', '2027-07-01'));
  const phone = await owner.listen();

  await owner.ok('updateHome', { params, body: { timezone: 'Asia/Tokyo' } });

  expect(await modes()).toMatchObject({
    active: { startAt: running.startAt, endAt: '2027-01-14T23:00:00.000Z' },
    booked: [{ startAt: '2027-01-19T23:00:00.000Z', endAt: '2027-06-30T23:00:00.000Z' }],
  });
  await phone.next('mode.changed');
  await server.advanceTo('2027-01-19T23:00:00.000Z');
  expect(await modes()).toMatchObject({ active: { type: 'holiday' }, booked: [] });
  expect((await readRoom()).targetTemp).toBe(16);
});

test('a booked holiday whose start has passed on the new clock starts at once', async () => {
  const { owner, params, start, modes } = await furnished();
  await start(holiday('', '2027-01-15', { startAt: { date: '2027-01-13', time: '18:00' } }));

  await owner.ok('updateHome', { params, body: { timezone: 'Asia/Tokyo' } });

  expect((await modes()).active).toMatchObject({
    startAt: '2027-01-13T11:00:00.000Z',
    endAt: '2027-01-14T23:00:00.000Z',
  });
});

test('a holiday that would be over on the new clock stays, and the next waits for it', async () => {
  const { owner, params, start, modes } = await furnished();
  const evening = { date: '2027-01-13', time: '18:00' };
  await start(holiday('2027-01-13', '', { endAt: evening }));
  await start(holiday('', '2027-01-15', { startAt: evening }));

  await owner.ok('updateHome', { params, body: { timezone: 'Asia/Tokyo' } });

  expect(await modes()).toMatchObject({
    active: { endAt: '2027-01-13T17:00:00.000Z' },
    booked: [{ startAt: '2027-01-13T17:00:00.000Z', endAt: '2027-01-14T23:00:00.000Z' }],
  });
});

test('a holiday is moved while booked and extended while running', async () => {
  const { server, station, room, start, change, modes, endings } = await furnished();
  const morning = (date) => ({ date, time: '08:00' });
  const { body: booked } = await start(holiday('2027-01-14', '2027-01-16'));
  await start(holiday('2027-01-25', '2027-01-26'));

  await change(booked, { startAt: morning('2027-01-15'), setbackTemp: 12 }).expect(200);
  await server.advance(DAY);
  expect((await modes()).active).toBeNull();
  await server.advance(DAY);
  expect((await change(booked, { endAt: morning('2027-01-26') })).body.code).toBe(
    'holiday_overlap',
  );
  await change(booked, { startAt: morning('2027-01-16'), endAt: morning('2027-01-20') }).expect(
    400,
  );
  await change(booked, { endAt: morning('2027-01-20') }).expect(200);

  await expect.poll(() => station.targetOf(room.id, Date.parse('2027-01-18T12:00Z'))).toBe(12);
  await server.advanceTo('2027-01-20T06:59Z');
  expect([(await modes()).active.id, await endings()]).toEqual([booked.id, []]);
  await server.advance(MINUTE);
  expect(await endings()).toEqual(['Holiday ended']);
  await change(booked, { setbackTemp: 14 }).expect(404);
});

test('a booked holiday that is brought forward to now replaces the running mode', async () => {
  const { start, change, modes } = await furnished();
  await start({ type: 'away' });
  const { body: booked } = await start(holiday('2027-01-14', '2027-01-16'));
  await change(booked, { startAt: { date: '2027-01-13', time: '08:00' } }).expect(200);
  expect(await modes()).toMatchObject({ active: { id: booked.id }, booked: [] });
});

test('a hold that a booked holiday ends runs until the holiday starts, wherever that moves', async () => {
  const { server, owner, room, start, change, readRoom } = await furnished();
  const today = (time) => ({ startAt: { date: '2027-01-13', time } });
  await owner.ok('setTarget', { params: room, body: { targetTemp: 25, holdHours: 10 } });
  const { body } = await start(holiday('', '2027-01-20', { ...today('15:00'), endHolds: true }));
  expect(await readRoom()).toMatchObject({ targetTemp: 25, holdUntil: '2027-01-13T14:00:00.000Z' });

  await change(body, today('18:00'));
  await server.advance(6 * HOUR - 1);
  expect((await readRoom()).targetTemp).toBe(25);
  await server.advance(1);
  expect(await readRoom()).toMatchObject({ targetTemp: 16, hold: null });
  await start({ type: 'home', replaceHoliday: true });
  expect((await readRoom()).targetTemp).toBe(21);
});

test('a timed Home does not say that it ended, since Home still shows', async () => {
  const { server, start, endings } = await furnished();
  await start({ type: 'home', durationMinutes: 60 });
  await server.advance(HOUR);
  expect(await endings()).toEqual(['Home carries on']);
});
