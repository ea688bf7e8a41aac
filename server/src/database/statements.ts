import { createHash } from 'node:crypto';
import { type Queries, runNamed } from './connection';

export interface Statement {
  text: string;
  values: unknown[];
}

/**
 * Runs statements that do not depend on each other in one round trip, which costs more than any
 * of them. All but the last must write: PostgreSQL skips a SELECT that nothing reads.
 */
export async function runTogether(
  queries: Queries,
  statements: (Statement | undefined)[],
): Promise<void> {
  const values: unknown[] = [];
  const parts: string[] = [];
  for (const statement of statements) {
    if (!statement) continue;
    parts.push(
      statement.text.replace(/\$(\d+)/g, (_, position) => `$${Number(position) + values.length}`),
    );
    values.push(...statement.values);
  }
  const last = parts.pop();
  if (!last) return;
  const earlier = parts.map((part, index) => `step${index} as (${part})`).join(', ');
  const text = earlier ? `with ${earlier} ${last}` : last;
  await runNamed(queries, { name: createHash('sha1').update(text).digest('base64'), text, values });
}
