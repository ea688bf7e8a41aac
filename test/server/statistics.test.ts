import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { importReadings } from '@roomtide/dev/world/import-readings';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

const every = (step, from, to) =>
  Array.from(
    { length: Math.ceil((Date.parse(to) - Date.parse(from)) / step) },
    (_, index) => Date.parse(from) + index * step,
  );

async function homeAt(at, timezone = 'Europe/Berlin') {
  const server = await startServer({ at });
  const house = await server.addHome({ timezone });
  const { owner, room, params } = house;
  const usual = {
    temp: 20,
    humidity: 45,
    target: 21,
    outdoor: -3.5,
    activeSeconds: 60,
    estimated: false,
  };
  return {
    server,
    ...house,
    store: (from, to, differences = (_at) => ({})) =>
      importReadings(
        server.db,
        timezone,
        every(5 * MINUTE, from, to).map((at) => ({
          roomId: room.id,
          at,
          systemMode: 'heating',
          reason: 'comfort',
          ...usual,
          ...differences(at),
        })),
      ),
    read: (query) => owner.ok('getReadings', { params: { id: room.id }, query }),
    exportCsv: (query) =>
      owner.ok('exportReadings', { params, query: { rooms: room.id, ...query } }),
  };
}

test('the day the clocks go back has 300 readings and 25 hours, even when sent twice', async () => {
  const { server, station, room, read, exportCsv } = await homeAt('2027-10-31T00:00+02:00');
  await server.advance(25 * HOUR - MINUTE);
  const reports = every(5 * MINUTE, '2027-10-31T00:00+02:00', '2027-11-01T00:00+01:00').map((at) =>
    station.makeReport({ [room.id]: {} }, at),
  );
  await station.sendReports(reports);
  await station.sendReports(reports);

  const day = await read({ range: 'day' });
  expect(day.readings).toHaveLength(300);
  expect(Date.parse(day.to) - Date.parse(day.from)).toBe(25 * HOUR);
  expect(day.total.coverage).toBe(1);
  expect((await read({ range: 'week' })).readings).toHaveLength(25);
  expect((await read({ range: 'year', thin: 'day' })).readings).toMatchObject([{ at: day.from }]);

  const { contents } = await exportCsv({ range: 'week' });
  expect(contents).toContain('"2027-10-31 02:00","UTC+02:00"');
  expect(contents).toContain('"2027-10-31 02:00","UTC+01:00"');
});

test.each([
  ['Europe/Berlin', '+01:00'],
  ['Asia/Kathmandu', '+05:45'],
])('in %s, heating from 23:55 to 00:05 is five minutes on each day', async (zone, offset) => {
  const { server, station, room, read } = await homeAt(`2027-01-13T23:55${offset}`, zone);
  await server.advance(10 * MINUTE);
  await station.report({ [room.id]: { activeSeconds: 600 } });

  expect((await read({ range: 'day', date: '2027-01-13' })).total.heatingMinutes).toBe(5);
  expect((await read({ range: 'day' })).total.heatingMinutes).toBe(5);
  const { readings } = await read({ range: 'year', thin: 'day' });
  expect(readings.map(({ activeMinutes }) => activeMinutes)).toEqual([5, 5]);
});

test('a year with two months of data has their total and coverage, and nothing filled in', async () => {
  const { store, read } = await homeAt('2027-01-13T12:00+01:00');
  await store('2026-11-01T00:00+01:00', '2027-01-01T00:00+01:00');

  const hourly = await read({ range: 'year', date: '2026-12-01' });
  const daily = await read({ range: 'year', date: '2026-12-01', thin: 'day' });
  expect(hourly.readings).toHaveLength(61 * 24);
  expect(daily.readings).toHaveLength(61);
  for (const { total, previous } of [hourly, daily]) {
    expect(total).toEqual({
      heatingMinutes: 61 * 288,
      coolingMinutes: 0,
      coverage: 61 / 365,
      estimated: false,
    });
    expect(previous).toBeNull();
  }
});

test('temperatures are averaged, active minutes summed, and cooling kept apart', async () => {
  const { store, read } = await homeAt('2027-07-14T12:00Z');
  await store('2027-07-14T10:00Z', '2027-07-14T11:00Z', (at) => ({
    temp: at % HOUR < 30 * MINUTE ? 24 : 25.2,
    target: null,
    systemMode: 'cooling',
    activeSeconds: 20,
  }));

  const { readings, total } = await read({ range: 'week' });
  expect(readings).toEqual([
    {
      at: '2027-07-14T10:00:00.000Z',
      temp: 24.6,
      target: null,
      humidity: 45,
      outdoorTemp: -3.5,
      activeMinutes: 4,
      activity: 'measured',
      systemMode: 'cooling',
    },
  ]);
  expect(total).toMatchObject({ heatingMinutes: 0, coolingMinutes: 4 });
  expect((await read({ range: 'day' })).total.coolingMinutes).toBe(4);
});

test.each([
  ['Europe/Berlin', '+01:00'],
  ['America/St_Johns', '-03:30'],
])('in %s, a running week is compared up to the same time', async (zone, offset) => {
  const now = `2027-01-13T12:22${offset}`;
  const { store, read } = await homeAt(now, zone);
  const monday = `2027-01-11T00:00${offset}`;
  await store(`2027-01-04T00:00${offset}`, monday, () => ({ activeSeconds: 300 }));
  await store(monday, now);

  const minutesSoFar = 60 * 60 + 22;
  expect(await read({ range: 'week' })).toMatchObject({
    total: { heatingMinutes: Math.ceil(minutesSoFar / 5), coverage: 1 },
    previous: { heatingMinutes: minutesSoFar, coverage: expect.closeTo(1) },
  });
});

