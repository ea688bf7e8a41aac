import type {
  PlannedStart,
  RoomFacts,
  RoomPrediction,
  ThermalModel,
  ThermalState,
} from '../contract';
import { NO_EARLY_START, comfortStarts, timeline } from '../schedule';
import { DAY, HOUR, MINUTE, toIso } from '../time';
import { warmUpLead } from './lead';
import { coldLeadMinutes, type Outlook } from './outdoor';

type EarlyStart = RoomFacts['earlyStart'];

/** How often a learned start that is near is checked against the room's real temperature. */
const REPLAN = { every: 15 * MINUTE, within: 90 * MINUTE };
/** Every change is a new plan for the station, so a distant start is not moved by a little. */
const STEADY = { beyond: HOUR, within: 15 * MINUTE };
/** Without a newer reading, nobody knows how cold the room is. */
const STATE_MAX_AGE = 6 * HOUR;

interface EarlyStartInputs {
  /** With the early starts that have applied until now. */
  facts: RoomFacts;
  now: number;
  predictionEnabled: boolean;
  warmOnTime: boolean;
  outlook: Outlook | null;
  learned: { model: ThermalModel; state: ThermalState } | null;
}

/** A coming change from eco to comfort. Without an early start, `startAt` is `comfortAt`. */
interface WarmUpTime extends Omit<PlannedStart, 'reason'> {
  reason: PlannedStart['reason'] | null;
}

/** The room's next or running warm-up within a day, as it will really happen. */
function nextWarmUp(facts: RoomFacts, now: number): WarmUpTime | null {
  // Looking back as well finds the start of one that is running.
  const stretches = timeline(facts, now - DAY, now + DAY);
  for (const [index, { at, reason }] of stretches.entries()) {
    const before = stretches[index - 1];
    if (at <= now || reason !== 'comfort' || !before) continue;
    if (before.reason === 'eco') return { startAt: at, comfortAt: at, reason: null };
    if (before.reason === 'earlyStart' || before.reason === 'warmOnTime') {
      return { startAt: before.at, comfortAt: at, reason: before.reason };
    }
  }
  return null;
}

export function describeWarmUp(facts: RoomFacts, now: number): RoomPrediction['next'] {
  const next = nextWarmUp(facts, now);
  return next && { ...next, startAt: toIso(next.startAt), comfortAt: toIso(next.comfortAt) };
}

function begunStart({ facts, now, warmOnTime }: EarlyStartInputs): PlannedStart | null {
  // An airing or a short hold interrupts a warm-up without ending it.
  const warmUp = nextWarmUp({ ...facts, hold: null, windowOpenUntil: null, modes: [] }, now);
  if (!warmUp?.reason || warmUp.startAt > now) return null;
  const { reason } = warmUp;
  return reason === 'warmOnTime' && !warmOnTime ? null : { ...warmUp, reason };
}

function withLearnedStarts(inputs: EarlyStartInputs, fixed: EarlyStart): EarlyStart {
  const { facts, now, warmOnTime, outlook, learned } = inputs;
  if (!warmOnTime || !outlook || !learned) return fixed;
  const { model, state } = learned;
  if (!model.good || model.systemMode !== 'heating' || now - state.at > STATE_MAX_AGE) return fixed;

  const planned = [...fixed.planned];
  for (const comfortAt of comfortStarts(facts, now + 1, now + DAY)) {
    if (planned.some((start) => start.comfortAt === comfortAt)) continue;
    const soFar = { ...facts, windowOpenUntil: null, earlyStart: { ...NO_EARLY_START, planned } };
    const stretches = timeline(soFar, now, comfortAt + 1);
    const [eco, comfort] = stretches.slice(-2);
    if (eco?.reason !== 'eco' || comfort?.reason !== 'comfort' || comfort.target === null) continue;

    const lead = warmUpLead(model, {
      state,
      timeline: stretches,
      outdoor: outlook.hours,
      earliest: eco.at,
      comfortAt,
      comfortTemp: comfort.target,
    });
    const startAt = comfortAt - lead;
    const steady = facts.earlyStart.planned.find(
      (start) =>
        start.comfortAt === comfortAt &&
        startAt - now > STEADY.beyond &&
        Math.abs(start.startAt - startAt) <= STEADY.within,
    );
    if (steady) planned.push(steady);
    else if (lead > 0) planned.push({ startAt, comfortAt, reason: 'warmOnTime' });
  }
  return { ...fixed, planned };
}

/** A room's early starts from now on. No forecast, newer or missing, undoes one that has begun. */
export function planEarlyStart(inputs: EarlyStartInputs): EarlyStart {
  const { facts, predictionEnabled, outlook } = inputs;
  if (!predictionEnabled || facts.systemMode !== 'heating') return NO_EARLY_START;
  const lead = outlook ? coldLeadMinutes(outlook.low.tempC) : 0;
  const begun = begunStart(inputs);
  return withLearnedStarts(inputs, {
    coldLeadMinutes: lead,
    coldLeadUntil: outlook && lead > 0 ? outlook.until : 0,
    planned: begun ? [begun] : [],
  });
}

/** When the room's early starts want planning again, even if nothing that they rest on changes. */
export function nextReplanAt({ planned }: EarlyStart, now: number): number {
  const near = planned.some(({ startAt }) => startAt > now && startAt - now <= REPLAN.within);
  return now + (near ? REPLAN.every : HOUR);
}
