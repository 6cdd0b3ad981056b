import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../db/connect.js';
import { refuseNewer } from '../db/migrate.js';
import { SetupError } from '../refusal.js';

/** The names of the migrations that an embedded database has had, oldest first. */
export const migrationsIn = database =>
  database
    .prepare('select name from kysely_migration order by name')
    .pluck()
    .all();

/** Runs `work` on the embedded database of `dataDir`, which is neither made nor migrated. */
export async function withEmbedded(dataDir, work) {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) {
    throw new SetupError(
      `${dataDir} holds no Kite Gear database. Set DATA_DIR to the server's folder.`,
    );
  }
  const database = new Database(file);
  try {
    await refuseNewer(migrationsIn(database));
    return await work(database);
  } finally {
    database.close();
  }
}

/** Every upload as `{key, purpose}`, newest first. `purpose` is null until it is attached. */
export const uploadsIn = database =>
  database
    .prepare('select key, purpose from uploads order by rowid desc')
    .iterate();

/** A function that says whether the database has an upload with this key. */
export function uploadFinder(database) {
  const find = database.prepare('select 1 from uploads where key = ?');
  return key => Boolean(find.get(key));
}
