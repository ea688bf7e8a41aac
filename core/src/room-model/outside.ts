import { HOUR } from '../time';

export interface Outside {
  tempC: number;
  sunWm2: number;
}

/** The hours of a forecast, oldest first. */
export type OutsideHours = readonly { at: number; tempC: number; sunWm2?: number | undefined }[];

/** Stands in for a home that has never been told its outdoor temperature. */
export const USUAL_OUTDOOR = { heating: 5, cooling: 27 };
/** A thermometer that differs from the forecast is half believed this far ahead. */
const LOCAL_FOR = 6 * HOUR;

/** The weather between the hours of a forecast. Null an hour or more from any of them. */
export function outsideAt(hours: OutsideHours, at: number): Outside | null {
  let before, after;
  for (const hour of hours) {
    if (hour.at >= at + HOUR) break;
    if (hour.at <= at - HOUR) continue;
    before ??= hour;
    after = hour;
  }
  if (!before || !after) return null;
  const { tempC, sunWm2 = 0 } = before;
  const share = after.at > before.at ? (at - before.at) / (after.at - before.at) : 0;
  return {
    tempC: tempC + share * (after.tempC - tempC),
    sunWm2: sunWm2 + share * ((after.sunWm2 ?? 0) - sunWm2),
  };
}

/** The weather to reckon with: the forecast set off from `outdoor`, or else `outdoor` for good. */
export function weatherAhead(
  hours: OutsideHours,
  now: number,
  outdoor: number,
): (at: number) => Outside {
  const difference = outdoor - (outsideAt(hours, now)?.tempC ?? outdoor);
  return (at) => {
    const outside = outsideAt(hours, at);
    if (!outside) return { tempC: outdoor, sunWm2: 0 };
    outside.tempC += difference / (1 + (at - now) / LOCAL_FOR);
    return outside;
  };
}
