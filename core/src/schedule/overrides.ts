import { MAX_PARTY_MINUTES, type Reason, type RoomFacts } from '../contract';
import { MINUTE } from '../time';
import type { Period } from './comfort-calendar';
import { comfortPeriods } from './comfort-periods';
import { asksMore, leastAsking, levelTemp, mayRun, restingTemp } from './temperatures';
import { homecomingWarmUp, warmUpsBefore } from './warm-ups';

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

function endsInHomecoming({ mode, end }: ModeRun, runs: ModeRun[]): boolean {
  const isAbsence = ({ type }: ModeRun['mode']): boolean => type === 'away' || type === 'holiday';
  const staysAway = runs.some((next) => next.start === end && isAbsence(next.mode));
  return isAbsence(mode) && mode.warmOnReturn === true && end === mode.endAt && !staysAway;
}

/** When the household is back from a mode with "Warm when we're back". */
export function homecomings(modes: RoomFacts['modes']): number[] {
  return modeRuns(modes).flatMap((run, _, runs) => (endsInHomecoming(run, runs) ? run.end : []));
}

/** The last part of a mode, in which the room gets ready for the household. Most asking first. */
function homecomingOverrides(
  facts: RoomFacts,
  { start, end }: Period,
  setback: number,
): Override[] {
  // Or else a slow floor would warm up from the first minute of a short Away.
  const halfway = end - Math.floor((end - start) / 2 / MINUTE) * MINUTE;
  return [homecomingWarmUp(facts, end), ...warmUpsBefore(facts, end)]
    .filter(({ target }) => asksMore(facts.systemMode, target, setback))
    .sort((a, b) => Math.abs(b.target - setback) - Math.abs(a.target - setback))
    .map((warmUp) => ({ ...warmUp, start: Math.max(warmUp.start, halfway), end }));
}

/**
 * When the room's hold really ends. One "until next schedule" gives way to a warm-up that asks for
 * more, unless it was set during that warm-up to overrule it.
 */
export function holdEnd(facts: RoomFacts): number {
  if (facts.hold?.kind !== 'nextSchedule') return facts.hold?.until ?? -Infinity;
  const { temp, until, setAt = -Infinity } = facts.hold;
  const modes = modeRuns(facts.modes).filter(({ mode }) => mode.type !== 'home');
  const starts = warmUpsBefore(facts, until)
    .filter(({ start, target }) => start > setAt && asksMore(facts.systemMode, target, temp))
    .map(({ start }) => modes.find((run) => run.start <= start && start < run.end)?.end ?? start);
  return Math.min(until, ...starts);
}

/** Eco, but never more than a room with no schedule is kept at. */
function awayTemp({ schedule, systemMode, manualTarget }: RoomFacts): number {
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

function modeOverrides(facts: RoomFacts, run: ModeRun, runs: ModeRun[]): Override[] {
  const { mode, start, end } = run;
  if (mode.type === 'home') return [];
  if (mode.type === 'party') return partyOverrides(facts, { start, end });
  const setback = mode.type === 'holiday' ? mode.setbackTemp : null;
  const target = setback ?? awayTemp(facts);
  const warmUps = endsInHomecoming(run, runs) ? homecomingOverrides(facts, run, target) : [];
  return [...warmUps, { start, end, target, reason: mode.type }];
}

/** Everything that outranks the room's schedule, highest priority first. */
export function overridesOf(facts: RoomFacts): Override[] {
  const { systemMode, hold, windowOpenUntil } = facts;
  const resting = restingTemp(systemMode);
  const overrides: Override[] = [];

  if (!mayRun(facts, systemMode)) {
    overrides.push({ start: -Infinity, end: Infinity, target: resting, reason: 'off' });
  }
  if (windowOpenUntil !== null) {
    overrides.push({ start: -Infinity, end: windowOpenUntil, target: resting, reason: 'window' });
  }
  if (hold) {
    overrides.push({ start: -Infinity, end: holdEnd(facts), target: hold.temp, reason: 'hold' });
  }
  return overrides.concat(
    modeRuns(facts.modes).flatMap((run, _, runs) => modeOverrides(facts, run, runs)),
  );
}
