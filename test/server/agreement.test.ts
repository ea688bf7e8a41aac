import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { timeline } from '@roomtide/core/schedule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serviceableHome } from './support/installer';

const ROUNDS = 15;

test('whatever everyone does at once, nothing fails, and the plan agrees with the app', async () => {
  const { server, owner, station, params, rooms, enterPin, addMember } = await serviceableHome();
  const member = await addMember();
  const inHours = (hours) => toIso(server.clock.now() + hours * HOUR);
  const startMode = (body) =>
    member.call('startMode', { params, body: { replaceHoliday: true, ...body } });
  let reporting = Promise.resolve();
  const report = (id, sample) =>
    (reporting = reporting.then(() => station.report({ [id]: sample })));

  const deeds = [
    ({ id, temp, yes }) =>
      member.call('setTarget', {
        params: { id },
        body: { targetTemp: temp, holdHours: yes ? 2 : null },
      }),
    ({ id }) => owner.call('resumeSchedule', { params: { id } }),
    ({ id }) => member.call('pauseRoom', { params: { id }, body: { minutes: 30 } }),
    ({ yes }) => startMode({ type: 'away', durationMinutes: 90, endHolds: yes }),
    ({ yes }) => startMode({ type: 'party', durationMinutes: 30, pauseGeofence: yes }),
    ({ temp }) =>
      startMode({ type: 'holiday', startAt: inHours(1), endAt: inHours(3), setbackTemp: temp }),
    ({ id, temp }) => report(id, { dial: temp }),
    ({ id, yes }) => report(id, { contactOpen: yes }),
    ({ yes }) =>
      owner.call('changeOver', { params, body: { systemMode: yes ? 'heating' : 'cooling' } }),
    ({ id, temp, yes }) =>
      owner.call('setRoomSettings', {
        params: { id },
        body: { maxTarget: temp, allowCooling: yes },
      }),
    async ({ id, yes }) => {
      const [schedule] = await owner.ok('listSchedules', { params });
      const scheduleId = yes ? schedule.id : null;
      return owner.call('assignSchedule', { params: { id }, body: { scheduleId } });
    },
  ];
  const deed = fc.record({
    act: fc.constantFrom(...deeds),
    id: fc.constantFrom(...rooms.map(({ id }) => id)),
    temp: fc.integer({ min: 15, max: 28 }),
    yes: fc.boolean(),
  });
  const round = fc.tuple(fc.constantFrom(0, 1, 9, 70), deed, deed, deed, deed);

  for (const [minutes, ...atOnce] of fc.sample(round, { numRuns: ROUNDS, seed: 2027 })) {
    await server.advance(minutes * MINUTE);
    await Promise.all([station.report(), enterPin()]);
    // A failure of the server's own is logged, which fails the test.
    await Promise.all(atOnce.map(({ act, ...choices }) => act(choices)));

    const now = server.clock.now();
    for (const { id, targetTemp, hold, why } of await member.ok('listRooms', { params })) {
      const coming = timeline(
        await owner.ok('getRoomFacts', { params: { id } }),
        now,
        now + 30 * HOUR,
      );
      expect(coming[0].target).toBe(targetTemp);
      if (why.reason === 'off') expect(hold).toBeNull();
      await expect
        .poll(() => coming.map(({ at }) => station.targetOf(id, at)), { interval: 5 })
        .toEqual(coming.map(({ target }) => target));
    }
  }
});
