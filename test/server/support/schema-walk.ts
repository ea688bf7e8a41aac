/** Reads the live schema, so that these checks cover tables that are added later. */
async function listTables(db) {
  const { rows } = await db.$client.query(
    `select oid::regclass::text as name from pg_class
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition
     order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** The tables with a row that holds one of the texts, in any column and also inside JSON. */
export async function tablesMentioning(db, texts) {
  const found = [];
  for (const table of await listTables(db)) {
    const { rowCount } = await db.$client.query(
      `select from ${table} as stored, unnest($1::text[]) as sought
       where strpos(stored::text, sought) > 0 limit 1`,
      [texts],
    );
    if (rowCount > 0) found.push(table);
  }
  return found;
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
