/** Reads the live schema, so that these checks cover tables that are added later. */
async function listTables(db) {
  const { rows } = await db.$client.query(
    `select oid::regclass::text as name from pg_class
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition
     order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** Every stored row as text, by table, leaving out the named tables. */
export async function storedRows(db, except = []) {
  const dumps = (await listTables(db))
    .filter((table) => !except.includes(table))
    .map((table) => `array(select stored::text from ${table} as stored order by 1) as ${table}`);
  return (await db.$client.query(`select ${dumps.join(', ')}`)).rows[0];
}

/** The tables with a row that holds one of the texts, in any column and also inside JSON. */
export async function tablesMentioning(db, texts) {
  return Object.entries(await storedRows(db))
    .filter(([, rows]) => rows.some((row) => texts.some((text) => row.includes(text))))
    .map(([table]) => table);
}

/** The tables that deleting from `root` does not empty, by a chain of required, cascading keys. */
export async function tablesOutliving(db, root) {
  const { rows } = await db.$client.query(
    `with recursive reached(id) as (
       select $1::regclass::oid
       union
       select conrelid from pg_constraint
       join reached on reached.id = confrelid
       join pg_attribute on attrelid = conrelid and attnum = conkey[1]
       where confdeltype = 'c' and attnotnull
     ) select id::regclass::text as name from reached`,
    [root],
  );
  return (await listTables(db)).filter((table) => !rows.some(({ name }) => name === table));
}
