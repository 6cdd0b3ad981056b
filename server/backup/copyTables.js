import { sql } from 'kysely';
import { batchesOf } from '../db/batches.js';
import { SetupError } from '../refusal.js';

const BATCH_SIZE = 1000;

// Search is derived, and laid out differently in each database. Without its
// facts, the server builds it afresh at start.
export const isSearchTable = name => name.startsWith('search_');
const isSearchFact = (table, row) =>
  table === 'installation' && row.name.startsWith('search');

/** The tables that hold data, each after those that it refers to. */
function tablesIn(source) {
  const column = (query, ...values) =>
    source
      .prepare(query)
      .pluck()
      .all(...values);
  const ordered = new Set();
  function add(table) {
    column('select "table" from pragma_foreign_key_list(?)', table)
      .filter(other => other !== table)
      .forEach(add);
    ordered.add(table);
  }
  column("select name from sqlite_schema where type = 'table'")
    .filter(name => !/^(sqlite|kysely)_/.test(name) && !isSearchTable(name))
    .forEach(add);
  return ordered;
}

function* rowsOf(source, table) {
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (!isSearchFact(table, row)) {
      yield row;
    }
  }
}

async function copyTable(source, target, table) {
  const name = sql.id(table);
  let copied = 0;
  // What a trigger would write is among the copied rows.
  await sql`alter table ${name} disable trigger user`.execute(target);
  for (const rows of batchesOf(rowsOf(source, table), BATCH_SIZE)) {
    const columns = sql.join(
      Object.keys(rows[0]).map(column => sql.id(column)),
    );
    await sql`insert into ${name} (${columns}) select ${columns}
      from json_populate_recordset(null::${name}, ${JSON.stringify(rows)})`.execute(
      target,
    );
    copied += rows.length;
  }
  await sql`alter table ${name} enable trigger user`.execute(target);
  await sql`analyze ${name}`.execute(target);
  return copied;
}

/** Copies every row from SQLite into the PostgreSQL transaction `target`, and counts them. */
export async function copyTables(source, target) {
  const lastIdOf = source
    .prepare('select seq from sqlite_sequence where name = ?')
    .pluck();
  let rows = 0;
  for (const table of tablesIn(source)) {
    rows += await copyTable(source, target, table).catch(error => {
      throw new SetupError(
        `The table "${table}" could not be copied, so nothing was moved: ${error.message}`,
      );
    });
    // Not the highest id: that of a deleted row must not come again.
    const lastId = lastIdOf.get(table);
    if (lastId) {
      await sql`select setval(pg_get_serial_sequence(${table}, 'id'), ${lastId})`.execute(
        target,
      );
    }
  }
  return rows;
}
