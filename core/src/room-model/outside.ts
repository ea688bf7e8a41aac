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

/** The weather between the hours of a forecast. Null over an hour from any of them. */
export function outsideAt(hours: OutsideHours, at: number): Outside | null {
  let index = 0;
  while ((hours[index]?.at ?? Infinity) <= at) index++;
  const after = hours[index];
  const before = index > 0 ? hours[index - 1] : after;
  if (!before || Math.abs(at - before.at) > HOUR) return null;
  const { tempC, sunWm2 = 0 } = before;
  if (!after || after === before) return { tempC, sunWm2 };
  const share = (at - before.at) / (after.at - before.at);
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
