import type { EarlyStart, PlannedStart, RoomFacts } from '../contract';
import { outsideAt, weatherAhead, type RoomModel } from '../room-model';
import { NO_EARLY_START, comfortStarts, homecomings, timeline } from '../schedule';
import { DAY, HOUR, MINUTE } from '../time';
import { warmUpLead } from './lead';
import { isStepUp, nextWarmUp } from './next-warm-up';
import { coldLeadMinutes, nextColdLeadChange, outlookAt, type Forecast } from './outdoor';

/** Warm-ups are planned this far ahead, so none is longer. */
const HORIZON = DAY;
/** How often a learned start that is near is checked against the room's real temperature. */
const REPLAN = { every: 15 * MINUTE, within: 90 * MINUTE };
/** Every change is a new plan for the station, so a distant start is not moved by a little. */
const STEADY = { beyond: HOUR, within: 15 * MINUTE };
/** Without a newer reading, nobody knows how cold the room is. */
const STATE_MAX_AGE = 6 * HOUR;
/** A hold that has just been set lasts this long before it gives way. */
const HOLD_RESPITE = 30 * MINUTE;
/** Comfort that starts so soon after a homecoming is part of it. */
const SETTLING_IN = 2 * HOUR;

export interface EarlyStartInputs {
  /** With the early starts that have applied until now. */
  facts: RoomFacts;
  now: number;
  predictionEnabled: boolean;
  warmOnTime: boolean;
  forecast: Forecast | null;
  /** Without one that knows how the room now is, learned starts stay as they are. */
  model: RoomModel | null;
}
type Wishes = Pick<EarlyStartInputs, 'facts' | 'now' | 'warmOnTime'>;

/** The times at which the room is to be at its target already, in order. */
function occasionsOf({ facts, now, warmOnTime }: Wishes): number[] {
  const returns = homecomings(facts.modes);
  const starts = comfortStarts(facts, now + 1, now + HORIZON).filter(
    (at) => warmOnTime || returns.some((back) => back < at && at <= back + SETTLING_IN),
  );
  const near = returns.filter((at) => at > now && at <= now + HORIZON);
  return [...new Set([...near, ...starts])].sort((a, b) => a - b);
}

export function needsModel(wishes: Wishes): boolean {
  return wishes.warmOnTime || (wishes.facts.modes.length > 0 && occasionsOf(wishes).length > 0);
}

function coldStart({ facts, now, predictionEnabled, forecast }: EarlyStartInputs): EarlyStart {
  if (!predictionEnabled || facts.systemMode !== 'heating') return NO_EARLY_START;
  const outlook = outlookAt(forecast, now);
  const lead = outlook ? coldLeadMinutes(outlook.low.tempC) : 0;
  // An airing or a short hold interrupts a warm-up without ending it.
  const next = nextWarmUp({ ...facts, hold: null, windowOpenUntil: null, modes: [] }, now);
  return {
    coldLeadMinutes: lead,
    // Past every start that the app names, and the same for a day at a time.
    coldLeadUntil: lead > 0 ? Math.ceil((now + HORIZON + HOUR) / DAY) * DAY : 0,
    planned:
      next?.reason === 'earlyStart' && next.startAt <= now
        ? [{ ...next, reason: next.reason }]
        : [],
  };
}

function learnedStart(
  inputs: EarlyStartInputs,
  model: RoomModel,
  earlier: PlannedStart[],
  comfortAt: number,
): PlannedStart {
  const { facts, now, forecast } = inputs;
  const timelineWith = (planned: PlannedStart[]): ReturnType<typeof timeline> =>
    timeline(
      { ...facts, windowOpenUntil: null, earlyStart: { ...NO_EARLY_START, planned } },
      now,
      comfortAt + 1,
    );

  // The timeline knows what gives way to a warm-up, so the earliest one imaginable is put to it.
  const soonest = Math.max(now, (facts.hold?.setAt ?? -Infinity) + HOLD_RESPITE);
  const none = { startAt: comfortAt, comfortAt, reason: 'warmOnTime' } as const;
  const longest = timelineWith([...earlier, { ...none, startAt: soonest }]).at(-2);
  const without = timelineWith([...earlier, none]);
  const [before, comfort] = without.slice(-2);
  if (!before || comfort?.at !== comfortAt || !isStepUp(facts, before, comfort)) return none;
  if (longest?.reason !== 'warmOnTime' || longest.target === null) return none;

  const hours = forecast && outlookAt(forecast, now) ? forecast.hourly : [];
  const { lead, late } = warmUpLead(model, {
    timeline: without,
    weather: weatherAhead(hours, now, outsideAt(hours, now)?.tempC ?? model.course.outdoor),
    earliest: longest.at,
    comfortAt,
    comfortTemp: longest.target,
  });
  const daily =
    inputs.warmOnTime && !without.some(({ reason }) => reason === 'away' || reason === 'holiday');
  return { ...none, startAt: comfortAt - lead, late, daily };
}

/** A room's early starts from now on. No forecast, newer or missing, undoes one that has begun. */
export function planEarlyStart(inputs: EarlyStartInputs): EarlyStart {
  const { facts, now, model } = inputs;
  const isKnown = model !== null && now - model.sensor.believedAt <= STATE_MAX_AGE;
  const cold = coldStart(inputs);
  const planned = [...cold.planned];
  for (const comfortAt of occasionsOf(inputs)) {
    if (planned.some((start) => start.comfortAt === comfortAt)) continue;
    const old = facts.earlyStart.planned.find(
      (start) => start.comfortAt === comfortAt && start.reason === 'warmOnTime',
    );
    const fresh =
      !isKnown || (old && old.startAt <= now)
        ? old
        : learnedStart(inputs, model, planned, comfortAt);
    if (!fresh) continue;
    const isSteady =
      old &&
      fresh.startAt - now > STEADY.beyond &&
      Math.abs(old.startAt - fresh.startAt) <= STEADY.within;
    planned.push(isSteady ? { ...fresh, startAt: old.startAt } : fresh);
  }
  return { ...cold, planned };
}

/** When a room's early starts want planning again, even if nothing that they rest on changes. */
export function nextReplanAt(inputs: EarlyStartInputs, { planned }: EarlyStart): number {
  const { facts, now, predictionEnabled, forecast, model } = inputs;
  const times = homecomings(facts.modes).map((at) => at - HORIZON);
  if (needsModel(inputs)) {
    const near = planned.some(({ startAt }) => startAt > now && startAt - now <= REPLAN.within);
    times.push(now + (near || !model ? REPLAN.every : HOUR));
  }
  if (predictionEnabled && forecast && outlookAt(forecast, now)) {
    times.push(now + HOUR, nextColdLeadChange(forecast, now));
  }
  return Math.min(...times.filter((at) => at > now));
}
