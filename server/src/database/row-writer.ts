import { createHash } from 'node:crypto';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Queries, runNamed } from './connection';

/** Collects edits to loaded rows of one table, for one statement to save them all. */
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

  async save(queries: Queries): Promise<void> {
    if (this.rows.size === 0) return;
    const table = getTableName(this.table);
    const fields = [...this.fields].sort();
    const assignments = fields
      .map((field) => this.columnName(field))
      .map((column) => `"${column}" = edited."${column}"`);
    const key = this.columnName(this.key);
    const rows = [...this.rows];
    // The key list lets the planner use the index; it cannot see into the JSON.
    const text = `update ${table} set ${assignments.join(', ')}
        from json_populate_recordset(null::${table}, $1) as edited
        where ${table}.${key} = edited.${key} and ${table}.${key} = any($2)`;
    await runNamed(queries, {
      name: createHash('sha1').update(text).digest('base64'),
      text,
      values: [
        JSON.stringify(this.toRecords(rows, [this.key, ...fields])),
        rows.map((row) => row[this.key]),
      ],
    });
  }

  private columnName(field: string): string {
    const column = getTableColumns(this.table)[field];
    return column && !column.keyAsName ? column.name : toSnakeCase(field);
  }

  private toRecords(rows: Row[], fields: string[]): Record<string, unknown>[] {
    const columns = getTableColumns(this.table);
    const written = fields.map((field) => ({
      field,
      name: this.columnName(field),
      column: columns[field],
    }));
    return rows.map((row) => {
      const record: Record<string, unknown> = {};
      for (const { field, name, column } of written) {
        const value = row[field];
        const isMapped = column?.dataType === 'custom' && column.getSQLType() !== 'json';
        record[name] = value !== null && isMapped ? column.mapToDriverValue(value) : value;
      }
      return record;
    });
  }
}
