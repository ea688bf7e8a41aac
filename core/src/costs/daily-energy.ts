import { sumBy, unknowns } from '../insights/numbers';
import { usedIn, type SeasonStudy } from '../insights/study';

const LEAST_KNOWN = { ofRooms: 0.5, ofDays: 0.75 };

/** The home's energy on each day. A meter runs on through a gap, so known rooms stand in for the rest. */
export function dailyEnergy({ rooms, length }: SeasonStudy): Float32Array {
  const sized = rooms.map((one) => ({
    power: one.power,
    outputs: one.hours.daily.output,
    share: usedIn(one, { from: 0, until: length }) + one.power,
  }));
  const total = sumBy(sized, ({ share }) => share);
  return unknowns(length).map((_, day) => {
    const known = sized.filter(({ outputs }) => !Number.isNaN(outputs[day]));
    const share = sumBy(known, (room) => room.share) / total;
    const energy = 24 * sumBy(known, ({ power, outputs }) => power * (outputs[day] ?? 0));
    return share >= LEAST_KNOWN.ofRooms ? energy / share : NaN;
  });
}

/** The sum between two places, which may lie inside a day. NaN where too little of it is known. */
export function sumBetween(daily: Float32Array, from: number, to: number): number {
  let [sum, known] = [0, 0];
  for (let day = Math.max(0, Math.floor(from)); day < Math.min(to, daily.length); day += 1) {
    const value = daily[day] ?? NaN;
    if (Number.isNaN(value)) continue;
    const part = Math.min(to, day + 1) - Math.max(from, day);
    sum += part * value;
    known += part;
  }
  return known >= LEAST_KNOWN.ofDays * (to - from) ? (sum * (to - from)) / known : NaN;
}
