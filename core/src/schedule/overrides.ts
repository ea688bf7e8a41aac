import type { Reason, RoomFacts } from '../contract';
import type { Period } from './comfort-periods';
import { FROST_FLOOR, levelTemp, mayRun } from './temperatures';

/** Something that outranks the schedule for a time. */
export interface Override extends Period {
  target: number | null;
  reason: Reason;
}

interface ModeRun extends Period {
  mode: RoomFacts['modes'][number];
}

/** When each mode really runs: the next one cancels it by starting, and it never resumes. */
export function modeRuns(modes: RoomFacts['modes']): ModeRun[] {
  return [...modes]
    .sort((a, b) => a.startAt - b.startAt)
    .map((mode, index, inOrder) => ({
      mode,
      start: mode.startAt,
      end: Math.min(mode.endAt ?? Infinity, inOrder[index + 1]?.startAt ?? Infinity),
    }));
}

/** Everything that outranks the room's schedule, highest priority first. */
export function overridesOf(facts: RoomFacts): Override[] {
  const { schedule, systemMode, hold, windowOpenUntil } = facts;
  const resting = systemMode === 'heating' ? FROST_FLOOR : null;
  const overrides: Override[] = [];

  if (!mayRun(facts, systemMode)) {
    overrides.push({ start: -Infinity, end: Infinity, target: resting, reason: 'off' });
  }
  if (windowOpenUntil !== null) {
    overrides.push({ start: -Infinity, end: windowOpenUntil, target: resting, reason: 'window' });
  }
  if (hold) {
    overrides.push({ start: -Infinity, end: hold.until, target: hold.temp, reason: 'hold' });
  }
  for (const { mode, start, end } of modeRuns(facts.modes)) {
    if (mode.type === 'home') continue;
    const usual = levelTemp(schedule, systemMode, mode.type === 'party' ? 'comfort' : 'eco');
    const target = mode.type === 'holiday' ? (mode.setbackTemp ?? usual) : usual;
    overrides.push({ start, end, target, reason: mode.type });
  }
  return overrides;
}
