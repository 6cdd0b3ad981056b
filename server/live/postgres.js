import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { postgresOptions } from '../db/connect.js';

const CHANNEL = 'kitegear';
// NOTIFY takes under 8000 bytes, and a message can be longer.
const PIECE_LENGTH = 7000;
const RECONNECT_DELAY = 500;

/** PostgreSQL delivers one transaction's pieces together and in order, at its commit. */
export async function notifyPostgres(db, topic, detail) {
  const encoded = Buffer.from(JSON.stringify([topic, detail])).toString(
    'base64',
  );
  // PostgreSQL drops a payload that repeats within a transaction.
  const unique = randomUUID();
  for (let start = 0; start < encoded.length; start += PIECE_LENGTH) {
    const end = start + PIECE_LENGTH;
    const payload = `${unique}${start} ${end < encoded.length ? 'more' : 'last'} ${encoded.slice(start, end)}`;
    await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(db);
  }
}

/** Feeds `hub` from the channel, reconnecting as needed. Returns a function that stops it. */
export async function listenToPostgres(connectionString, hub, log) {
  let client;
  let retry;
  let stopped = false;

  async function listen() {
    let pieces = '';
    client = new pg.Client(postgresOptions(connectionString));
    client.on('error', error =>
      log.warn({ err: error }, 'the event channel broke'),
    );
    client.on('notification', ({ payload }) => {
      const [, position, piece] = payload.split(' ');
      pieces += piece;
      if (position === 'last') {
        const [topic, detail] = JSON.parse(Buffer.from(pieces, 'base64'));
        pieces = '';
        hub.emit(topic, detail);
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`).catch(async error => {
      await client.end();
      throw error;
    });
    client.once('end', listenAgain);
  }

  function listenAgain() {
    if (!stopped) {
      retry = setTimeout(
        () => listen().then(() => hub.emit('gap'), listenAgain),
        RECONNECT_DELAY,
      );
    }
  }

  await listen();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
