import { DAY, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { startServer } from './support/test-server';

/** A home with no location, on a server with no weather feed. */
async function start(at?) {
  const server = await startServer({ at });
  const house = await server.addHome({ roomCount: 1 });
  const { station, room } = house;
  const reportAt = (at, outdoor, sample) => ({
    ...station.makeReport({ [room.id]: sample }, at),
    outdoor,
  });

  /** Sends the past days of a room that kept to its schedule, with heat to match the weather. */
  function lived(days, outdoorOn) {
    const reports = Array.from({ length: days * 288 + 1 }, (_, step) => {
      const at = server.clock.now() - days * DAY + step * 5 * MINUTE;
      const hour = new Date(at).getUTCHours();
      const [temp, target, reason] = hour >= 5 && hour < 21 ? [21, 21, 'comfort'] : [19, 17, 'eco'];
      const outdoor = outdoorOn(Math.floor(step / 288));
      const activeSeconds = reason === 'eco' ? 0 : Math.round(8 * (18 - outdoor));
      return reportAt(at, outdoor, { temp, target, reason, activeSeconds, estimated: false });
    });
    return station.sendReports(reports);
  }
  return { server, ...house, reportAt, lived };
}

test('savings are worked out from the outdoor sensor', async () => {
  const { server, owner, params, lived } = await start();
  await lived(16, (day) => (day % 5) * 2 - 3);
  await server.advance(DAY);
  expect((await owner.ok('getInsights', { params })).savings.status).toBe('ready');
});

test('Warm on time starts sooner when the outdoor sensor says that it is colder', async () => {
  async function startWith(outdoor) {
    const { server, owner, room, station, reportAt } = await start('2027-01-13T22:00:00Z');
    const ages = [20, 15, 10, 5, 0].map((minutes) => server.clock.now() - minutes * MINUTE);
    await station.sendReports(ages.map((at) => reportAt(at, outdoor, { temp: 21 })));
    await owner.ok('setPrediction', { params: { id: room.homeId }, body: { enabled: true } });
    const { status, rooms } = await owner.ok('setWarmOnTime', {
      params: room,
      body: { enabled: true },
    });
    expect([status, rooms[0].next.reason]).toEqual(['noFeed', 'warmOnTime']);
    await server.stop();
    return Date.parse(rooms[0].next.startAt);
  }
  expect(await startWith(-8)).toBeLessThan(await startWith(10));
});

test.each([
  [0, true],
  [22, false],
])('with the outdoor sensor at %i°, a slow fall raises a window: %s', async (outdoor, raised) => {
  const { server, station, reportAt, readRoom } = await start();
  for (let minute = -20; minute <= 12; minute++) {
    await server.advance(MINUTE);
    const temp = 21 - 0.15 * Math.max(0, minute);
    await station.sendReports([reportAt(server.clock.now(), outdoor, { temp })]);
  }
  expect((await readRoom()).watch.windowSuspected).toBe(raised);
});
