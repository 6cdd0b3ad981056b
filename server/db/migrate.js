import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import { SetupError } from '../refusal.js';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError(
      'This database was made by a newer release of Kite Gear. It was left untouched; run that release.',
    );
  }
  if (error) {
    throw error;
  }
}
