/* eslint-disable @typescript-eslint/no-non-null-assertion -- parallel series of one length */
import type { SystemMode } from '../contract';
import { energySign } from '../schedule';
import { meanBy, meanOfKnown } from './numbers';
import { regress } from './regression';
import type { RoomHours } from './room-hours';

/** What rooms are usually like. A room's own days outweigh this within a few weeks. */
export const USUAL = {
  loss: { heating: 0.02, cooling: 0.035 },
  freeDegrees: { value: 2.5, spread: 1.5 },
  sunDegrees: { value: 0.025, spread: 0.02 },
  storeHours: { value: 40, spread: 30 },
};
/** How far a room's loss may be from a first guess, and from its home's, as a share. */
const LOSS_SPREAD = { guessed: 0.6, heating: 0.3, cooling: 0.1 };
/** A boiler that runs hotter in the cold makes valves follow the weather less, by about this share. */
const COMPENSATION = { heating: 0.2, cooling: 0.01 };
/** Weather comes in spells, so only about every third day is news. */
const DAYS_PER_SPELL = 3;
/** Where the weather asks for fewer degrees than this, how long a room ran says little. */
const TELLING_DEGREES = 3;

/** Over days, `output = loss × (indoor − outdoor − freeDegrees − sunDegrees × sun)`. */
export interface HeatBalance {
  loss: number;
  /** The standard deviation of `loss`, as a share of it. */
  lossError: number;
  /** How far people and appliances lift the room. */
  freeDegrees: number;
  /** How far each W/m² of sunshine does. */
  sunDegrees: number;
  /** The means of the days that it ran. */
  usualTemp: number;
  usualOutdoor: number;
  /** The share of a change outdoors that does not show in its output. */
  compensation: number;
}

/** In °C an hour. That much of the day's heat went into the walls. */
function warmingOn({ indoor }: RoomHours, day: number): number {
  const midnight = 24 * day;
  const evening = meanOfKnown(indoor, midnight + 21, midnight + 24);
  return (evening - meanOfKnown(indoor, midnight - 3, midnight)) / 24 || 0;
}

/**
 * `days` are those on which the home ran. Null if none of them is known well enough.
 * `knownLoss` is what other rooms or days have shown, which steadies a room that seldom runs.
 */
export function fitBalance(
  hours: RoomHours,
  days: number[],
  season: SystemMode,
  knownLoss?: number,
): HeatBalance | null {
  const { daily } = hours;
  const ran = days.filter(
    (day) => daily.output[day]! > 0 && !Number.isNaN(daily.indoor[day]! + daily.outdoor[day]!),
  );
  if (ran.length === 0) return null;

  const usualFree = energySign(season) * USUAL.freeDegrees.value;
  const meanOutdoor = meanBy(ran, (day) => daily.outdoor[day]!);
  const rows = ran.map((day) => {
    const [outdoor, sun, warming] = [daily.outdoor[day]!, daily.sun[day]!, warmingOn(hours, day)];
    const usualLift = usualFree + USUAL.sunDegrees.value * sun - USUAL.storeHours.value * warming;
    const asked = daily.indoor[day]! - outdoor - usualLift;
    return [asked, -1, -sun, warming, outdoor - meanOutdoor, daily.output[day]!];
  });
  const asked = Math.max(
    0,
    meanBy(rows, (row) => row[0]!),
  );
  const given = meanBy(rows, (row) => row.at(-1)!);
  const rough =
    knownLoss ??
    (given * asked + USUAL.loss[season] * TELLING_DEGREES ** 2) /
      (asked ** 2 + TELLING_DEGREES ** 2);

  // All but the first factor are departures from the usual, times the loss.
  const [loss, free, sun, , bend] = regress(
    rows,
    [
      { value: rough, spread: rough * LOSS_SPREAD[knownLoss ? season : 'guessed'] },
      { value: 0, spread: rough * USUAL.freeDegrees.spread },
      { value: 0, spread: rough * USUAL.sunDegrees.spread },
      { value: 0, spread: rough * USUAL.storeHours.spread },
      { value: 0, spread: rough * COMPENSATION[season] },
    ],
    { scatter: rough, alike: DAYS_PER_SPELL },
  ).factors;
  const believed = Math.max(loss.value, rough / 3);
  return {
    loss: believed,
    lossError: loss.spread / believed,
    freeDegrees: usualFree + free.value / believed,
    sunDegrees: USUAL.sunDegrees.value + sun.value / believed,
    usualTemp: meanBy(ran, (day) => daily.indoor[day]!),
    usualOutdoor: meanOutdoor,
    compensation: bend.value / believed,
  };
}

/** The degrees that a day's weather leaves for the heating to make up. NaN where it is unknown. */
export function degreesAsked(balance: HeatBalance, { daily }: RoomHours, day: number): number {
  const { usualTemp, usualOutdoor, compensation, freeDegrees, sunDegrees } = balance;
  const outdoor = usualOutdoor + (1 - compensation) * (daily.outdoor[day]! - usualOutdoor);
  return Math.max(0, usualTemp - outdoor - freeDegrees - sunDegrees * daily.sun[day]!);
}
