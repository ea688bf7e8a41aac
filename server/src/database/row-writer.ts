import { createHash } from 'node:crypto';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Queries, runNamed } from './connection';

/** Collects edits to loaded rows of one table, and saves them all in one statement. */
export class RowWriter<
  Table extends PgTable,
  Row extends Table['$inferSelect'] = Table['$inferSelect'],
> {
  private readonly rows = new Set<Row>();
  private readonly fields = new Set<string>();

  constructor(
    private readonly table: Table,
    private readonly key: keyof Row & string,
  ) {}

  update(row: Row, patch: Partial<Row>): void {
    for (const [field, value] of Object.entries(patch)) {
      if (value === undefined) continue;
      Object.assign(row, { [field]: value });
      this.fields.add(field);
      this.rows.add(row);
    }
  }

  async save(tx: Queries): Promise<void> {
    if (this.rows.size === 0) return;
    const table = getTableName(this.table);
    const fields = [...this.fields].sort();
    const assignments = fields.map(toSnakeCase).map((column) => `"${column}" = edited."${column}"`);
    const key = toSnakeCase(this.key);
    // The key list lets the planner use the index; it cannot see into the JSON.
    const text = `update ${table} set ${assignments.join(', ')}
      from json_populate_recordset(null::${table}, $1) as edited
      where ${table}.${key} = edited.${key} and ${table}.${key} = any($2)`;
    const rows = [...this.rows];
    await runNamed(tx, {
      name: createHash('sha1').update(text).digest('base64'),
      text,
      values: [
        JSON.stringify(this.toRecords(rows, [this.key, ...fields])),
        rows.map((row) => row[this.key]),
      ],
    });
  }

  private toRecords(rows: Row[], fields: string[]): Record<string, unknown>[] {
    const columns = getTableColumns(this.table);
    const written = fields.map((field) => ({
      field,
      name: toSnakeCase(field),
      column: columns[field],
    }));
    return rows.map((row) => {
      const record: Record<string, unknown> = {};
      for (const { field, name, column } of written) {
        const value = row[field];
        record[name] =
          value !== null && column?.dataType === 'custom' ? column.mapToDriverValue(value) : value;
      }
      return record;
    });
  }
}
