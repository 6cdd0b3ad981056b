import { isPostgres } from './connect.js';

// Column builders for migrations. Times are integer milliseconds and flags are
// 0 or 1, so that both databases give the same values.

export const required = column => column.notNull();
export const startingAt = value => column => column.notNull().defaultTo(value);
export const referenceTo = table => column =>
  column.notNull().references(`${table}.id`);

/** Starts a table whose `id` counts up and is never reused. */
export function createNumberedTable(db, name) {
  const table = db.schema.createTable(name);
  return isPostgres(db)
    ? table.addColumn('id', 'bigserial', column => column.primaryKey())
    : table.addColumn('id', 'integer', column =>
        column.primaryKey().autoIncrement(),
      );
}

export const createIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
