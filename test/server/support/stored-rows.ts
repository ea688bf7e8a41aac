/** Every stored row as text, by table, leaving out the named tables. */
export async function storedRows(db, except = []) {
  const { rows: tables } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [except],
  );
  const dumps = tables.map(
    ({ tablename }) =>
      `(select array_agg(t::text order by t::text) from ${tablename} t) as ${tablename}`,
  );
  return (await db.$client.query(`select ${dumps.join(', ')}`)).rows[0];
}
