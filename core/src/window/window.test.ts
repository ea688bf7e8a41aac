import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../time';
import {
  INITIAL_WINDOW_STATE,
  applyTap,
  episodeChange,
  leftOpen,
  observeWindow,
  runningEpisode,
  settleWindow,
  windowOpenUntil,
} from '.';

const START = Date.UTC(2026, 0, 15, 12);
const at = (minute) => START + Math.round(minute * MINUTE);

/** A room whose state goes through JSON with every sample, as it does on the server. */
function aRoom(settings = {}) {
  const context = {
    systemMode: 'heating',
    sensitivity: 'medium',
    autoPause: false,
    outdoor: 0,
    ...settings,
  };
  const episodes = new Map();
  const room = {
    state: INITIAL_WINDOW_STATE,
    alerts: [],
    episodes: () => [...episodes.values()],
    isOpen: () => windowOpenUntil(room.state) !== null,
    feed(minute, temp, rest = {}) {
      const usual = {
        humidity: null,
        contactOpen: null,
        target: 21,
        reason: 'comfort',
      };
      const sample = { ...usual, at: at(minute), measuredAt: at(minute), temp, ...rest };
      const step = observeWindow(room.state, sample, context);
      room.state = JSON.parse(JSON.stringify(step.state));
      if (step.alert) room.alerts.push([minute, step.alert]);
      for (const episode of step.episodes) episodes.set(episode.startAt, episode);
      return room;
    },
    live(from, to, tempAt, rest = {}) {
      for (let minute = from; minute <= to; minute++)
        room.feed(minute, tempAt(minute - from), rest);
      return room;
    },
    settle(minute) {
      room.state = settleWindow(room.state, at(minute));
      return room;
    },
    tap(minute, tap) {
      room.state = applyTap(room.state, { ...tap, at: at(minute) }, context.systemMode);
      return room;
    },
  };
  return room;
}

const opened = (settings) => aRoom(settings).feed(0, 21).feed(4, 19.4);
const steady = (minute) => 21 + (minute % 2) * 0.02;
/** Four quiet days, after which the second detector is at its keenest. */
const quietRoom = (settings, rest) => {
  const room = aRoom(settings);
  for (let minute = -5760; minute <= 0; minute += 5) room.feed(minute, steady(-minute), rest);
  return room;
};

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
