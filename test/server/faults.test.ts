import { HOUR, MINUTE } from '@roomtide/core/time';
import { queueMail } from '@roomtide/server/services/notifications/outbox';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const LOST = { temp: null, sensorLost: true };

async function watchedHome(parts = {}) {
  const smtp = { isDown: false, subjects: [] };
  async function send({ subject }) {
    if (smtp.isDown) throw new Error('421 try later');
    smtp.subjects.push(subject.replace('Elm Street: ', ''));
  }
  const server = await startServer({ mailer: { send }, ...parts });
  const house = await server.addHome();
  return {
    server,
    smtp,
    ...house,
    /** Reports each sample of the first room in turn. */
    async feed(samples, every = MINUTE) {
      for (const sample of samples) {
        server.clock.set(server.clock.now() + every);
        await house.station.report({ [house.room.id]: sample });
        await server.advance(0);
      }
    },
    types: async () => (await house.owner.ok('listNotifications')).items.map(({ type }) => type),
  };
}

test.each([
  ['roomOffline', 'Room 1 is offline', LOST, {}],
  ['frost', 'Risk of frost in Room 1', { temp: 4.9 }, { temp: 6.1 }],
  ['roomOffline', 'The sensor in Room 1 gives wrong readings', { temp: 19 }, { temp: 0 }],
])('an hour of flapping makes one %s notice and one mail: %s', async (type, subject, ...pair) => {
  const { feed, types, smtp } = await watchedHome();
  await feed(Array(10).fill(pair).flat(), 3 * MINUTE);
  expect([await types(), smtp.subjects]).toEqual([[type], [subject]]);
});

test('19, 0, 19 from a station that does not check makes no frost, no pause and no dent', async () => {
  const { server, feed, types, readRoom } = await watchedHome();
  await feed([{ temp: 19 }, { temp: 0 }]);
  expect(await readRoom()).toMatchObject({ currentTemp: 19, windowOpen: false, faults: [] });
  await feed([{ temp: 19 }]);

  const { rows } = await server.db.$client.query('select temp from readings');
  expect([rows, await types()]).toEqual([[{ temp: 19 }], []]);
});

test('frost and a stalled room are each mailed once, and change no target', async () => {
  const { feed, readRoom, smtp } = await watchedHome();
  await feed(Array(10).fill({ temp: 4.8, state: 'heating' }), HOUR / 2);
  expect(smtp.subjects).toEqual(['Risk of frost in Room 1', 'Room 1 is not warming up']);
  expect(await readRoom()).toMatchObject({
    targetTemp: 21,
    watch: { frost: true, notWarming: true },
  });
});

test('a jammed room keeps its fault when its target drops, and phones hear of it', async () => {
  const { owner, params, feed, readRoom, smtp } = await watchedHome();
  const phone = await owner.listen();
  await feed(Array(10).fill({ temp: 17.2, state: 'heating' }), HOUR / 2);
  await phone.next('room.update', ({ room }) => room.watch.notWarming);
  expect(phone.heard).toContainEqual(expect.objectContaining({ topic: 'health' }));

  await feed([{ temp: 17.6, target: 17 }]);
  const faults = [{ kind: 'notWarming', title: 'Room 1 is not warming up' }];
  expect(await readRoom()).toMatchObject({ faults, watch: { notWarming: true } });
  expect(await owner.ok('listFaults', { params })).toMatchObject(faults);
  expect(smtp.subjects).toEqual([faults[0].title]);
});

test.each([
  ['heating', { temp: 30, target: 17 }, 'Room 1 gets far too warm'],
  ['cooling', { temp: 28.1, target: 23, state: 'cooling' }, 'Room 1 is not cooling down'],
])('8 hours in %s of %o are told', async (systemMode, sample, subject) => {
  const { server, home, station, feed, smtp } = await watchedHome({ at: '2027-01-13T21:00:00Z' });
  await server.change(home.id, (change) => change.updateHome({ systemMode }));
  await expect.poll(() => station.plan.systemMode).toBe(systemMode);
  await feed(Array(16).fill(sample), HOUR / 2);
  expect(smtp.subjects).toEqual([subject]);
});

test('a mail switch stops only that mail, and only for that person', async () => {
  const server = await startServer();
  const { owner, station, room, addMember } = await server.addHome();
  const member = await addMember();
  const body = { type: 'lowBattery', enabled: false };
  expect(await member.ok('setMailSetting', { body })).toMatchObject({ lowBattery: false });
  await station.report({ [room.id]: { batteryLow: true } });
  await server.advance(0);

  expect(server.mails).toMatchObject([{ to: owner.user.email }]);
  expect((await member.ok('listNotifications')).items).toMatchObject([{ type: 'lowBattery' }]);
  expect(await member.ok('getMailSettings')).toMatchObject({ lowBattery: false, notWarming: true });
});

test('frost mail goes ahead of the mail that was waiting, also after it has failed', async () => {
  const { server, home, feed, smtp } = await watchedHome();
  smtp.isDown = true;
  for (let minute = 0; minute < 5; minute++) await feed([{ temp: 4 }]);
  const letter = { to: 'a@example.com', subject: 'Other', heading: '', paragraphs: [], footer: '' };
  await server.change(home.id, (change) => queueMail(change, Array(20).fill(letter)));
  await server.advance(0);

  smtp.isDown = false;
  await server.advance(MINUTE);
  expect(smtp.subjects).toEqual(['Risk of frost in Room 1', ...Array(20).fill('Other')]);
});

test('"offline" mail that could not be sent is dropped once the station is back', async () => {
  const { server, feed, smtp, types } = await watchedHome();
  smtp.isDown = true;
  await server.advance(10 * MINUTE);
  await feed([{}], 0);
  smtp.isDown = false;
  await feed([{}], 5 * MINUTE);

  const { rowCount } = await server.db.$client.query('select from mail_outbox');
  expect([await types(), smtp.subjects, rowCount]).toEqual([['stationOffline'], [], 0]);
});

test('unsent mail waits while its fault is gone, and goes out if it returns', async () => {
  const { feed, smtp } = await watchedHome();
  smtp.isDown = true;
  await feed([LOST, {}]);
  smtp.isDown = false;
  await feed([{}], 5 * MINUTE);
  expect(smtp.subjects).toEqual([]);
  await feed([LOST]);
  expect(smtp.subjects).toEqual(['Room 1 is offline']);
});

test('a change is delivered once the station says so, and not while it is cut off', async () => {
  const { server, owner, station, params } = await watchedHome({
    options: { commandTimeoutMs: 1500 },
  });
  const start = async (type) => {
    await owner.ok('startMode', { params, body: { type } });
    return (await owner.ok('awaitDelivery', { params })).delivered;
  };
  await expect.poll(() => start('away')).toBe(true);

  station.acknowledges = false;
  expect(await start('home')).toBe(false);
  await server.advance(500);
  const phone = await owner.listen();
  await station.disconnect();
  expect((await phone.next('station.status')).status).toMatchObject({
    stationOnline: true,
    stationConnected: false,
    waitingForStation: true,
  });

  station.acknowledges = true;
  await station.connect();
  await phone.next(
    'station.status',
    ({ status }) => status.stationConnected && !status.waitingForStation,
  );
});
