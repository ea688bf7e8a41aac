import { leftOpen, windowOpenUntil } from '@roomtide/core/window';
import { describe, expect, it } from 'vitest';
import { aRoom, at, opened } from './support/room';

describe('a chosen pause', () => {
  it('outlasts a rise and the 30 minutes', () => {
    const room = opened().tap(10, { minutes: 60 });
    expect(room.feed(69, 21).isOpen()).toBe(true);
    expect(room.feed(70, 21).isOpen()).toBe(false);
  });

  it('airs a room without a notification, and can be ended early', () => {
    const room = aRoom().feed(0, 21).tap(1, { minutes: 15 }).feed(4, 18);
    expect(windowOpenUntil(room.state)).toBe(at(16));
    expect(room.tap(4.5, { ending: 'resumed' }).feed(5, 18).isOpen()).toBe(false);
    expect(room.alerts).toEqual([]);
  });

  it('waits for a contact to open, and ends when it closes', () => {
    const room = aRoom().tap(0, { minutes: 15 }).feed(1, 21, { contactOpen: false });
    expect(room.isOpen()).toBe(true);
    room.feed(2, 21, { contactOpen: true }).feed(6, 19, { contactOpen: false });
    expect(room.isOpen()).toBe(false);
  });
});

describe.each(['dismissed', 'resumed'])('a pause that is %s', (ending) => {
  const falling = (room) => room.live(6, 50, (minute) => 19 - 0.4 * minute);

  it('stays so while the fall goes on', () => {
    expect(falling(opened().tap(5, { ending })).episodes()).toHaveLength(1);
  });

  it.each([21, 19.4])('does not silence the next opening, from %d °C', (temp) => {
    const room = opened()
      .tap(5, { ending })
      .live(6, 35, () => temp)
      .feed(38, temp - 2);
    expect([room.isOpen(), room.alerts.at(-1)]).toEqual([true, [38, 'open']]);
  });
});

describe('a window that may still be open', () => {
  const aired = (settings?, target = 21, temp = 15) =>
    aRoom(settings).feed(0, target, { target }).tap(0, { minutes: 15 }).feed(14, temp, { target });

  it('is asked about once after an airing, though the heating gains a little', () => {
    const room = aired().live(15, 90, (minute) => 15 + minute / 100);
    expect(room.alerts).toEqual([[30, 'leftOpen']]);
    expect([room.isOpen(), leftOpen(room.state)]).toEqual([
      false,
      { since: at(15), change: -5.25 },
    ]);
    expect(leftOpen(room.feed(95, 17).state)).toBeNull();
  });

  it('is not where the room comes back, a contact is closed, or the target asks for no heat', () => {
    expect(aired().live(15, 60, (minute) => 15 + minute / 8).alerts).toEqual([]);
    expect(aired().live(15, 60, () => 15, { contactOpen: false }).alerts).toEqual([]);
    expect(aired().live(15, 60, () => 15, { target: 12 }).alerts).toEqual([]);
  });

  it('is asked about in cooling, and after the 30 minutes of a drop', () => {
    const cooled = aired({ systemMode: 'cooling', outdoor: 33 }, 24, 27);
    expect(cooled.live(15, 60, () => 27, { target: 24 }).alerts).toEqual([[30, 'leftOpen']]);
    expect(opened().live(5, 60, () => 17).alerts).toEqual([
      [4, 'open'],
      [34, 'leftOpen'],
    ]);
  });

  it('can be called closed, or be kept paused and asked about again', () => {
    const asked = () => aired().live(15, 30, () => 15);
    expect(leftOpen(asked().tap(31, { ending: 'resumed' }).feed(32, 15).state)).toBeNull();
    const kept = asked().tap(31, { minutes: 60 });
    expect([kept.isOpen(), leftOpen(kept.state)]).toEqual([true, null]);
    expect(kept.live(32, 120, () => 14).alerts).toEqual([
      [30, 'leftOpen'],
      [106, 'leftOpen'],
    ]);
  });
});
