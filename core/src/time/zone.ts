import { DAY, SECOND } from './units';

/** Short enough that no zone changes its clocks twice within one. */
const PERIOD = 4 * DAY;

interface PeriodOffsets {
  before: number;
  /** Infinity where the clocks do not change in the period. */
  changeAt: number;
  after: number;
}

interface Zone {
  clock: Intl.DateTimeFormat;
  periods: Map<number, PeriodOffsets>;
}

/** One phone may name a home's zone in a way that another refuses. All know the former names. */
const FORMER_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  // Engines take a name in any letter case, and each spelling must not cost a formatter.
  let zone = zones.get(timeZone) ?? zones.get(timeZone.toLowerCase());
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone: FORMER_NAMES[timeZone] ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    zone = { clock, periods: new Map() };
    zones.set(timeZone, zone).set(timeZone.toLowerCase(), zone);
  }
  return zone;
}

/** Reads the zone's clock face, because Hermes cannot be relied on to print an offset. */
function readOffset({ clock }: Zone, instant: number): number {
  const face = clock.format(instant);
  const fields = face.match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN, second = NaN] = fields;
  // Some engines call the first hour of the day 24.
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant;
  if (Number.isNaN(offset)) throw new Error(`Cannot read the time "${face}"`);
  return offset;
}

function measurePeriod(zone: Zone, index: number): PeriodOffsets {
  let early = index * PERIOD;
  let late = early + PERIOD;
  const before = zone.periods.get(index - 1)?.after ?? readOffset(zone, early);
  const after = readOffset(zone, late);
  if (before === after) return { before, changeAt: Infinity, after };
  while (late - early > SECOND) {
    const middle = Math.floor((early + late) / 2 / SECOND) * SECOND;
    if (readOffset(zone, middle) === before) early = middle;
    else late = middle;
  }
  return { before, changeAt: late, after };
}

function periodAt(instant: number, timeZone: string): PeriodOffsets {
  const zone = zoneNamed(timeZone);
  const index = Math.floor(instant / PERIOD);
  let period = zone.periods.get(index);
  if (!period) {
    period = measurePeriod(zone, index);
    zone.periods.set(index, period);
  }
  return period;
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function zoneOffset(instant: number, zone: string): number {
  const { before, changeAt, after } = periodAt(instant, zone);
  return instant < changeAt ? before : after;
}

/**
 * The first instant at which the zone's clocks show `wallTime` (a clock face read as if it were
 * UTC) or later. So a skipped time falls on the jump, and a repeated one on its first pass.
 */
export function instantOfWallTime(wallTime: number, zone: string): number {
  const before = zoneOffset(wallTime - DAY, zone);
  const after = zoneOffset(wallTime + DAY, zone);
  if (before === after) return wallTime - before;
  const changeAt = Math.min(
    periodAt(wallTime - DAY, zone).changeAt,
    periodAt(wallTime + DAY, zone).changeAt,
  );
  return wallTime - before < changeAt ? wallTime - before : Math.max(changeAt, wallTime - after);
}
