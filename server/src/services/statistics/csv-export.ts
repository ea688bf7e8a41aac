import type { ExportQuery } from '@roomtide/core/contract';
import { periodAround, spanOf } from '@roomtide/core/statistics';
import { DAY, localDate, localTime, MINUTE, timeOf, zoneOffset } from '@roomtide/core/time';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from '../../foundation/context';
import { giveWay } from '../../foundation/right-of-way';
import { roomName } from '../../foundation/room-name';
import { requireSnapshot, roomIn } from '../../foundation/snapshot';
import { hundredths, stepFor } from './history';
import { readSteps, type StepRow } from './queries';

const HEADINGS = [
  'Room',
  'Time',
  'Clock',
  'Temperature (°C)',
  'Target (°C)',
  'Humidity (%)',
  'Outside (°C)',
  'Heating (min)',
  'Cooling (min)',
  'Estimated',
];
/** The process answers others after each such span of a room's history. */
const PIECE = 14 * DAY;

// A room's name must not run as a formula. It is quoted and comes first, so it stays one cell
// also where a spreadsheet splits lines at semicolons.
const SAFE_TEXT: Options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

function cellsOf(row: StepRow, zone: string): (string | number | null)[] {
  const { at, temp, target, humidity, outdoor, heatingSeconds, coolingSeconds } = row;
  const offset = zoneOffset(at, zone) / MINUTE;
  return [
    `${localDate(at, zone)} ${localTime(at, zone)}`,
    // Tells the two passes of a repeated hour apart.
    `UTC${offset < 0 ? '-' : '+'}${timeOf(Math.abs(offset))}`,
    ...[temp, target, humidity, outdoor].map(hundredths),
    ...[heatingSeconds, coolingSeconds].map((seconds) =>
      hundredths(row.known ? seconds / 60 : null),
    ),
    row.estimated ? 'yes' : null,
  ];
}

export async function exportReadings(
  { db, clock }: Context,
  homeId: string,
  query: ExportQuery,
): Promise<{ name: string; contents: string }> {
  const snapshot = await requireSnapshot(db, homeId);
  const zone = snapshot.home.timezone;
  const period = periodAround(query.range, query.date ?? localDate(clock.now(), zone));
  const span = spanOf(period, zone);

  // Without the byte order mark, Excel misreads "°" and accented names.
  let contents = stringify([HEADINGS], { ...SAFE_TEXT, bom: true });
  for (const roomId of new Set(query.rooms)) {
    const room = roomIn(snapshot, roomId);
    for (let from = span.from; from < span.to; from += PIECE) {
      const to = Math.min(from + PIECE, span.to);
      const rows = await readSteps(db, { roomId, zone, from, to }, stepFor(query));
      contents += stringify(
        rows.map((row) => [roomName(room), ...cellsOf(row, zone)]),
        SAFE_TEXT,
      );
      await giveWay();
    }
  }
  return { name: `roomtide-${period.range}-${period.first}.csv`, contents };
}
