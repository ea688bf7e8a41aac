import { HOUR, MINUTE, SECOND, toIso } from '@roomtide/core/time';
import { describe, expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { linkedHome } from './support/linked-home';

const start = async (parts?) => linkedHome(await startServer(parts));

describe('when the link drops in the middle of a command', () => {
  test('before the acknowledgement, the station drops the target that was not confirmed', async () => {
    const home = await start({ options: { commandTimeoutMs: 500 } });
    home.link.diesAt = ({ type }) => type === 'plan.ack';
    await home.owner
      .call('setTarget', { params: { id: home.roomId }, body: { targetTemp: 26 } })
      .expect(504);
    await expect.poll(home.valveTarget).toBe(26);

    await home.house.powerOff();
    await home.house.powerOn({ offline: true });
    expect(await home.pass(30 * SECOND, 30 * SECOND)).toEqual(['13T11:00 21']);
    await home.reconnect();
    expect([(await home.readRoom()).targetTemp, home.valveTarget()]).toEqual([21, 21]);
  });

  test('before the commit, the home waits for the station until that has it', async () => {
    const home = await start();
    const isWaiting = async () => (await home.owner.ok('listHomes'))[0].waitingForStation;
    home.link.diesAt = ({ plan }) => plan && !plan.rooms[0].unlessCommitted;
    await home.setTarget({ targetTemp: 26 });
    home.house.station.disconnect();
    expect(await home.pass(MINUTE)).toEqual(['13T11:01 21']);
    expect([(await home.readRoom()).targetTemp, await isWaiting()]).toEqual([26, true]);

    await home.reconnect();
    await expect.poll(async () => [home.valveTarget(), await isWaiting()]).toEqual([26, false]);
  });
});

describe('a request that was delayed', () => {
  async function delayed() {
    const home = await start();
    const send = (route, age, body?) =>
      home.owner.call(route, {
        params: { id: home.roomId },
        query: { madeAt: toIso(home.server.clock.now() - age) },
        body,
      });
    return { ...home, send };
  }

  test.each([
    [22, 504, 21],
    [15, 504, 21],
    [5, 200, 26],
    [-3600, 200, 26],
  ])('by %i s is answered %i, and the target is %i', async (age, status, target) => {
    const { send, readRoom, valveTarget } = await delayed();
    await send('setTarget', age * SECOND, { targetTemp: 26 }).expect(status);
    expect([(await readRoom()).targetTemp, valveTarget()]).toEqual([target, target]);
  });

  test('gives way to a change that was made after it', async () => {
    const { send, readRoom, valveTarget } = await delayed();
    await send('setTarget', 5 * SECOND, { targetTemp: 23 }).expect(200);
    await send('resumeSchedule', 2 * SECOND).expect(200);
    const { status, body } = await send('setTarget', 3 * SECOND, { targetTemp: 23.5 });
    expect([status, body.code]).toEqual([409, 'superseded']);
    expect([(await readRoom()).hold, valveTarget()]).toEqual([null, 21]);
  });

  test('gives way to one that is still being confirmed', async () => {
    const { send, link, reconnect, valveTarget } = await delayed();
    link.diesAt = ({ type }) => type === 'plan.ack';
    const newer = send('boostRoom', 0).then(({ body }) => body.targetTemp);
    await expect.poll(() => link.dead).toBe(true);
    await send('setTarget', 3 * SECOND, { targetTemp: 19 }).expect(409);
    await reconnect();
    expect([await newer, valveTarget()]).toEqual([23, 23]);
  });
});

describe('a dial that was turned while the station was offline', () => {
  test.each([
    ['Away', ({ owner, params }) => owner.ok('startMode', { params, body: { type: 'away' } }), 17],
    ['nothing', () => {}, 25],
  ])('and followed by %s', async (_name, later, target) => {
    const home = await start();
    home.house.station.disconnect();
    home.house.turnDial(25);
    await home.pass(30 * MINUTE, 10 * MINUTE);
    await later(home);
    await home.pass(10 * MINUTE, 10 * MINUTE);
    await home.reconnect();
    await expect.poll(home.valveTarget).toBe(target);
    expect((await home.readRoom()).targetTemp).toBe(target);
  });

  test('after Away began is a hold over it', async () => {
    const home = await start();
    home.house.station.disconnect();
    await home.owner.ok('startMode', { params: home.params, body: { type: 'away' } });
    await home.pass(10 * MINUTE, 10 * MINUTE);
    home.house.turnDial(25);
    await home.pass(10 * MINUTE, 10 * MINUTE);
    await home.reconnect();
    expect((await home.readRoom()).hold).toMatchObject({ temp: 25, source: 'wallDial' });
  });

  test.each([
    ['boostRoom', undefined],
    ['setTarget', { targetTemp: 19, holdHours: 1 }],
    ['setTarget', { targetTemp: 19, holdHours: 12 }],
  ])('during %s %o lasts until the schedule changes', async (route, body) => {
    const home = await start({ at: '2027-01-13T19:00:00Z' });
    await home.owner.ok(route, { params: { id: home.roomId }, body });
    await home.owner.ok('awaitDelivery', { params: home.params });
    home.house.station.disconnect();
    home.house.turnDial(25);
    expect(home.valveTarget()).toBe(25);
    expect((await home.pass(3 * HOUR, 15 * MINUTE))[0]).toBe('13T21:00 17');
  });
});
