import { sql } from 'kysely';
import { SetupError } from '../refusal.js';
import { isPostgres } from './connect.js';

// SQL_ASCII, the default on a host without a locale, keeps any bytes as they are.
const FULL_ENCODINGS = ['UTF8', 'SQL_ASCII'];

/** Refuses a database that cannot hold every character. */
export async function refuseNarrowEncoding(db) {
  if (!isPostgres(db)) {
    return;
  }
  const { rows } = await sql`show server_encoding`.execute(db);
  const encoding = rows[0].server_encoding;
  if (!FULL_ENCODINGS.includes(encoding)) {
    throw new SetupError(
      `The database at DATABASE_URL has the encoding ${encoding}, which cannot hold every character. Create one with UTF8.`,
    );
  }
}
