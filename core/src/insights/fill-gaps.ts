import { DAY } from '../time';

export type HourlyTemps = (number | null)[];

/** What the savings method reads of one room on one local day. */
export interface RuntimeDay {
  date: string;
  heatingMinutes: number | null;
  coolingMinutes: number | null;
  indoor: HourlyTemps;
  outdoor: HourlyTemps;
}

/** Fills each gap along the line between its edges, but only one hour in from either side. */
function fillEdges(temps: HourlyTemps): HourlyTemps {
  const filled = temps.slice();
  for (let first = temps.indexOf(null); first >= 0;) {
    let end = first;
    while (temps[end] === null) end += 1;
    const before = temps[first - 1] ?? temps[end];
    const after = temps[end] ?? before;
    if (typeof before === 'number' && typeof after === 'number') {
      const perHour = (after - before) / (end - first + 1);
      filled[first] = before + perHour;
      filled[end - 1] = after - perHour;
    }
    first = temps.indexOf(null, end);
  }
  return filled;
}

/** A gap may cross midnight, so each day is filled with its neighbours in view. */
export function fillGaps<Day extends RuntimeDay>(days: Day[]): Day[] {
  return days.map((day, index) => {
    if (!day.indoor.includes(null) && !day.outdoor.includes(null)) return day;
    const fill = (side: 'indoor' | 'outdoor'): HourlyTemps => {
      const neighbour = (step: number): HourlyTemps => {
        const other = days[index + step];
        const touches = other && Date.parse(other.date) - Date.parse(day.date) === step * DAY;
        return touches ? other[side] : [];
      };
      const before = neighbour(-1);
      const filled = fillEdges([...before, ...day[side], ...neighbour(1)]);
      return filled.slice(before.length, before.length + day[side].length);
    };
    return { ...day, indoor: fill('indoor'), outdoor: fill('outdoor') };
  });
}
