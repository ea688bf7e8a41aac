import { DAY, HOUR, MINUTE, SECOND } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { limitedTo, startServer } from './support/test-server';

async function furnished(settings?) {
  const server = await startServer(settings);
  const house = await server.addHome({ owner: await server.signIn('anna.berg@example.com') });
  const onRoom = { params: { id: house.room.id } };
  const setTarget = (targetTemp, holdHours?) =>
    house.owner.call('setTarget', { ...onRoom, body: { targetTemp, holdHours } });
  return { server, ...house, onRoom, setTarget };
}

test('a confirmed target says who set it, until when and what follows, on every phone', async () => {
  const { station, room, setTarget, addMember } = await furnished();
  const otherPhone = await (await addMember()).listen();

  const { body } = await setTarget(23);

  expect(station.targetOf(room.id)).toBe(23);
  expect(body).toMatchObject({
    targetTemp: 23,
    holdUntil: '2027-01-13T21:00:00.000Z',
    why: { reason: 'hold', author: 'Anna Berg', source: 'app' },
    next: { at: '2027-01-13T21:00:00.000Z', target: 17, reason: 'eco' },
  });
  expect((await otherPhone.next('room.update')).room).toEqual(body);
});

test.each([4.5, 30.5, 21.3, '21', null])(
  'the target %j is refused by field and changes nothing',
  async (target) => {
    const { setTarget, readRoom } = await furnished();
    const { status, body } = await setTarget(target);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['targetTemp']]);
    expect((await readRoom()).hold).toBeNull();
  },
);

test("a target past the room's maximum stops there", async () => {
  const { room, setRoom, setTarget } = await furnished();
  await setRoom(room.id, limitedTo(24));
  expect((await setTarget(26)).body.targetTemp).toBe(24);
});

test('an unconfirmed target is withdrawn, never broadcast, and not revived by a late answer', async () => {
  const { owner, station, room, setTarget, readRoom } = await furnished({
    options: { commandTimeoutMs: 500 },
  });
  const phone = await owner.listen();
  station.acknowledges = false;

  const { status, body } = await setTarget(25);
  expect([status, body.message]).toEqual([504, 'Not confirmed by the system']);

  const commandVersion = (
    await station.link.next('plan', ({ plan }) => plan.rooms[0].unlessCommitted)
  ).plan.version;
  await station.link.next('plan', ({ plan }) => plan.version > commandVersion);
  station.link.send({ type: 'plan.ack', version: commandVersion });
  await station.report();
  expect(station.targetOf(room.id)).toBe(21);
  expect((await readRoom()).targetTemp).toBe(21);
  expect(phone.heard.filter((event) => event.room?.targetTemp === 25)).toEqual([]);
});

test('acknowledging a later plan confirms every command in it', async () => {
  const { owner, station, rooms } = await furnished();
  station.acknowledges = false;
  const answers = rooms.map(({ id }) =>
    owner.ok('setTarget', { params: { id }, body: { targetTemp: 24 } }),
  );
  await expect.poll(() => rooms.map(({ id }) => station.targetOf(id))).toEqual([24, 24]);

  station.link.send({ type: 'plan.ack', version: station.plan.version });

  expect((await Promise.all(answers)).map((room) => room.targetTemp)).toEqual([24, 24]);
});

test('Away that ends the holds also withdraws one that is still being confirmed', async () => {
  const { owner, params, station, room, setTarget, readRoom } = await furnished();
  station.acknowledges = false;
  const answer = setTarget(25).then(({ status }) => status);
  await expect.poll(() => station.targetOf(room.id)).toBe(25);

  station.acknowledges = true;
  await owner.ok('startMode', { params, body: { type: 'away', endHolds: true } });

  expect([await answer, (await readRoom()).targetTemp]).toEqual([504, 17]);
});

