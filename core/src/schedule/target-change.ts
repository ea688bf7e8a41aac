import type { Hold, ModeType, RoomFacts, SetTarget } from '../contract';
import { HOUR } from '../time';
import { nextLevelChange, scheduledTemp } from './comfort-periods';
import { modeRuns } from './overrides';
import { clampTarget, levelTemp, mostAsking } from './temperatures';
import { currentAndNext } from './timeline';

const BOOST_DEGREES = { heating: 2, cooling: -2 };

export interface NewHold extends Pick<Hold, 'temp' | 'kind'> {
  until: number;
  setAt: number;
}

export type UntimedSpan = 'untilNextSchedule' | 'forADay' | 'forGood';

/**
 * How long a target lasts that is set without a duration. A mode outranks a manual target, so
 * under one only a hold would give what the person asked for.
 */
export function untimedSpan(hasSchedule: boolean, mode: ModeType): UntimedSpan {
  if (hasSchedule) return 'untilNextSchedule';
  return mode === 'home' ? 'forGood' : 'forADay';
}

/** The hold that setting a target makes, or null where it becomes the room's manual target. */
export function holdFor(
  facts: RoomFacts,
  now: number,
  { targetTemp, holdHours, keepEnd }: Pick<SetTarget, 'targetTemp' | 'holdHours' | 'keepEnd'>,
): NewHold | null {
  const temp = clampTarget(targetTemp, facts);
  const { hold } = facts;
  if (keepEnd && hold && hold.until > now) {
    return {
      temp,
      until: hold.until,
      kind: hold.kind === 'nextSchedule' ? hold.kind : 'hours',
      setAt: now,
    };
  }
  if (holdHours !== null) return { temp, until: now + holdHours * HOUR, kind: 'hours', setAt: now };
  const running = modeRuns(facts.modes).find(({ start, end }) => start <= now && now < end);
  if (untimedSpan(facts.schedule !== null, running?.mode.type ?? 'home') === 'forGood') return null;
  return { temp, until: nextLevelChange(facts, now), kind: 'nextSchedule', setAt: now };
}

/** What "warmer" starts from: while a room is aired, its usual target and not the frost floor. */
export function unpausedTarget(facts: RoomFacts, now: number): number | null {
  return currentAndNext({ ...facts, windowOpenUntil: null }, now).current.target;
}

/** An hour at 2 °C past comfort, or past a target that asks for more. Repeating it adds nothing. */
export function boostHold(facts: RoomFacts, now: number): NewHold {
  const { schedule, systemMode, hold } = facts;
  const boosting = hold?.kind === 'boost' && hold.until > now;
  const comfort = levelTemp(schedule, systemMode, 'comfort');
  const from = mostAsking(systemMode, [
    comfort,
    schedule ? scheduledTemp(facts, now) : facts.manualTarget,
    unpausedTarget({ ...facts, hold: boosting ? null : hold }, now) ?? comfort,
  ]);
  const temp = mostAsking(systemMode, [
    from + BOOST_DEGREES[systemMode],
    boosting ? hold.temp : from,
  ]);
  return { temp: clampTarget(temp, facts), until: now + HOUR, kind: 'boost', setAt: now };
}
