import { HOUR, MINUTE } from '@roomtide/core/time';
import { describe, expect, test } from 'vitest';
import { startServer } from '../server/support/test-server';
import { linkedHome } from './support/linked-home';

/** At 11:00, in a room at 18 °C that heats to 21 °C. */
async function start({ hasContact }) {
  const home = await linkedHome(await startServer());
  const { house, owner, roomId } = home;
  const params = { id: roomId };
  house.setWindow(hasContact ? false : null);
  await house.station.drained();
  const time = (iso) => iso?.slice(11, 16) ?? 'now';
  return {
    ...home,
    async setWindow(open) {
      house.setWindow(open);
      await house.station.tick();
      await house.station.drained();
    },
    async measure(temp) {
      house.temp = temp;
      return home.pass(MINUTE);
    },
    tap: (route, body?) => owner.ok(route, { params, body }),
    episodes: async () =>
      (await owner.ok('listWindowEpisodes', { params })).items
        .map(({ startAt, endAt, cause, ending }) => [time(startAt), time(endAt), cause, ending])
        .reverse(),
    notices: async () =>
      (await owner.ok('listNotifications')).items.filter(
        (item) => item.type === 'windowOpen' && item.roomId === roomId,
      ),
  };
}

describe('a station that is offline', () => {
  test('pauses for a contact, also after a restart, and history has it afterwards', async () => {
    const home = await start({ hasContact: true });
    home.house.station.disconnect();
    await home.setWindow(true);
    expect(home.valveTarget()).toBe(7);
    expect(await home.pass(HOUR, 5 * MINUTE)).toEqual([]);
    await home.house.powerOff();
    await home.house.powerOn({ offline: true });
    expect(await home.pass(3 * HOUR, 5 * MINUTE)).toEqual([]);
    await home.setWindow(false);
    expect(home.valveTarget()).toBe(21);

    await home.pass(10 * MINUTE);
    await home.reconnect();
    await expect.poll(home.episodes).toEqual([['11:00', '15:00', 'contact', 'closed']]);
    expect(await home.notices()).toEqual([]);
  });

  test('ends the pause in its plan when the window closes', async () => {
    const home = await start({ hasContact: true });
    await home.setWindow(true);
    await home.pass(MINUTE);
    home.house.station.disconnect();
    await home.pass(4 * MINUTE);
    await home.setWindow(false);
    expect(home.valveTarget()).toBe(21);

    expect(await home.pass(HOUR, 5 * MINUTE)).toEqual([]);
    await home.reconnect();
    await expect.poll(home.episodes).toEqual([['11:00', '11:05', 'contact', 'closed']]);
  });

  test('keeps a window that stays open throughout as one episode', async () => {
    const home = await start({ hasContact: true });
    await home.setWindow(true);
    home.house.station.disconnect();
    expect(await home.pass(2 * HOUR, 5 * MINUTE)).toEqual([]);
    await home.reconnect();
    await expect.poll(home.episodes).toEqual([['11:00', 'now', 'contact', null]]);
  });

  test('pauses for a sudden drop, which the app shows and can lift once it is back', async () => {
    const home = await start({ hasContact: false });
    home.house.station.disconnect();
    expect(await home.measure(16.4)).toEqual(['13T11:01 7']);
    await home.pass(14 * MINUTE);
    await home.reconnect();
    await expect.poll(home.readRoom).toMatchObject({
      targetTemp: 7,
      watch: { episode: { seen: { change: -1.6 }, until: '2027-01-13T11:31:00.000Z' } },
    });
    expect(await home.notices()).toHaveLength(1);

    await home.tap('resumeRoom');
    await expect.poll(home.valveTarget).toBe(21);
    expect(await home.episodes()).toEqual([['11:01', '11:15', 'drop', 'resumed']]);
  });
});

test('"Not a window" lifts the station’s own pause for as long as that fall goes on', async () => {
  const home = await start({ hasContact: false });
  await home.measure(16.4);
  await home.tap('dismissWindow');
  await expect.poll(home.valveTarget).toBe(21);
  for (const temp of [15.5, 14.5, 13.5, 12.5, 13, 13.5])
    expect(await home.measure(temp)).toEqual([]);

  expect(await home.measure(11.5)).toEqual(['13T11:08 7']);
  expect(await home.episodes()).toEqual([
    ['11:01', '11:01', 'drop', 'dismissed'],
    ['11:08', 'now', 'drop', null],
  ]);
  expect(await home.notices()).toHaveLength(2);
});

test('a drop during an airing does not prolong it at the station', async () => {
  const home = await start({ hasContact: false });
  await home.tap('pauseRoom', { minutes: 5 });
  await expect.poll(home.valveTarget).toBe(7);
  await home.measure(15);
  expect(await home.pass(10 * MINUTE)).toEqual(['13T11:05 21']);
  expect(await home.episodes()).toEqual([['11:00', '11:05', 'airing', 'timeUp']]);
});