test('of two one-hour holds 25 s apart, the schedule resumes after the second', async () => {
  const { server, station, room, setTarget, readRoom } = await furnished();
  await setTarget(23, 1);
  await server.advance(25 * SECOND);
  await setTarget(24, 1);

  await server.advance(HOUR - SECOND);
  expect([(await readRoom()).targetTemp, station.targetOf(room.id)]).toEqual([24, 24]);
  await server.advance(SECOND);
  expect(await readRoom()).toMatchObject({ targetTemp: 21, hold: null });
  expect(station.targetOf(room.id)).toBe(21);
});

test('cancelling a hold during a holiday gives the station the setback', async () => {
  const { owner, params, station, room, onRoom, setTarget } = await furnished();
  const body = {
    type: 'holiday',
    startAt: '2027-01-13T11:00:00Z',
    endAt: '2027-01-20T11:00:00Z',
    setbackTemp: 16,
  };
  await owner.ok('startMode', { params, body });
  await setTarget(21);
  expect(station.targetOf(room.id)).toBe(21);

  await owner.ok('resumeSchedule', onRoom);
  expect(station.targetOf(room.id)).toBe(16);
});

test('boost holds 2 °C past comfort for an hour', async () => {
  const { owner, onRoom } = await furnished();
  expect((await owner.ok('boostRoom', onRoom)).hold).toMatchObject({
    temp: 23,
    kind: 'boost',
    until: '2027-01-13T12:00:00.000Z',
  });
});

test('boost counts from a manual target that is above the default comfort', async () => {
  const { owner, room, onRoom, setRoom } = await furnished();
  await setRoom(room.id, { scheduleId: null, manualHeat: 24 });
  expect((await owner.ok('boostRoom', onRoom)).targetTemp).toBe(26);
});

test('a room that is off takes no target, with or without a schedule', async () => {
  const { room, setRoom, setTarget } = await furnished();
  for (const settings of [{ allowHeating: false }, { scheduleId: null }]) {
    await setRoom(room.id, settings);
    expect((await setTarget(23)).body.code).toBe('room_off');
  }
});

test('a room without a schedule keeps its target, and under Away gets a hold instead', async () => {
  const { owner, params, room, setRoom, setTarget } = await furnished();
  await setRoom(room.id, { scheduleId: null });
  expect((await setTarget(19)).body).toMatchObject({
    targetTemp: 19,
    hold: null,
    why: { reason: 'manual' },
  });

  await owner.ok('startMode', { params, body: { type: 'away' } });
  expect((await setTarget(22)).body).toMatchObject({ targetTemp: 22, why: { reason: 'hold' } });
});

test('while the station is offline, targets are refused and modes wait for it', async () => {
  const { server, owner, params, station, room, setTarget } = await furnished();
  await station.report();
  await station.disconnect();
  await server.advance(10 * MINUTE);

  expect((await setTarget(23)).body.code).toBe('station_offline');
  await owner.ok('startMode', { params, body: { type: 'away' } });
  expect(await owner.ok('listHomes')).toMatchObject([
    { stationOnline: false, waitingForStation: true },
  ]);

  await station.connect();
  await expect
    .poll(() => owner.ok('listHomes'))
    .toMatchObject([{ stationOnline: true, waitingForStation: false }]);
  expect(station.targetOf(room.id)).toBe(17);
});

test('nothing waits for the station that nobody changed: a withdrawn target, an end, a renewal', async () => {
  const { server, owner, params, station, setTarget } = await furnished({
    options: { commandTimeoutMs: 100 },
  });
  await owner.ok('startMode', { params, body: { type: 'party', durationMinutes: 60 } });
  await station.link.next('plan', ({ plan }) => plan.rooms[0].segments[0][2] === 'party');
  // Signing in again says which plan it has, whatever became of its acknowledgement.
  await station.connect();
  await station.disconnect();

  expect((await setTarget(23)).status).toBe(504);
  for (const time of [10 * MINUTE, HOUR, DAY]) {
    await server.advance(time);
    expect(await owner.ok('listHomes')).toMatchObject([{ waitingForStation: false }]);
  }
});