test('on 28 March at 19:00, last month is counted up to 28 February at 19:00', async () => {
  const { store, read } = await homeAt('2027-03-28T19:00+02:00');
  await store('2027-02-01T00:00+01:00', '2027-03-28T19:00+02:00');
  expect((await read({ range: 'month' })).previous.heatingMinutes).toBe((27 * 24 + 19) * 12);
});

test("a window pause is not averaged into an hour's target", async () => {
  const { store, read } = await homeAt('2027-01-13T12:00Z');
  await store('2027-01-13T10:00Z', '2027-01-13T11:00Z', (at) =>
    at % HOUR < 40 * MINUTE ? { target: 7, reason: 'window' } : {},
  );
  expect((await read({ range: 'week' })).readings).toMatchObject([{ target: 21 }]);
});

test('unknown heating time is a gap, and estimated time says so', async () => {
  const { store, read, exportCsv } = await homeAt('2027-01-13T04:00+01:00');
  await store('2027-01-13T00:00+01:00', '2027-01-13T02:00+01:00');
  await store('2027-01-13T02:00+01:00', '2027-01-13T03:00+01:00', () => ({ activeSeconds: null }));
  await store('2027-01-13T03:00+01:00', '2027-01-13T04:00+01:00', () => ({ estimated: true }));

  const { readings } = await read({ range: 'week' });
  expect(readings.map(({ activity }) => activity)).toEqual([
    'measured',
    'measured',
    'unknown',
    'estimated',
  ]);
  expect((await read({ range: 'day' })).total).toEqual({
    heatingMinutes: 36,
    coolingMinutes: 0,
    coverage: 0.75,
    estimated: true,
  });
  const rows = (await exportCsv({ range: 'week' })).contents.split('\r\n');
  expect(rows.slice(2, 5).map((row) => row.split('-3.5,')[1])).toEqual([
    '12,0,',
    ',,',
    '12,0,"yes"',
  ]);
});

test('days are compared only where readings cover 80% of both', async () => {
  const { store, read } = await homeAt('2027-01-13T12:00Z', 'Europe/London');
  await store('2027-01-08T00:00Z', '2027-01-09T19:10Z');
  await store('2027-01-10T00:00Z', '2027-01-11T19:15Z');
  const before = async (date) => (await read({ range: 'day', date })).previous;

  expect(await before('2027-01-09')).toBeNull();
  expect(await before('2027-01-10')).toBeNull();
  expect(await before('2027-01-11')).toMatchObject({ heatingMinutes: 288 });
});

test('the last 24 hours cross midnight, and a period to come is empty', async () => {
  const { server, store, read } = await homeAt('2027-01-13T11:00Z');
  await store('2027-01-11T00:00Z', '2027-01-13T11:00Z');

  const { readings } = await read({ range: 'last24h' });
  expect([readings.length, Date.parse(readings[0].at)]).toEqual([288, server.clock.now() - DAY]);
  expect(await read({ range: 'day', date: '2027-01-14' })).toMatchObject({
    readings: [],
    total: { coverage: 0 },
    previous: null,
  });
});

test('an export keeps a name from running as a formula, and a frost a number', async () => {
  const { owner, room, params, store, exportCsv } = await homeAt('2027-01-13T11:00Z');
  const rooms = [{ id: room.id, name: '=SUM(1,2);"Küche"', icon: 'kitchen' }];
  await owner.ok('nameRooms', { params, body: { rooms } });
  await store('2027-01-13T09:00Z', '2027-01-13T09:05Z', () => ({ humidity: null }));

  const { name, contents } = await exportCsv({ range: 'day' });
  expect(name).toBe('roomtide-day-2027-01-13.csv');
  expect(contents.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFF"Room","Time","Clock","Temperature \(°C\)"/),
    `"'=SUM(1,2);""Küche""","2027-01-13 10:00","UTC+01:00",20,21,,-3.5,1,0,`,
    '',
  ]);
});

test("members read statistics, but nobody reads or exports another home's rooms", async () => {
  const { server, room, addMember } = await homeAt('2027-01-13T11:00Z');
  const neighbour = await server.addHome();
  const input = { params: { id: room.id }, query: { range: 'day' } };
  const theirExport = { params: neighbour.params, query: { range: 'day', rooms: room.id } };

  expect((await (await addMember()).call('getReadings', input)).status).toBe(200);
  expect((await neighbour.owner.call('getReadings', input)).status).toBe(404);
  expect((await neighbour.owner.call('exportReadings', theirExport)).status).toBe(404);
});

test('a bad range, date or list of rooms is refused by name', async () => {
  const { owner, room, params } = await homeAt('2027-01-13T11:00Z');
  const query = { range: 'decade', date: '2027-02-30', rooms: Array(5).fill(room.id).join() };

  expect((await owner.call('exportReadings', { params, query })).body.fields).toEqual({
    range: 'Choose day, week, month or year',
    date: 'Enter a date',
    rooms: 'Choose at most 4 rooms',
  });
});
