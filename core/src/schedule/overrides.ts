import { MAX_PARTY_MINUTES, type Reason, type RoomFacts, type ScheduleTemps } from '../contract';
import { MINUTE } from '../time';
import type { Period } from './comfort-calendar';
import { comfortPeriods } from './comfort-periods';
import { FROST_FLOOR, asksMore, leastAsking, levelTemp, mayRun } from './temperatures';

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

/** Eco, but never more than a room with no schedule is kept at. */
export function awayTemp({
  schedule,
  systemMode,
  manualTarget,
}: Pick<RoomFacts, 'systemMode' | 'manualTarget'> & { schedule: ScheduleTemps | null }): number {
  const eco = levelTemp(schedule, systemMode, 'eco');
  return schedule ? eco : leastAsking(systemMode, [eco, manualTarget]);
}

/** Comfort throughout, and a block's own temperature where that asks for more. */
function partyOverrides(facts: RoomFacts, { start, end }: Period): Override[] {
  const comfort = levelTemp(facts.schedule, facts.systemMode, 'comfort');
  const latestEnd = Math.min(end, start + MAX_PARTY_MINUTES * MINUTE);
  return [...comfortPeriods(facts, start, latestEnd)]
    .filter(({ temp }) => asksMore(facts.systemMode, temp, comfort))
    .map((block) => ({
      start: Math.max(start, block.start),
      end: Math.min(latestEnd, block.end),
      target: block.temp,
    }))
    .concat({ start, end, target: comfort })
    .map((part) => ({ ...part, reason: 'party' }));
}

function modeOverrides(facts: RoomFacts, { mode, start, end }: ModeRun): Override[] {
  if (mode.type === 'home') return [];
  if (mode.type === 'party') return partyOverrides(facts, { start, end });
  const setback = mode.type === 'holiday' ? mode.setbackTemp : null;
  return [{ start, end, target: setback ?? awayTemp(facts), reason: mode.type }];
}

/** Everything that outranks the room's schedule, highest priority first. */
export function overridesOf(facts: RoomFacts): Override[] {
  const { systemMode, hold, windowOpenUntil } = facts;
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
  return overrides.concat(modeRuns(facts.modes).flatMap((run) => modeOverrides(facts, run)));
}
