import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@roomtide/core/contract';
import { DAY, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { limitedTo, startServer } from './support/test-server';

async function furnished(homeSettings?) {
  const server = await startServer();
  const house = await server.addHome(homeSettings);
  const rowsOf = async (table) =>
    (await server.db.$client.query(`select * from ${table} order by at`)).rows;
  return {
    server,
    ...house,
    rowsOf,
    report: (sample, at?) => house.station.report({ [house.room.id]: sample }, at),
  };
}

test('samples are averaged into 5-minute readings and hours, and a resent batch counts once', async () => {
  const { server, station, room, rowsOf } = await furnished();
  const start = server.clock.now();
  await server.advance(6 * MINUTE);
  const reports = [20, 21, 22, 23, 24, 28].map((temp, minute) =>
    station.makeReport(
      { [room.id]: { temp, activeSeconds: minute && 60 } },
      start + minute * MINUTE,
    ),
  );

  await station.sendReports(reports.slice(0, 2));
  await station.sendReports(reports);
  await station.sendReports(reports);

  expect(await rowsOf('readings')).toMatchObject([
    { temp: 22, samples: 5, active_seconds: 300, target: 21, reason: 'comfort' },
    { temp: 28, samples: 1, active_seconds: 0 },
  ]);
  expect(await rowsOf('hourly_readings')).toMatchObject([
    { temp: 25, heating_seconds: 300, reading_count: 2 },
  ]);
});

// Phones accept the last two names. PostgreSQL takes one for Israel and does not know the other.
test.each(['Asia/Kolkata', 'IST', 'CNT'])(
  "hours follow the home's clock in %s, whose offset is not a whole hour",
  async (timezone) => {
    const { report, rowsOf } = await furnished({ timezone });
    await report({});
    expect((await rowsOf('hourly_readings'))[0].at).toEqual(new Date('2027-01-13T10:30:00Z'));
  },
);

test('a move to a zone whose hours start at half past counts no heating twice', async () => {
  const { server, owner, params, report, rowsOf } = await furnished();
  await server.advance(10 * MINUTE);
  await report({ activeSeconds: 600 });
  await owner.ok('updateHome', { params, body: { timezone: 'Asia/Kolkata' } });
  await report({});

  expect(await rowsOf('hourly_readings')).toMatchObject([
    { at: new Date('2027-01-13T10:30:00Z'), heating_seconds: 600 },
  ]);
});

test('older hours are recut after the request has been answered', async () => {
  const { server, owner, params, report, rowsOf } = await furnished();
  await report({ activeSeconds: 600 }, Date.parse('2027-01-03T11:10:00Z'));
  const hours = async () =>
    (await rowsOf('hourly_readings')).map(({ at, heating_seconds }) => [
      at.toISOString(),
      heating_seconds,
    ]);

  await owner.ok('updateHome', { params, body: { timezone: 'Asia/Kolkata' } });
  expect(await hours()).toEqual([['2027-01-03T11:00:00.000Z', 600]]);

  for (let slice = 0; slice < 3; slice++) await server.advance(1);
  expect(await hours()).toEqual([['2027-01-03T10:30:00.000Z', 600]]);
  const { rows } = await server.db.$client.query('select recut_before from homes');
  expect(rows).toEqual([{ recut_before: null }]);
});

test('a late sample fills history but changes no live state and raises nothing', async () => {
  const { server, owner, report, readRoom, rowsOf } = await furnished();
  await report({ temp: 21 });
  await report({ temp: 3, batteryLow: true, dial: 28 }, server.clock.now() - 6 * MINUTE);

  expect(await readRoom()).toMatchObject({ currentTemp: 21, batteryLow: false, hold: null });
  expect((await rowsOf('readings')).map(({ temp }) => temp)).toEqual([3, 21]);
  expect((await owner.ok('listNotifications')).items).toEqual([]);
});

test("impossible values, the future and other homes' rooms are dropped", async () => {
  const { server, station, report, readRoom, rowsOf } = await furnished();
  const neighbour = await server.addHome();
  await report({ temp: 21 });
  await report({ temp: 85, humidity: 400 });
  await report({ temp: 25 }, server.clock.now() + 3 * MINUTE);
  await report({ temp: 25 }, 0);
  await station.report({ [neighbour.room.id]: { temp: 25 } });

  expect(await readRoom()).toMatchObject({ currentTemp: 21, humidity: 45 });
  expect(await rowsOf('readings')).toMatchObject([{ temp: 21, humidity: 45, samples: 1 }]);
});

test('a wall dial holds until the next schedule change, within the limits', async () => {
  const { station, room, report, readRoom, setRoom } = await furnished();
  await setRoom(room.id, limitedTo(24));
  await report({ dial: 26.2 });

  expect((await readRoom()).hold).toMatchObject({
    temp: 24,
    source: 'wallDial',
    until: '2027-01-13T21:00:00.000Z',
  });
  await expect.poll(() => [station.targetOf(room.id), station.plan.afterSeq]).toEqual([24, 1]);
});

test('a turn in a room that is off, or one heard too late, makes no hold, and the station is told', async () => {
  const { server, station, room, report, readRoom, setRoom } = await furnished();
  await report({ dial: 26 }, server.clock.now() - 6 * MINUTE);
  await expect.poll(() => station.plan.afterSeq).toBe(1);

  await setRoom(room.id, { allowHeating: false });
  await report({ dial: 26 });
  await expect.poll(() => station.plan.afterSeq).toBe(2);
  expect((await readRoom()).hold).toBeNull();
});

test('a wrong secret is turned away', async () => {
  const { station } = await furnished();
  await station.disconnect();
  station.credentials.secret = 'guess';
  await expect(station.connect()).rejects.toThrow(`Closed with ${CLOSE_CODES.unauthorized}`);
});

test('a station that lost its disk gets a plan and counts from 1 again', async () => {
  const { station, room, report, readRoom } = await furnished();
  await report({ temp: 19 });
  await station.disconnect();
  Object.assign(station, { logId: randomUUID(), seq: 0, plan: undefined });

  expect((await station.connect()).lastSeq).toBe(0);
  await report({ temp: 19.5 });
  expect([(await readRoom()).currentTemp, station.targetOf(room.id)]).toEqual([19.5, 21]);
});

test('a station ahead of a restored database gets a higher version still', async () => {
  const { station } = await furnished();
  await station.disconnect();
  station.plan.version = 2 ** 40;
  await station.connect();
  expect((await station.link.next('plan')).plan.version).toBeGreaterThan(2 ** 40);
});

test('the plan is renewed daily, and readings go after two years', async () => {
  const { server, station, report, rowsOf } = await furnished();
  await report({});
  const firstHorizon = station.plan.rooms[0].fallbackFrom;

  await server.advance(DAY);
  await expect.poll(() => station.plan.rooms[0].fallbackFrom).toBeGreaterThan(firstHorizon);

  await server.advanceTo('2029-01-12T00:00:00Z');
  expect([...(await rowsOf('readings')), ...(await rowsOf('hourly_readings'))]).toHaveLength(2);
  await server.advanceTo('2029-02-01T00:00:00Z');
  expect([...(await rowsOf('readings')), ...(await rowsOf('hourly_readings'))]).toEqual([]);
});
