import { median } from 'simple-statistics';
import { z } from 'zod';
import type { WindowSensitivity } from '../contract';
import { HOUR, MINUTE } from '../time';
import { seasonDirection, toHundredths, type WatchSample, type WindowContext } from './sample';
import type { Evidence } from './sudden-drop';
import { TRAIL_STEP, extendTrail, trailSchema, vapourPressure, type Trail } from './trail';

/**
 * The second detector, for tilted windows and slow sensors. It is written for heating, and
 * mirrored in cooling. Temperatures are hundredths of a degree.
 */
export const driftSchema = z.object({
  trail: trailSchema,
  /** The room's mean over about half a day. */
  usualTemp: z.number(),
  /** The size of its larger dips with the window closed, such as between two runs of heating. */
  usualDip: z.number(),
  target: z.number().nullable(),
  /** When the target was last lowered. */
  easedAt: z.number().nullable(),
  /** Since when the dip has been past its limit. */
  since: z.number().nullable(),
});
type Drift = z.infer<typeof driftSchema>;

const FACTORS: Record<WindowSensitivity, number> = { high: 0.8, medium: 1, low: 1.4 };
const FACTOR_PER_CAUTION = 0.25;
const SUSTAINED_FOR = 4 * MINUTE;
/** More than a door's draught takes, so two samples in a row are enough. */
const STEEP_FALL = 70;
const LEAST_FALL = 10;
const LEAST_OUTDOOR_GAP = 3;
const LEAST_ENTRIES = 3;

const LIMIT = 16;
/** Where no humidity backs a fall up, or a room above its target is expected to cool. */
const DOUBTFUL_LIMIT = 45;
const TIMES_USUAL_DIP = 1.45;
const FIRST_USUAL_DIP = 35;
const EASING = { allowance: 40, span: 90 * MINUTE };

/** Losing 1% of the air's moisture weighs as much as losing 0.03 °C, up to 15%. */
const MOISTURE = { weight: 300, most: 0.15 };
/** A room that the sun or the oven has warmed sheds this share of the excess by itself. */
const EXCESS_SHED = 0.15;

function fallOf({ temps, latest }: Trail, direction: number): number {
  return temps.length < LEAST_ENTRIES ? 0 : (latest.temp - median(temps)) * direction;
}

/** The share of its moisture that the air has lost. Cold outside air is dry. */
function dryingOf({ moistures, latest }: Trail, { systemMode }: WindowContext): number {
  if (systemMode === 'cooling' || latest.moisture === null || moistures.length === 0) return 0;
  const lost = 1 - latest.moisture / Math.max(1, median(moistures));
  return Math.max(-MOISTURE.most, Math.min(MOISTURE.most, lost));
}

function limitOf(drift: Drift, context: WindowContext, caution: number): number {
  const { at, temp, moisture } = drift.trail.latest;
  const direction = seasonDirection(context.systemMode);
  const coasting = drift.target !== null && (drift.target - temp) * direction > 0;
  const doubtful = coasting || moisture === null || context.systemMode === 'cooling';
  const easing = drift.easedAt !== null && at - drift.easedAt < EASING.span;
  const limit =
    Math.max(doubtful ? DOUBTFUL_LIMIT : LIMIT, TIMES_USUAL_DIP * drift.usualDip) +
    (easing ? EASING.allowance : 0);
  return limit * FACTORS[context.sensitivity] * (1 + caution * FACTOR_PER_CAUTION);
}

/** Rounded, to keep the stored state short. */
function approach(value: number, goal: number, share: number): number {
  return Math.round((value + (goal - value) * share) * 1000) / 1000 + 0;
}

export function followDrift(
  before: Drift | null,
  sample: WatchSample,
  context: WindowContext,
  room: { caution: number; windowClosed: boolean },
): Drift | null {
  const { at, humidity } = sample;
  if (sample.temp === null) return before;
  const direction = seasonDirection(context.systemMode);
  const temp = toHundredths(sample.temp);
  const target = sample.target === null ? null : toHundredths(sample.target);
  const moisture = humidity === null ? null : vapourPressure(sample.temp, humidity);
  const elapsed = Math.max(0, Math.min(TRAIL_STEP, at - (before?.trail.latest.at ?? at)));

  const drift: Drift = {
    trail: extendTrail(before?.trail, { at, temp, moisture }),
    usualTemp: approach(before?.usualTemp ?? temp, temp, elapsed / (12 * HOUR)),
    usualDip: before?.usualDip ?? FIRST_USUAL_DIP,
    target,
    easedAt: before?.easedAt ?? null,
    since: null,
  };
  if (before && before.target !== target) {
    const eased = target === null || (target - (before.target ?? target)) * direction > 0;
    drift.easedAt = eased ? at : null;
  }

  const fall = fallOf(drift.trail, direction);
  const excess = Math.max(0, (drift.usualTemp - temp) * direction + fall);
  const dip = fall - EXCESS_SHED * excess + MOISTURE.weight * dryingOf(drift.trail, context);
  const limit = limitOf(drift, context, room.caution);
  // Sun and cooking warm a room too, so a rise counts only if it is known to be warmer outside.
  const outdoorFits =
    context.outdoor === null
      ? context.systemMode === 'heating'
      : (context.outdoor - sample.temp) * direction >= LEAST_OUTDOOR_GAP;
  if (outdoorFits && fall >= LEAST_FALL && dip >= limit) drift.since = before?.since ?? at;

  if (room.windowClosed && at - (drift.easedAt ?? -Infinity) >= EASING.span) {
    drift.usualDip =
      dip > drift.usualDip
        ? approach(drift.usualDip, Math.min(dip, limit), elapsed / (20 * MINUTE))
        : approach(drift.usualDip, 0, elapsed / (48 * HOUR));
  }
  return drift;
}

export function findDrift(drift: Drift | null, context: WindowContext): Evidence | null {
  if (!drift || drift.since === null) return null;
  const { temps, enteredAt, latest } = drift.trail;
  const direction = seasonDirection(context.systemMode);
  const lasted = latest.at - drift.since;
  const steep = lasted > 0 && fallOf(drift.trail, direction) >= STEEP_FALL;
  if (!steep && lasted < SUSTAINED_FOR) return null;
  const from = median(temps);
  const entriesAgo = [...temps].reverse().findIndex((temp) => (temp - from) * direction <= 0);
  return {
    from: Math.round(from),
    minutes: Math.max(5, Math.round((latest.at - enteredAt + entriesAgo * TRAIL_STEP) / MINUTE)),
    humidity: dryingOf(drift.trail, context) >= MOISTURE.most / 3,
  };
}
