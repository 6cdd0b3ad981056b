import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { connect } from '../db/connect.js';
import { createStorage, startServer } from './harness.js';

/** Empty storage that goes when the test ends: embedded, or on the PostgreSQL at `postgresUrl`. */
export async function storageFor(t, postgresUrl = null, encoding) {
  const storage = await createStorage(postgresUrl, encoding);
  t.after(() => storage.remove());
  return { DATABASE_URL: '', ...storage.settings };
}

/** Runs `work` on a server whose clock stands at `time`, so that no job changes what is compared. */
export async function withServer(settings, time, work) {
  const server = await startServer({
    PUBLIC_URL: 'https://gear.example',
    ...settings,
  });
  server.clock.hold();
  server.clock.advance(time - server.clock.now());
  try {
    return await work(server);
  } finally {
    await server.close();
  }
}

/** Runs `work` on the database that these settings name, without migrating it. */
export async function withDatabase({ DATABASE_URL, DATA_DIR }, work) {
  const db = connect({ databaseUrl: DATABASE_URL, dataDir: DATA_DIR }, console);
  return work(db).finally(() => db.destroy());
}

/** Every row by table, in an order that is the same on both databases. Search is left out. */
export async function rowsIn(db) {
  const text = row => JSON.stringify(Object.entries(row).sort());
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    if (!name.startsWith('search_')) {
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = rows
        .filter(
          row => name !== 'installation' || !row.name.startsWith('search'),
        )
        .sort((one, other) => (text(one) < text(other) ? -1 : 1));
    }
  }
  return tables;
}

/** The bytes of every file under a folder, by path. */
export async function filesIn(folder) {
  const files = {};
  for (const entry of await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (entry.isFile()) {
      const path = join(entry.parentPath, entry.name);
      files[relative(folder, path)] = await readFile(path);
    }
  }
  return files;
}
