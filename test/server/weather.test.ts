import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY, HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { createWeather, randomHouse } from '@roomtide/dev/house/index';
import { HouseRun } from '@roomtide/dev/run/index';
import { refreshWeather } from '@roomtide/server/jobs/refresh-weather';
import { readings } from '@roomtide/server/models/readings';
import { createHttpWeatherFeed } from '@roomtide/server/feeds/weather-feed';
import { changeOver } from '@roomtide/server/services/installer/changeover';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './support/test-server';

const MIDNIGHT = '2027-01-13T23:00:00Z';
const COMFORT_AT = Date.parse('2027-01-14T05:00:00Z');
const BERLIN = { lat: 52.52437, lon: 13.41053 };

/** A home with a location and prediction on, at midnight, and a feed that the test steers. */
async function predicting(tempAt = (_at) => -12) {
  const hours = (from = server.clock.now()) =>
    Array.from({ length: 48 }, (_, ahead) => {
      const at = (Math.floor(from / HOUR) + ahead) * HOUR;
      return { time: toIso(at), tempC: feed.tempAt(at) };
    });
  const answerWell = (response) => response.end(JSON.stringify(hours()));
  const feed = { tempAt, hours, answerWell, answer: answerWell, asked: [] };
  const http = createServer((request, response) => {
    feed.asked.push(request.url);
    feed.answer(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close().closeAllConnections());

  const address = `http://127.0.0.1:${http.address().port}/hourly?key=feed-key`;
  const server = await startServer({
    at: MIDNIGHT,
    weather: createHttpWeatherFeed(address, { timeoutMs: 2000 }),
  });
  const house = await server.addHome();
  const { owner, params, station, room } = house;
  const move = (location) => owner.ok('updateHome', { params, body: { location } });
  await move(BERLIN);
  await owner.ok('setPrediction', { params, body: { enabled: true } });
  await server.advance(0);
  return {
    ...house,
    server,
    feed,
    move,
    prediction: () => owner.ok('getPrediction', { params }),
    /** How many minutes before 06:00 the station's plan turns to comfort. */
    stationLead: (roomId = room.id) => {
      const { segments } = station.plan.rooms.find((planned) => planned.roomId === roomId);
      return (COMFORT_AT - segments.find(([, target]) => target === 21)[0]) / MINUTE;
    },
  };
}

test('a low of −12 °C starts heating 60 min early, and the feed learns only the neighbourhood', async () => {
  const { owner, params, feed, prediction, stationLead } = await predicting();

  expect(await owner.ok('getWeather', { params })).toEqual(feed.hours().slice(0, 24));
  const { leadMinutes, rooms } = await prediction();
  expect(leadMinutes).toBe(60);
  expect(rooms[0].next).toEqual({
    startAt: toIso(COMFORT_AT - HOUR),
    comfortAt: toIso(COMFORT_AT),
    reason: 'earlyStart',
  });
  await expect.poll(stationLead).toBe(60);
  expect(feed.asked).toEqual(['/hourly?key=feed-key&lat=52.52&lon=13.41']);
});

test('a milder forecast leaves a start that has begun in every room; turning prediction off ends it', async () => {
  const { server, owner, params, feed, prediction } = await predicting();
  await server.advanceTo('2027-01-14T03:10:00Z');
  feed.tempAt = () => 5;
  await server.advance(HOUR);

  expect((await prediction()).leadMinutes).toBe(0);
  const reasons = async () =>
    (await owner.ok('listRooms', { params })).map(({ why }) => why.reason);
  expect(await reasons()).toEqual(['earlyStart', 'earlyStart']);
  await owner.ok('setPrediction', { params, body: { enabled: false } });
  expect(await reasons()).toEqual(['eco', 'eco']);
});

test('frost counts from the moment that it is 12 hours away, without a new forecast', async () => {
  const frostAt = Date.parse(MIDNIGHT) + 13 * HOUR;
  const { server, feed, prediction } = await predicting((at) => (at === frostAt ? -1 : 0));
  feed.answer = (response) => response.writeHead(503).end();
  await server.advance(HOUR - 1);
  expect((await prediction()).leadMinutes).toBe(0);
  await server.advance(1);
  expect((await prediction()).leadMinutes).toBe(30);
});

test('a forecast outlives its feed by 6 hours, then there is no adjustment until the feed is back', async () => {
  const { server, owner, params, feed, prediction, readRoom } = await predicting();
  await server.advanceTo('2027-01-14T21:00:00Z');
  feed.answer = (response) => response.writeHead(503).end();
  await server.advance(6 * HOUR);
  expect(await prediction()).toMatchObject({ status: 'ready', leadMinutes: 60 });
  expect(await owner.ok('getWeather', { params })).toHaveLength(24);

  await server.advance(1);
  expect(await prediction()).toMatchObject({ status: 'feedDown', forecast: null, leadMinutes: 0 });
  expect((await readRoom()).next.reason).toBe('comfort');
  const { status, body } = await owner.call('getWeather', { params });
  expect([status, body.message]).toEqual([503, 'Weather unavailable']);

  feed.answer = feed.answerWell;
  await server.advance(10 * MINUTE);
  expect((await readRoom()).next.reason).toBe('earlyStart');
});

test('no fault of the feed replaces a good forecast or puts its key in the log', async () => {
  const { server, feed, prediction } = await predicting();
  const { forecast } = await prediction();
  const json = (value) => (response) => response.end(JSON.stringify(value));
  feed.tempAt = () => 5;
  const faults = {
    'a cut connection': (response) => response.destroy(),
    'an answer that never ends': (response) => response.write('['),
    'a web page': (response) => response.end('<html>'),
    'no hours': json([]),
    kelvin: json(feed.hours().map((hour) => ({ ...hour, tempC: 278 }))),
    'last week': json(feed.hours(server.clock.now() - 7 * DAY)),
    'hours out of order': json(feed.hours().reverse()),
    'a megabyte': json(feed.hours().map((hour) => ({ ...hour, note: 'x'.repeat(22_000) }))),
  };
  for (const [name, fault] of Object.entries(faults)) {
    feed.answer = fault;
    await server.db.$client.query("update weather_cache set refresh_at = 'epoch', failed = false");
    await server.advance(1);
    expect(await prediction(), name).toMatchObject({ forecast, leadMinutes: 60 });
  }
  const warnings = server.logLines.filter((line) => line.includes('no forecast'));
  expect(warnings).toHaveLength(Object.keys(faults).length);
  expect(server.logLines.join()).not.toContain('feed-key');
});

test('while the feed is slow the home can be changed, and an answer for its old place is dropped', async () => {
  const { server, feed, move, prediction, stationLead } = await predicting();
  const waiting = new Promise((resolve) => (feed.answer = resolve));
  const refreshed = server.advance(HOUR);
  const response = await waiting;

  await move(null);
  feed.answerWell(response);
  await refreshed;
  expect(await prediction()).toMatchObject({ status: 'noLocation', leadMinutes: 0 });
  await expect.poll(stationLead).toBe(0);
});

test('two processes ask once for each home', async () => {
  const { server, feed } = await predicting();
  for (const lat of [48, 49, 50]) {
    const { owner, params } = await server.addHome();
    await owner.ok('updateHome', { params, body: { location: { lat, lon: 9 } } });
  }
  await server.advance(0);
  const { context } = server;
  await server.stop();
  feed.asked = [];
  await server.advance(HOUR);
  await Promise.all([1, 2].map(() => refreshWeather(context, new AbortController().signal)));
  expect([feed.asked.length, new Set(feed.asked).size]).toEqual([4, 4]);
});

test('readings keep the outdoor temperature of their own time, also when they arrive hours late', async () => {
  const start = Date.parse(MIDNIGHT);
  const { server, station, room } = await predicting((at) => (at - start) / HOUR);
  await server.advance(4 * HOUR);
  await station.report({ [room.id]: {} }, start + 90 * MINUTE);
  await station.report({ [room.id]: {} });
  const stored = await server.db.select().from(readings).orderBy(readings.at);
  expect([...new Set(stored.map(({ outdoor }) => outdoor))]).toEqual([1.5, 4]);
});

test('without a feed the weather is unavailable, and a member may look but not switch', async () => {
  const server = await startServer();
  const { params, room, addMember } = await server.addHome();
  const member = await addMember();
  const body = { enabled: true };
  expect(await member.ok('getPrediction', { params })).toMatchObject({ status: 'noFeed' });
  expect((await member.call('setPrediction', { params, body })).status).toBe(403);
  expect((await member.call('setWarmOnTime', { params: { id: room.id }, body })).status).toBe(403);
});

test('a floor is learned from its readings and starts hours early, except while away', async () => {
  const { server, owner, params, home, station, rooms, prediction, stationLead } = await predicting(
    () => -3,
  );
  const [floor, other] = rooms;
  const switched = await owner.ok('setWarmOnTime', {
    params: { id: floor.id },
    body: { enabled: true },
  });
  expect(switched.rooms[0]).toMatchObject({ learned: false, next: { reason: 'earlyStart' } });

  // A first report makes the month's partition.
  await station.report({ [other.id]: {} });
  const now = server.clock.now();
  const house = randomHouse(3, { kinds: ['living'], emitter: 'floor' });
  const week = new HouseRun({ house, weather: createWeather(3), from: now - 7 * DAY }).runUntil(
    now,
  );
  await server.db
    .insert(readings)
    .values(week.rooms[0].known.readings.map((reading) => ({ ...reading, roomId: floor.id })));
  await server.advance(15 * MINUTE);

  const learned = { learned: true, next: { reason: 'warmOnTime' } };
  expect((await prediction()).rooms).toMatchObject([learned, { learned: false }]);
  await expect.poll(stationLead).toBeGreaterThan(90);
  expect(stationLead(other.id)).toBe(30);

  const away = await owner.ok('startMode', {
    params,
    body: { type: 'away', durationMinutes: null },
  });
  expect((await prediction()).rooms[0].next).toBeNull();
  await owner.ok('cancelMode', { params: { ...params, modeId: away.id } });
  await server.advance(0);
  expect((await prediction()).rooms[0]).toMatchObject(learned);

  await server.change(home.id, (change) => changeOver(change, 'cooling'));
  expect(await prediction()).toMatchObject({
    leadMinutes: 0,
    rooms: [{ next: { reason: null } }, {}],
  });
});

test('each forecast reaches the station, and an offline one is not waited for', async () => {
  const { server, owner, feed, station } = await predicting();
  await expect
    .poll(() => station.plan.outlook?.[0])
    .toEqual({ at: Date.parse(MIDNIGHT), tempC: -12 });
  await expect.poll(async () => (await owner.ok('listHomes'))[0].waitingForStation).toBe(false);
  await station.disconnect();
  feed.tempAt = () => 5;
  await server.advance(HOUR);
  await server.advance(HOUR);
  expect(await owner.ok('listHomes')).toMatchObject([{ waitingForStation: false }]);
});

/** A home with no location, feed or prediction, whose first room has just been measured at midnight. */
async function withoutWeather(temp) {
  const server = await startServer({ at: MIDNIGHT });
  const house = await server.addHome();
  await house.station.report({ [house.room.id]: { temp } });
  await server.advance(5 * MINUTE);
  return { ...house, server };
}

test('a small hold at night ends where the warm-up begins, and one set during it stays', async () => {
  const { server, owner, room, station, readRoom } = await withoutWeather(20.5);
  const params = { id: room.id };
  await owner.ok('setWarmOnTime', { params, body: { enabled: true } });
  await owner.ok('setTarget', { params, body: { targetTemp: 19.5 } });
  await server.advance(0);
  const { hold, next } = await readRoom();
  expect(next).toEqual({ at: hold.until, target: 21, reason: 'warmOnTime' });

  await server.advanceTo(toIso(COMFORT_AT - 30 * MINUTE));
  await station.report();
  expect(await readRoom()).toMatchObject({ hold: null, targetTemp: 21 });
  await owner.ok('setTarget', { params, body: { targetTemp: 18 } });
  await server.advance(0);
  expect(await readRoom()).toMatchObject({ holdUntil: toIso(COMFORT_AT), targetTemp: 18 });
});

test('a holiday warms up for its end unless that is switched off, sooner for a cold room', async () => {
  const { server, owner, params, readRoom } = await withoutWeather(16);
  const endAt = Date.parse(MIDNIGHT) + 18 * HOUR;
  const holiday = { type: 'holiday', startAt: MIDNIGHT, endAt: toIso(endAt), setbackTemp: 16 };
  const { id } = await owner.ok('startMode', { params, body: holiday });
  await server.advance(0);
  const { next } = await readRoom();
  expect(next).toMatchObject({ target: 21, reason: 'warmOnTime' });
  expect(endAt - Date.parse(next.at)).toBeGreaterThan(4 * HOUR);

  await owner.ok('cancelMode', { params: { ...params, modeId: id } });
  await owner.ok('startMode', { params, body: { ...holiday, warmOnReturn: false } });
  expect((await readRoom()).next).toEqual({ at: toIso(endAt), target: 21, reason: 'comfort' });
});
