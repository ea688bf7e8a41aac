import { MINUTE } from '@roomtide/core/time';
import { runningEpisode } from '@roomtide/core/window';
import { describe, expect, it } from 'vitest';
import { START, aRoom, at, opened, quietRoom, steady } from './support/room';

describe('the second detector', () => {
  const tilt = (room, from = 1) => room.live(from, from + 20, (minute) => 21 - 0.05 * minute);
  const minutesToSuspect = (room) => (room.episodes().at(-1)?.startAt - START) / MINUTE;

  it('suspects a slow fall without pausing the room', () => {
    const room = tilt(quietRoom());
    expect(runningEpisode(room.state)).toMatchObject({ cause: 'drift', pausedAt: null });
    expect(room.isOpen()).toBe(false);
    expect(room.alerts.map(([, alert]) => alert)).toEqual(['suspected']);
  });

  it('keeps its suspicion until the heating has won back half of the fall', () => {
    const room = tilt(quietRoom());
    expect(runningEpisode(room.feed(22, 20.3).state)).not.toBeNull();
    expect(runningEpisode(room.feed(23, 20.6).state)).toBeNull();
  });

  it('pauses it where the room is set to', () => {
    expect(tilt(quietRoom({ autoPause: true })).isOpen()).toBe(true);
  });

  it("follows the room's sensitivity", () => {
    const [high, medium, low] = ['high', 'medium', 'low'].map((sensitivity) =>
      minutesToSuspect(tilt(quietRoom({ sensitivity }))),
    );
    expect(high).toBeLessThan(medium);
    expect(medium).toBeLessThan(low);
  });

  it('takes a small fall for a window only if the air dries too', () => {
    const after = (humidity) =>
      quietRoom({}, { humidity: 50 })
        .feed(1, 20.95, { humidity: 50.2 })
        .feed(2, 20.92, { humidity });
    expect(after(50.5).episodes()).toEqual([]);
    expect(after(44).live(3, 25, () => 20.8).alerts).toEqual([]);
    expect(after(44).episodes()).toMatchObject([{ seen: { humidity: true } }]);
  });

  it.each([null, 45])('ignores a dip of 0.6 °C for three minutes (humidity %s)', (humidity) => {
    const room = quietRoom({}, { humidity }).live(1, 4, () => 20.4, { humidity });
    expect(room.live(5, 60, steady, { humidity }).episodes()).toEqual([]);
  });

  it.each([null, 45])('ignores 1 °C an hour after comfort ends (humidity %s)', (humidity) => {
    const eco = { humidity, target: 17, reason: 'eco' };
    const room = quietRoom({}, { humidity }).live(1, 258, (minute) => 21 - minute / 60, eco);
    expect(room.episodes()).toEqual([]);
  });

  it('ignores the step that a sensor reports after hours of silence', () => {
    const room = quietRoom().live(1, 240, () => 21);
    expect(room.live(241, 270, () => 20).episodes()).toEqual([]);
  });

  it('ignores one odd reading, however often it is repeated', () => {
    const room = quietRoom()
      .live(5, 14, () => 19.8)
      .live(15, 60, steady);
    expect(room.episodes()).toEqual([]);
  });

  it('shows, and does not notify, the one fall that a slow sensor reports', () => {
    const room = aRoom();
    for (let step = -200; step <= 0; step++) room.feed(30 * step, steady(-step));
    room.live(20, 45, () => 19.9, { measuredAt: at(20) });
    expect([room.episodes().length, room.alerts]).toEqual([1, []]);
  });

  it('goes by what the model expected of the valves', () => {
    const falling = (rate, expectedRate) =>
      quietRoom()
        .live(1, 30, (minute) => 21 + (rate * minute) / 60, { expectedRate })
        .episodes().length;
    expect([falling(-2, 0), falling(-2, -2)]).toEqual([1, 0]);
    expect([falling(-0.5, 0), falling(-0.5, 1)]).toEqual([0, 1]);
  });

  it('learns the swing of a thermostat', () => {
    const room = aRoom().live(0, 4320, (minute) => 21 + 0.5 * Math.sin(minute / 8));
    expect(room.episodes().filter(({ startAt }) => startAt > at(720))).toEqual([]);
  });

  it('ignores a fall when it is no colder outside', () => {
    expect(tilt(quietRoom({ outdoor: 20 })).episodes()).toEqual([]);
  });

  it.each([
    [32, 1],
    [18, 0],
    [null, 0],
  ])('in cooling, with %s °C outside, makes %d episodes of a rise', (outdoor, count) => {
    const room = quietRoom({ systemMode: 'cooling', outdoor });
    expect(room.live(1, 20, (minute) => 21 + 0.08 * minute).episodes()).toHaveLength(count);
    expect(runningEpisode(room.feed(21, 21.5).state)).toBeNull();
  });

  it('asks for more after "Not a window"', () => {
    const room = opened().tap(5, { ending: 'dismissed' });
    expect(room.feed(6, 19.4).isOpen()).toBe(false);
    const careful = minutesToSuspect(tilt(room.live(7, 5760, steady), 5761)) - 5760;
    expect(careful).toBeGreaterThan(minutesToSuspect(tilt(quietRoom())));
  });
});
