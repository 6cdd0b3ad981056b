import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { MINUTE } from '../../rules/limits.js';

const MAPPED_BYTES = 2 ** 31;
// SQLite maps at most 2 GB, and the newest listings lie at the file's end.
const CACHED_KILOBYTES = 2 ** 16;
const KEPT_LOG_BYTES = 2 ** 26;
// A new connection plans every statement again, and is slow until it has mapped the shared buffers.
const KEPT_IDLE_MS = 30 * MINUTE;

export const sqliteFileIn = dataDir => join(dataDir, 'kitegear.sqlite');

// SQLite can roll back a half-done migration, though Kysely assumes it cannot.
class AtomicSqliteDialect extends SqliteDialect {
  createAdapter() {
    return Object.defineProperty(
      new SqliteAdapter(),
      'supportsTransactionalDdl',
      { value: true },
    );
  }
}

function sqliteDialect(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFileIn(dataDir));
  database.pragma('journal_mode = WAL');
  // In WAL mode, only FULL syncs every commit.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma(`mmap_size = ${MAPPED_BYTES}`);
  database.pragma(`cache_size = -${CACHED_KILOBYTES}`);
  // A rebuild of the search tables would otherwise leave a log as large as they are.
  database.pragma(`journal_size_limit = ${KEPT_LOG_BYTES}`);
  const statements = new LRUCache({
    max: 500,
    memoMethod: text => database.prepare(text),
  });
  return new AtomicSqliteDialect({
    database: {
      prepare: text => statements.memo(text),
      close: () => database.close(),
    },
  });
}

/** The settings of every connection to PostgreSQL. */
export const postgresOptions = connectionString => ({
  connectionString,
  connectionTimeoutMillis: 5000,
  // To one who only waits, nothing but probes shows that the host is gone.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

function postgresDialect(connectionString, log) {
  // Ids, times and counts all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    ...postgresOptions(connectionString),
    types,
    idleTimeoutMillis: KEPT_IDLE_MS,
  });
  // A connection that breaks while in use also fails its query, which reports it.
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('error', error =>
    log.warn({ err: error }, 'an idle database connection broke'),
  );
  return new PostgresDialect({ pool });
}

export function connect({ databaseUrl, dataDir }, log) {
  return new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl, log)
      : sqliteDialect(dataDir),
  });
}

export const isPostgres = db =>
  db.getExecutor().adapter instanceof PostgresAdapter;
