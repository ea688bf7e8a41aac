import { MINUTE } from '@roomtide/core/time';
import {
  INITIAL_WINDOW_STATE,
  applyTap,
  observeWindow,
  settleWindow,
  windowOpenUntil,
} from '@roomtide/core/window';

export const START = Date.UTC(2026, 0, 15, 12);
export const at = (minute) => START + Math.round(minute * MINUTE);

/** A room whose state goes through JSON with every sample, as it does on the server. */
export function aRoom(settings = {}) {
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

export const opened = (settings) => aRoom(settings).feed(0, 21).feed(4, 19.4);
export const steady = (minute) => 21 + (minute % 2) * 0.02;
/** Four quiet days, after which the second detector is at its keenest. */
export const quietRoom = (settings, rest) => {
  const room = aRoom(settings);
  for (let minute = -5760; minute <= 0; minute += 5) room.feed(minute, steady(-minute), rest);
  return room;
};
