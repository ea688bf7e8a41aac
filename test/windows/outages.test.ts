import {
  INITIAL_WINDOW_STATE,
  applyTap,
  followSureSigns,
  observeWindow,
  recallPause,
  settleWindow,
  windowOpenUntil,
} from '@roomtide/core/window';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aRoom, at, opened } from './support/room';

const context = { systemMode: 'heating', sensitivity: 'medium', autoPause: false, outdoor: 0 };
const mostly = (usual, ...rare) => fc.constantFrom(...Array(12).fill(usual), ...rare);
const minutes = fc.array(
  fc.record({
    later: fc.integer({ min: 1, max: 5 }),
    change: mostly(0, -1.7, -0.6, -0.6, -0.1, 0.1, 0.5),
    contact: mostly('same', true, false, null, null),
    linkFlips: mostly(false, true),
    tap: mostly(null, { minutes: 15 }, { ending: 'dismissed' }),
  }),
  { maxLength: 120, size: 'max' },
);

it('whatever the outages, the server shows the station’s pause, and no episodes overlap', () => {
  fc.assert(
    fc.property(minutes, (steps) => {
      let [station, server] = [INITIAL_WINDOW_STATE, INITIAL_WINDOW_STATE];
      let [minute, temp, contactOpen, isOnline, reported] = [0, 21, null, true, null];
      const [unsent, history] = [[], new Map()];
      const keep = ({ state, episodes = [state.episode] }) => {
        server = state;
        for (const episode of episodes) if (episode) history.set(episode.startAt, episode);
      };

      for (const { later, change, contact, linkFlips, tap } of steps) {
        [minute, temp, isOnline] = [minute + later, temp + change, isOnline !== linkFlips];
        if (contact !== 'same') contactOpen = contact;
        const now = at(minute);
        const sample = { at: now, measuredAt: now, temp, contactOpen, humidity: null, target: 21 };
        station = followSureSigns(station, sample, context);
        const { episode } = station;
        const isNews = episode?.endAt === null || episode !== reported;
        unsent.push({ ...sample, pause: isNews ? episode : undefined });
        reported = episode;

        keep({ state: settleWindow(server, now) });
        if (!isOnline) continue;
        for (const each of unsent.splice(0)) {
          if (each.at >= at(minute - 5)) keep(observeWindow(server, each, context));
          else if (each.pause) keep(recallPause(server, each.pause));
        }
        if (windowOpenUntil(station) !== null) expect(windowOpenUntil(server)).not.toBeNull();
        if (tap && !contactOpen) {
          keep({ state: applyTap(server, { ...tap, at: now }, 'heating') });
          station = applyTap(station, { ...tap, at: now }, 'heating');
        }
      }
      const times = [...history.values()].flatMap(({ startAt, endAt }) => [
        startAt,
        endAt ?? Infinity,
      ]);
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
    { seed: 15, numRuns: 300 },
  );
});

it('a slow report from before the end of an airing starts nothing inside it', () => {
  const room = aRoom().tap(0, { minutes: 15 }).feed(10, 21).settle(15).feed(12, 19);
  expect(room.state.episode).toMatchObject({ cause: 'airing', endAt: at(15) });
});

it('a room is shown as paused for as long as its station says so', () => {
  const room = opened();
  expect(room.feed(6, 19.8, { pause: room.state.episode }).isOpen()).toBe(true);
});
