import { randomUUID } from 'node:crypto';
import { MAX_METER_READINGS, systemModeSchema } from '@roomtide/core/contract';
import type { MeterEntry, MeterKind, NewMeterEntry } from '@roomtide/core/contract';
import { meteringOf, orderProblem, sizeProblem, type StoredReading } from '@roomtide/core/costs';
import { studySeason } from '@roomtide/core/insights';
import { DAY, MINUTE } from '@roomtide/core/time';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connection';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { inSlices } from '../../foundation/in-slices';
import { changeHome } from '../../foundation/run-change';
import { meterReadings } from '../../models/insights';
import { conflict, invalid, notFound } from '../../refusal';
import { changeCostSettings, loadCostSettings } from './cost-settings';
import { BOTH_YEARS, loadHistory } from './home-history';
import { loadCostFacts, loadMeterReadings } from './home-meter';
import { readingRefusal } from './reading-refusal';

const CLOCK_SLACK = 5 * MINUTE;
const OLDEST_YEARS = 10;

type MeterReadingRow = StoredReading & { homeId: string; meter: MeterKind };

function checkedTime({ at }: MeterEntry, now: number): number | undefined {
  if (at === undefined) return undefined;
  const instant = Date.parse(at);
  if (instant > now + CLOCK_SLACK) throw invalid({ at: 'Choose today or an earlier day' });
  if (instant < now - OLDEST_YEARS * 366 * DAY)
    throw invalid({ at: `Choose a day in the last ${OLDEST_YEARS} years` });
  return instant;
}

async function findReading(queries: Queries, homeId: string, id: string): Promise<MeterReadingRow> {
  const [row] = await queries
    .select()
    .from(meterReadings)
    .where(and(eq(meterReadings.id, id), eq(meterReadings.homeId, homeId)));
  if (!row) throw notFound('This reading has been deleted');
  return row;
}

/** Takes the home's history, so it is done before the home is locked. */
async function refuseUnlikely(context: Context, reading: MeterReadingRow): Promise<void> {
  const { homeId, meter } = reading;
  const stored = await loadMeterReadings(context.db, homeId, meter);
  const readings = stored.filter(({ id }) => id !== reading.id);
  if (readings.length === 0 || orderProblem(readings, reading)) return;

  const history = await loadHistory(context, homeId, BOTH_YEARS);
  const both = await loadCostSettings(context.db, homeId);
  const season = systemModeSchema.options.find((one) => both[one].meter === meter) ?? 'heating';
  const study = await inSlices(studySeason(history.rooms, season, history.today));
  const facts = await loadCostFacts(context.db, history, study);
  const metering = meteringOf(study, {
    ...facts,
    readings,
    settings: { ...facts.settings, meter },
  });
  const problem = sizeProblem(metering, reading);
  if (problem) throw readingRefusal(problem, reading, { meter, timeZone: facts.timezone });
}

async function store({ tx, home }: HomeChange, reading: MeterReadingRow): Promise<void> {
  const { meter } = reading;
  const others = (await loadMeterReadings(tx, home.id, meter)).filter(
    ({ id }) => id !== reading.id,
  );
  if (others.length >= MAX_METER_READINGS) {
    throw conflict(
      'limit',
      `A meter keeps at most ${MAX_METER_READINGS} readings. Delete an old one`,
    );
  }
  const problem = orderProblem(others, reading);
  if (problem) throw readingRefusal(problem, reading, { meter, timeZone: home.timezone });
  await tx
    .insert(meterReadings)
    .values(reading)
    .onConflictDoUpdate({ target: meterReadings.id, set: reading });
}

export async function addMeterReading(
  context: Context,
  homeId: string,
  entry: NewMeterEntry,
): Promise<{ id: string }> {
  const { meter, season, value, newMeter } = entry;
  const now = context.clock.now();
  const reading = {
    id: randomUUID(),
    homeId,
    meter,
    value,
    newMeter,
    at: checkedTime(entry, now) ?? now,
  };
  if (!entry.confirmed) await refuseUnlikely(context, reading);
  await changeHome(context, homeId, async (change) => {
    await store(change, reading);
    const settings = await loadCostSettings(change.tx, homeId);
    if (settings[season].meter === null) await changeCostSettings(change, { season, meter });
  });
  return { id: reading.id };
}

export async function correctMeterReading(
  context: Context,
  { homeId, id }: { homeId: string; id: string },
  entry: MeterEntry,
): Promise<void> {
  const { value, newMeter } = entry;
  const before = await findReading(context.db, homeId, id);
  const reading = {
    ...before,
    value,
    newMeter,
    at: checkedTime(entry, context.clock.now()) ?? before.at,
  };
  if (!entry.confirmed) await refuseUnlikely(context, reading);
  await changeHome(context, homeId, async (change) => {
    await findReading(change.tx, homeId, id);
    await store(change, reading);
  });
}

export async function deleteMeterReading({ tx, home }: HomeChange, id: string): Promise<void> {
  const { meter, at, newMeter } = await findReading(tx, home.id, id);
  await tx.delete(meterReadings).where(eq(meterReadings.id, id));
  // The meter was still replaced, so its next reading becomes its first.
  const next = newMeter && (await loadMeterReadings(tx, home.id, meter)).find((one) => one.at > at);
  if (next) await tx.update(meterReadings).set({ newMeter }).where(eq(meterReadings.id, next.id));
}
