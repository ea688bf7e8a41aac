import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

async function furnished(settings?) {
  const server = await startServer(settings);
  const house = await server.addHome();
  const params = { id: house.room.id };
  const report = async (minutesLater, sample) => {
    await server.advance(minutesLater * MINUTE);
    await house.station.report({ [house.room.id]: sample });
  };
  return {
    server,
    ...house,
    params,
    report,
    async openWindow() {
      await report(0, { temp: 21 });
      await report(4, { temp: 19.4 });
    },
    planned: () => expect.poll(() => house.station.targetOf(house.room.id)),
    history: async () => (await house.owner.ok('listWindowEpisodes', { params })).items,
    titles: async (type = 'windowOpen') =>
      (await house.owner.ok('listNotifications')).items
        .filter((item) => item.type === type)
        .map(({ title }) => title),
  };
}

test('a sudden drop pauses the room, says what was seen, and ends up in the history', async () => {
  const { owner, room, params, openWindow, report, planned, history } = await furnished();
  const phone = await owner.listen();
  await openWindow();

  expect((await phone.next('room.update', (event) => event.room.windowOpen)).room).toMatchObject({
    targetTemp: 7,
    watch: {
      episode: {
        seen: { change: -1.6, minutes: 4 },
        until: '2027-01-13T11:34:00.000Z',
        endsBy: 'warming',
      },
    },
  });
  expect((await phone.next('notification.new')).notification).toMatchObject({
    roomId: room.id,
    title: 'Window open in Room 1',
    body: 'The room fell 1.6° in 4 min. Heating was paused.',
  });
  await planned().toBe(7);

  await report(4, { temp: 18.5 });
  await report(4, { temp: 18.7 });
  await planned().toBe(21);
  await report(5, { temp: 20.8 });
  const [episode] = await history();
  expect(episode).toMatchObject({
    endAt: '2027-01-13T11:12:00.000Z',
    change: -2.5,
    recoveryMinutes: 5,
  });
  const query = { startAt: Date.parse(episode.startAt) };
  const { points } = await owner.ok('getWindowCurve', { params, query });
  expect(points.map(({ value }) => value)).toEqual([21, 19.4, 18.5, 18.7, 20.8]);
});

test('the pause ends after 30 minutes even if the station has fallen silent', async () => {
  const { server, openWindow, readRoom, history } = await furnished();
  await openWindow();
  await server.advance(HOUR);
  expect(await readRoom()).toMatchObject({ windowOpen: false, targetTemp: 21 });
  expect(await history()).toMatchObject([{ endAt: '2027-01-13T11:34:00.000Z', ending: 'timeUp' }]);
});

test('opened 21:55, eco from 22:00, closed 22:10: eco, and no hold', async () => {
  const { report, readRoom, planned } = await furnished({ at: '2027-01-13T20:55:00Z' });
  await report(0, { contactOpen: true });
  await report(8, { contactOpen: true });
  await planned().toBe(7);
  await report(7, { contactOpen: false });
  expect(await readRoom()).toMatchObject({ targetTemp: 17, hold: null, why: { reason: 'eco' } });
  await planned().toBe(17);
});

test('open, server restart, close: the scheduled target', async () => {
  const { server, station, openWindow, report, readRoom, planned, titles } = await furnished();
  await openWindow();
  await server.stop();
  await server.start();
  await station.connect();
  expect(await readRoom()).toMatchObject({ windowOpen: true, targetTemp: 7 });

  await report(3, { temp: 19.6 });
  expect(await readRoom()).toMatchObject({ windowOpen: false, targetTemp: 21, hold: null });
  await planned().toBe(21);
  expect(await titles()).toHaveLength(1);
});

test('falling for 45 minutes: one notification and one reminder', async () => {
  const { report, readRoom, titles, history } = await furnished();
  for (let step = 0; step <= 18; step++) await report(2.5, { temp: 24 - 0.8 * step });
  expect((await readRoom()).windowOpen).toBe(true);
  expect(await history()).toHaveLength(2);
  expect(await titles()).toEqual([
    'The window may still be open in Room 1',
    'Window open in Room 1',
  ]);
});

test('two days of late samples with drops and frost in them: history fills, no alert', async () => {
  const { server, station, owner, room, readRoom, history } = await furnished();
  const from = server.clock.now() - 2 * DAY;
  await station.sendReports(
    Array.from({ length: 574 }, (_, step) =>
      station.makeReport({ [room.id]: { temp: 21 - 2 * (step % 10) } }, from + step * 5 * MINUTE),
    ),
  );
  const stored = await server.db.$client.query('select 1 from readings where temp is not null');
  expect(stored.rowCount).toBe(574);
  expect((await owner.ok('listNotifications')).items).toEqual([]);
  expect(await history()).toEqual([]);
  expect(await readRoom()).toMatchObject({ windowOpen: false, watch: { frost: false } });
});

