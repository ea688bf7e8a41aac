import type { ModeType } from '@roomtide/core/contract';
import { type Duty, earliest } from '../../foundation/duty';
import { loadOpenModes } from '../../foundation/snapshot';
import { notify } from '../notifications/notify';
import { setModeState } from './mode-state';

const ENDED_TITLES: Record<ModeType, string> = {
  home: 'Home mode ended',
  away: 'Away ended',
  party: 'Party ended',
  holiday: 'Holiday ended',
};

/** Plays starts and ends in their order, so that a late run gives what runs on time would have. */
export const modesDuty: Duty = {
  async settle(change) {
    const { tx, home, now } = change;
    const open = await loadOpenModes(tx, home.id);
    const deadlines: (number | null)[] = [];
    for (const [index, mode] of open.entries()) {
      const endAt = mode.endAt ?? Infinity;
      const replacedAt = open[index + 1]?.startAt ?? Infinity;
      if (mode.startAt > now) {
        deadlines.push(mode.startAt);
      } else if (replacedAt <= now && replacedAt < endAt) {
        await setModeState(change, mode, 'cancelled');
      } else if (endAt <= now) {
        await setModeState(change, mode, 'ended');
        const body =
          replacedAt <= now
            ? `The booked holiday has begun in ${home.name}.`
            : `${home.name} is following its schedules again.`;
        await notify(change, { type: 'modeEnded', title: ENDED_TITLES[mode.type], body });
      } else {
        if (mode.state === 'scheduled') await setModeState(change, mode, 'active');
        deadlines.push(mode.endAt);
      }
    }
    return earliest(deadlines);
  },
};
