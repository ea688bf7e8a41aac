import type { WindowSensitivity } from '../contract';
import { DAY, MINUTE } from '../time';
import { toHundredths, type WatchSample, type WindowContext } from './sample';
import type { Evidence } from './sudden-drop';

/** The second detector's memory. Temperatures are hundredths of a degree. */
export interface Drift {
  at: number;
  temp: number;
  usualDip: number;
  since: number | null;
}

const FACTORS: Record<WindowSensitivity, number> = { high: 0.75, medium: 1, low: 1.5 };

export function followDrift(
  drift: Drift | null,
  sample: WatchSample & { temp: number },
  context: WindowContext,
  caution: number,
): Drift {
  const temp = toHundredths(sample.temp);
  if (!drift || sample.at - drift.at > 30 * MINUTE)
    return { at: sample.at, temp, usualDip: drift?.usualDip ?? 10, since: null };
  const elapsed = sample.at - drift.at;
  const dip = (drift.temp - temp) * (context.systemMode === 'heating' ? 1 : -1);
  const limit = (35 + 4 * drift.usualDip) * FACTORS[context.sensitivity] * (1 + caution / 4);
  return {
    at: sample.at,
    temp: drift.temp + (temp - drift.temp) * (1 - Math.exp(-elapsed / (20 * MINUTE))),
    usualDip: drift.usualDip + ((Math.max(0, dip) - drift.usualDip) * elapsed) / DAY,
    since: dip >= limit ? (drift.since ?? sample.at) : null,
  };
}

export function findDrift(drift: Drift | null): Evidence | null {
  if (!drift || drift.since === null || drift.at - drift.since < 4 * MINUTE) return null;
  return { from: Math.round(drift.temp), minutes: 20, humidity: false };
}
