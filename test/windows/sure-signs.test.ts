import { MINUTE } from '@roomtide/core/time';
import { episodeChange, windowOpenUntil } from '@roomtide/core/window';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aRoom, at, opened, quietRoom, steady } from './support/room';

describe('a sudden drop', () => {
  it('is 16.4 then 14.9 four minutes later, at medium sensitivity', () => {
    const room = aRoom().feed(0, 16.4).feed(4, 14.9);
    expect(windowOpenUntil(room.state)).toBe(at(34));
    expect(room.alerts).toEqual([[4, 'open']]);
    expect(room.episodes()).toMatchObject([{ cause: 'drop', seen: { change: -150, minutes: 4 } }]);
  });

  it.each([
    ['high', 1],
    ['medium', 1.5],
    ['low', 2],
  ])('at %s sensitivity is %d °C and not a hundredth less', (sensitivity, drop) => {
    const after = (temp) => aRoom({ sensitivity }).feed(0, 21).feed(5, temp).isOpen();
    expect([after(21 - drop), after(21.01 - drop)]).toEqual([true, false]);
  });

  it('allows 30 seconds of jitter', () => {
    expect(aRoom().feed(0, 21).feed(5.5, 19).isOpen()).toBe(true);
    expect(aRoom().feed(0, 21).feed(5.52, 19).isOpen()).toBe(false);
  });

  it('goes by the time of measurement, which a sleeping sensor repeats', () => {
    const room = aRoom().live(0, 40, () => 21, { measuredAt: at(0) });
    expect(room.feed(41, 19).isOpen()).toBe(false);
  });

  it('is measured from a value that the sensor has just measured again', () => {
    const room = aRoom()
      .feed(0, 21)
      .feed(40, 21, { measuredAt: at(0), heldFor: 40 * MINUTE });
    expect(room.feed(44, 19.4).isOpen()).toBe(true);
  });

  it.each([{ thermometer: 'sensor' }, { thermometer: 'valve', offset: -4.6 }])(
    'is not the step to another thermometer: %j',
    (next) => {
      const room = quietRoom({}, { thermometer: 'valve' });
      expect(room.live(1, 30, (minute) => steady(minute) - 4.6, next).episodes()).toEqual([]);
    },
  );

  it('is not ended by the step to a warmer thermometer', () => {
    const room = opened().feed(6, 23, { thermometer: 'valve' });
    expect([room.isOpen(), episodeChange(room.state.episode)]).toEqual([true, -1.6]);
  });

  it.each([
    [33, false],
    [15, true],
    [null, true],
  ])('in a cooled room, with %s °C outside, is a window: %s', (outdoor, isWindow) => {
    const room = aRoom({ systemMode: 'cooling', outdoor });
    expect(room.feed(0, 26).feed(4, 24.4).isOpen()).toBe(isWindow);
  });

  it('is not the end of a glitch that was said several times', () => {
    expect(
      aRoom()
        .feed(0, 21)
        .live(5, 9, () => 23)
        .feed(10, 21)
        .episodes(),
    ).toEqual([]);
  });

  it('is not the end of a glitch, unless that lands more than 0.3 °C lower', () => {
    const after = (temp) => aRoom().feed(0, 21.4).feed(5, 23.3).feed(10, temp);
    expect(after(21.4).episodes()).toEqual([]);
    expect(after(21.1).episodes()).toEqual([]);
    expect(after(21.09).isOpen()).toBe(true);
  });

  it('clears 0.2 °C above its lowest sample, and does not set itself off again', () => {
    const room = aRoom().feed(0, 21).feed(1, 19).feed(2, 18.5).feed(3, 18.69);
    expect(room.isOpen()).toBe(true);
    expect(room.feed(4, 18.7).isOpen()).toBe(false);
    expect(room.feed(5, 18.7).isOpen()).toBe(false);
  });

  it('is not the end of a glitch that cleared an episode', () => {
    expect(opened().feed(10, 21.4).feed(15, 19.4).episodes()).toHaveLength(1);
  });

  it('is still measured from before a suspicion that came and went', () => {
    const room = quietRoom().feed(1, 20.2).feed(2, 20.1).feed(3, 20.7).feed(4, 19.5);
    expect(room.episodes().map(({ cause }) => cause)).toEqual(['drift', 'drop']);
  });

  it('clears after 30 minutes, with or without samples', () => {
    expect(opened().settle(33.99).isOpen()).toBe(true);
    expect(opened().settle(90).state.episode).toMatchObject({
      endAt: at(34),
      ending: 'timeUp',
    });
    const asleep = opened().live(5, 40, () => 19.4, { measuredAt: at(4) });
    expect(asleep.episodes()).toMatchObject([{ endAt: at(34) }]);
  });

  it('that goes on for 45 minutes pauses twice and reminds once', () => {
    const room = quietRoom().live(1, 46, (minute) => 21 - 0.35 * minute);
    expect(room.episodes().map(({ ending }) => ending)).toEqual(['timeUp', null]);
    expect(room.isOpen()).toBe(true);
    expect(room.alerts).toEqual([
      [6, 'open'],
      [36, 'leftOpen'],
    ]);
  });

  it('notifies again when the window was seen to close in between', () => {
    expect(opened().feed(20, 21).feed(24, 19).alerts).toHaveLength(2);
  });

  it('records the degrees lost and when the room was back', () => {
    const paused = { target: 7, reason: 'window' };
    const room = opened().feed(9, 18, paused).feed(12, 18.4, paused).feed(30, 20.6).feed(35, 20.7);
    const [episode] = room.feed(40, 21).episodes();
    expect(episode).toMatchObject({ startAt: at(4), endAt: at(12), recoveredAt: at(35) });
    expect(episodeChange(episode)).toBe(-3);
  });
});

