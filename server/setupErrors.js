import { isOutage } from './db/outage.js';
import { SetupError } from './refusal.js';

// Sign-in, an unknown database and missing rights; a full, locked or broken file.
const DATABASE_CODES =
  /^(28...|3D000|42501|SQLITE_(CANTOPEN|NOTADB|CORRUPT|READONLY).*)$/;
// The pg driver gives these no code.
const DATABASE_MESSAGES = /SASL|SSL|certificate|timeout expired/;

/** A fault of the database as one line that names the setting. Any other error stays as it is. */
export function explainDatabaseError(error, { databaseUrl, dataDir }) {
  const isKnown =
    error.syscall ||
    isOutage(error) ||
    DATABASE_CODES.test(error.code) ||
    DATABASE_MESSAGES.test(error.message);
  if (!isKnown || error instanceof SetupError) {
    return error;
  }
  // Never the whole URL, which holds the password.
  const where = databaseUrl
    ? `at ${new URL(databaseUrl).host} (DATABASE_URL)`
    : `in ${dataDir} (DATA_DIR)`;
  return new SetupError(
    `The database ${where} cannot be used: ${error.message || error.code}`,
  );
}

export function explainListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE') {
    return new SetupError(
      `Port ${port} on ${host} is in use. Stop what is running there, or set PORT.`,
    );
  }
  return error.syscall
    ? new SetupError(`HOST and PORT cannot be used: ${error.message}`)
    : error;
}
