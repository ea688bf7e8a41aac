import { dateTimeSchema, parseTypedNumber } from '@roomtide/core/contract';
import { parse } from 'csv-parse/sync';

export interface RecordedSample {
  at: number;
  temp: number | null;
  humidity: number | null;
  outdoor: number | null;
  target: number | null;
}

const COLUMNS = ['at', 'temp', 'humidity', 'outdoor', 'target'];
const RANGES = {
  temp: [-40, 80],
  humidity: [0, 100],
  outdoor: [-90, 60],
  target: [0, 40],
} as const;

type Row = Record<string, string | undefined>;

function readHeader(header: string[]): string[] {
  const names = header.map((name) => name.trim().toLowerCase());
  // A misspelt column would otherwise be read as "unknown", and change the answer silently.
  const wrong = COLUMNS.find((column) => names.filter((name) => name === column).length !== 1);
  if (wrong) throw new Error(`the first line must name "${wrong}" once, as in ${COLUMNS.join()}`);
  return names;
}

function readTime(text = ''): number {
  const iso = text
    .trim()
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (dateTimeSchema.safeParse(iso).success) return Date.parse(iso);
  throw new Error(`"${text}" is not a time with a zone, like 2026-01-31T18:30:00Z`);
}

function readNumber(row: Row, column: keyof typeof RANGES): number | null {
  const text = row[column]?.trim();
  if (!text) return null;
  const value = /\de/i.test(text) ? Number(text) : parseTypedNumber(text);
  const [least, most] = RANGES[column];
  if (value >= least && value <= most) return value;
  throw new Error(`${column} "${text}" must be a number from ${least} to ${most}, or empty`);
}

/** One room's CSV, oldest sample first. An error names the line and the value. */
export function parseRecording(text: string): RecordedSample[] {
  const samples = parse<RecordedSample, Row>(text, {
    columns: readHeader,
    // The header's own separator, so that "21,5" stays one value between semicolons.
    delimiter: /[,;\t]/.exec(text)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (row, { lines }) => {
      try {
        return {
          at: readTime(row.at),
          temp: readNumber(row, 'temp'),
          humidity: readNumber(row, 'humidity'),
          outdoor: readNumber(row, 'outdoor'),
          target: readNumber(row, 'target'),
        };
      } catch (cause) {
        throw new Error(`line ${lines}: ${(cause as Error).message}`, { cause });
      }
    },
  });
  if (samples.length === 0) throw new Error('the file holds no samples');
  return samples.sort((a, b) => a.at - b.at);
}