describe('a contact', () => {
  it('that is closed overrules a drop of 2 °C', () => {
    const closed = { contactOpen: false };
    expect(
      quietRoom({}, closed)
        .live(1, 20, () => 19, closed)
        .episodes(),
    ).toEqual([]);
  });

  it('that is open has no time limit, is seldom renewed, and reminds hourly', () => {
    const room = aRoom();
    const ends = new Set();
    for (let minute = 0; minute <= 130; minute++)
      ends.add(windowOpenUntil(room.feed(minute, 18 + minute / 50, { contactOpen: true }).state));
    expect([...ends]).toEqual([30, 45, 60, 75, 90, 105, 120, 135, 150].map(at));
    expect(room.alerts).toEqual([
      [0, 'open'],
      [60, 'stillOpen'],
      [120, 'stillOpen'],
    ]);
    expect(room.feed(131, 18, { contactOpen: false }).episodes()).toMatchObject([
      { ending: 'closed' },
    ]);
  });

  it('that opens four times in four minutes notifies once, and again if it is then left open', () => {
    const room = aRoom();
    for (let half = 0; half < 8; half++) room.feed(half / 2, 21, { contactOpen: half % 2 === 0 });
    room.live(5, 20, () => 20, { contactOpen: true });
    expect(room.alerts).toEqual([
      [0, 'open'],
      [15, 'open'],
    ]);
  });

  it('that goes offline leaves the decision to temperature', () => {
    const room = aRoom().feed(0, 21, { contactOpen: true }).feed(5, 20);
    expect(room.isOpen()).toBe(true);
    expect(room.feed(10, 20.2).isOpen()).toBe(false);
  });

  it('works in a room whose sensor is lost', () => {
    expect(aRoom().feed(0, null, { contactOpen: true }).isOpen()).toBe(true);
  });
});

describe('whatever the samples', () => {
  const steps = (change, rest = {}) =>
    fc.array(fc.record({ seconds: fc.integer({ min: 1, max: 400 }), change, ...rest }), {
      minLength: 2,
      maxLength: 200,
      size: 'max',
    });
  const check = (property) => fc.assert(property, { seed: 4, numRuns: 100 });

  it('the first pause begins where a search of all earlier samples finds the drop', () => {
    check(
      // Rises stay under 1 °C, so none is a glitch.
      fc.property(steps(fc.integer({ min: -110, max: 99 })), (changes) => {
        const room = aRoom();
        const seen = [{ second: 0, temp: 2100 }];
        room.feed(0, 21);
        for (const { seconds, change } of changes) {
          const [second, temp] = [seen.at(-1).second + seconds, seen.at(-1).temp + change];
          const dropped = seen.some((old) => second - old.second <= 330 && old.temp - temp >= 150);
          expect(room.feed(second / 60, temp / 100).isOpen()).toBe(dropped);
          if (dropped) return;
          seen.push({ second, temp });
        }
      }),
    );
  });

  it('episodes never overlap, pauses end, contacts win and the state stays small', () => {
    const contactOpen = fc.constantFrom(null, null, null, true, false);
    check(
      fc.property(steps(fc.integer({ min: -150, max: 150 }), { contactOpen }), (changes) => {
        const room = aRoom({ autoPause: true });
        let [minute, temp] = [0, 21];
        for (const step of changes) {
          minute += step.seconds / 60;
          temp += step.change / 100;
          room.feed(minute, temp, { contactOpen: step.contactOpen, humidity: 50 });
          if (step.contactOpen !== null) expect(room.isOpen()).toBe(step.contactOpen);
          expect(windowOpenUntil(room.state) ?? 0).toBeLessThanOrEqual(at(minute + 30));
          expect(JSON.stringify(room.state).length).toBeLessThan(1500);
        }
        const times = room.episodes().flatMap(({ startAt, endAt }) => [startAt, endAt ?? Infinity]);
        expect(times).toEqual([...times].sort((a, b) => a - b));
      }),
    );
  });
});
