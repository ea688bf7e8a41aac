import type { ModeType } from '@roomtide/core/contract';
import { type Duty, earliest } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import type { ModeRow } from '../../models/modes';
import { notify } from '../notifications/notify';
import { endHolds } from '../rooms/holds';
import { awayIfEmpty } from './end-mode';
import { setModeState } from './mode-state';

const NAMES: Record<ModeType, string> = {
  home: 'Home',
  away: 'Away',
  party: 'Party',
  holiday: 'Holiday',
};

/** A banner that still shows the same mode must not be met with "ended". */
function endedWords(
  ended: ModeType,
  next: 'home' | 'away' | 'holiday',
  home: string,
): { title: string; body: string } {
  const carriesOn = ended === next && next !== 'holiday';
  return {
    title: `${NAMES[ended]} ${carriesOn ? 'carries on' : 'ended'}`,
    body: `${carriesOn ? 'The time you set is up. ' : ''}${
      {
        home: `${home} is following its schedules.`,
        away: `Everyone is out, so ${home} is on Away until someone is back.`,
        holiday: `The booked holiday has begun in ${home}.`,
      }[next]
    }`,
  };
}

async function endMode(change: HomeChange, mode: ModeRow, holidayFollows: boolean): Promise<void> {
  await setModeState(change, mode, 'ended');
  // After a holiday the schedules resume, so that the home is ready for the return.
  const away = !holidayFollows && mode.type !== 'holiday' && (await awayIfEmpty(change));
  const next = holidayFollows ? 'holiday' : away ? 'away' : 'home';
  await notify(change, { type: 'modeEnded', ...endedWords(mode.type, next, change.home.name) });
}

/** Plays starts and ends in their order, so that a late run gives what runs on time would have. */
export const modesDuty: Duty = {
  async settle(change) {
    const { tx, home, now } = change;
    const open = await loadOpenModes(tx, home.id);
    const begun = open.filter(({ startAt }) => startAt <= now).map(({ id }) => id);
    endHolds(
      change,
      change.rooms.filter(({ hold }) => begun.includes(hold?.endedBy ?? '')),
    );
    const deadlines: (number | null)[] = [];
    for (const [index, mode] of open.entries()) {
      const endAt = mode.endAt ?? Infinity;
      const replacedAt = open[index + 1]?.startAt ?? Infinity;
      if (mode.startAt > now) {
        deadlines.push(mode.startAt);
      } else if (replacedAt <= now && replacedAt < endAt) {
        await setModeState(change, mode, 'cancelled');
      } else if (endAt <= now) {
        await endMode(change, mode, replacedAt <= now);
      } else {
        if (mode.state === 'scheduled') await setModeState(change, mode, 'active');
        deadlines.push(mode.endAt);
      }
    }
    return earliest(deadlines);
  },
};