test('an open contact outlasts 30 minutes, reminds after an hour and cannot be waved away', async () => {
  const { owner, params, report, planned, titles, history } = await furnished();
  for (let step = 0; step <= 8; step++) await report(8, { contactOpen: true });
  await planned().toBe(7);
  expect(await titles()).toEqual(['Window still open in Room 1', 'Window open in Room 1']);
  expect(await history()).toMatchObject([{ cause: 'contact', endAt: null }]);
  expect((await owner.call('dismissWindow', { params })).status).toBe(409);
});

test('in cooling an open window turns the room off', async () => {
  const { server, home, report, readRoom, planned } = await furnished();
  await server.change(home.id, (change) => change.updateHome({ systemMode: 'cooling' }));
  await report(0, { contactOpen: true });
  expect(await readRoom()).toMatchObject({ windowOpen: true, targetTemp: null });
  await planned().toBeNull();
});

test.each([false, true])('a slow fall is suspected (automatic pause: %s)', async (autoPause) => {
  const { owner, params, report, readRoom, titles } = await furnished();
  await owner.ok('setWindowSettings', { params, body: { autoPause } });
  for (const temp of [21, 21.1, 21, 21.1, 20.3, 19.8, 19.5]) await report(5, { temp });
  expect(await readRoom()).toMatchObject({
    windowOpen: autoPause,
    targetTemp: autoPause ? 7 : 21,
    watch: { windowSuspected: !autoPause, episode: { cause: 'drift' } },
  });
  expect(await titles()).toEqual(['Window may be open in Room 1']);
});

test('"Not a window" resumes at once; only the owner may undo the caution that follows', async () => {
  const { owner, params, openWindow, planned, addMember } = await furnished();
  const member = await addMember();
  await openWindow();
  await planned().toBe(7);
  await member.ok('dismissWindow', { params });
  await planned().toBe(21);

  const reset = { params, body: { careful: false } };
  expect((await member.call('setWindowSettings', reset)).status).toBe(403);
  expect((await member.ok('getWindowSettings', { params })).careful).toBe(true);
  expect((await owner.ok('setWindowSettings', reset)).careful).toBe(false);
});

test('a window that is forgotten after airing is asked about, and can be kept paused', async () => {
  const { owner, params, report, readRoom, planned } = await furnished();
  await report(0, { temp: 21 });
  await owner.ok('pauseRoom', { params, body: { minutes: 15 } });
  expect((await readRoom()).watch).toMatchObject({ unpausedTarget: 21, hasContact: false });
  for (const temp of [16, 14]) await report(8, { temp });
  await planned().toBe(21);
  const phone = await owner.listen();
  for (const temp of [14.2, 14.2]) await report(8, { temp });

  const { room } = await phone.next('room.update', (event) => event.room.watch.leftOpen);
  expect(room).toMatchObject({ windowOpen: false, watch: { windowSuspected: true } });
  expect((await phone.next('notification.new')).notification).toMatchObject({
    title: 'The window may still be open in Room 1',
    body: 'The room is still 6.8° colder than before, and the heating is on.',
  });
  await owner.ok('pauseRoom', { params, body: { minutes: 60 } });
  await planned().toBe(7);
  expect((await readRoom()).watch.leftOpen).toBeUndefined();
});

const from19 = { minTarget: 19, maxTarget: 30 };
test.each([
  [
    { limits: { heating: from19, cooling: from19 } },
    'Heating only keeps this room’s minimum of 19°.',
  ],
  [{ allowHeating: false }, 'This room’s heating is switched off anyway.'],
])('the notice names the setting that limits a pause: %j', async (settings, words) => {
  const { server, home, owner, room, openWindow } = await furnished();
  await server.change(home.id, (change) => change.updateRoom(change.room(room.id), settings));
  await openWindow();
  const [notice] = (await owner.ok('listNotifications')).items;
  expect(notice.body).toBe(`The room fell 1.6° in 4 min. ${words}`);
});

test('airing lasts the chosen time, needs the station, and is listed page by page', async () => {
  const { server, owner, params, report, readRoom, titles } = await furnished();
  const air = (minutes) => owner.call('pauseRoom', { params, body: { minutes } });
  expect((await air(241)).status).toBe(400);
  await air(5);
  await report(4, {});
  expect(await readRoom()).toMatchObject({ targetTemp: 7, watch: { episode: { endsBy: 'time' } } });
  await report(1, {});
  await air(60);
  await owner.ok('resumeRoom', { params });
  expect((await readRoom()).targetTemp).toBe(21);
  expect(await titles()).toEqual([]);

  const page = (before?) => owner.ok('listWindowEpisodes', { params, query: { limit: 1, before } });
  const first = await page();
  expect(first.items).toMatchObject([{ ending: 'resumed' }]);
  expect(await page(first.nextCursor)).toMatchObject({
    items: [{ ending: 'timeUp' }],
    nextCursor: null,
  });

  await server.change((await readRoom()).homeId, (change) =>
    change.updateHome({ stationOnline: false }),
  );
  expect((await air(15)).body.code).toBe('station_offline');
});
