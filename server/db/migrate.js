import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import { SetupError } from '../refusal.js';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

/** Refuses a database that has had any migration that this release lacks. */
export async function refuseNewer(doneMigrations) {
  const known = await provider.getMigrations();
  if (doneMigrations.some(name => !(name in known))) {
    throw new SetupError(
      'This database was made by a newer release of Kite Gear. It was left untouched; run that release.',
    );
  }
}

/** The names of the migrations that a database has had, oldest first. */
export async function migrationsOf(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(table => table.name === 'kysely_migration')) {
    return [];
  }
  const rows = await db
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name')
    .execute();
  return rows.map(row => row.name);
}

/** Brings a database up to the migration named `last`, or to the newest. */
export async function migrate(db, last) {
  const migrator = new Migrator({ db, provider });
  const { error } = await (last
    ? migrator.migrateTo(last)
    : migrator.migrateToLatest());
  if (error) {
    throw error;
  }
}
