import { fieldErrors } from '@roomtide/core/contract';
import type { z } from 'zod';

/** An error names the line and the field. */
export function parseJsonLine<Value>(
  line: string,
  number: number,
  schema: z.ZodType<Value>,
): Value {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (cause) {
    throw new Error(`line ${number} is not JSON`, { cause });
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const problems = Object.entries(fieldErrors(result.error)).map((entry) => entry.join(': '));
  throw new Error(`line ${number}: ${problems.join('; ')}`);
}

/** One checked value per line that is not blank. */
export function parseJsonLines<Value>(text: string, schema: z.ZodType<Value>): Value[] {
  if (!text.trim()) throw new Error('the file is empty');
  return text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseJsonLine(line, index + 1, schema)] : []));
}
