import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { HOUR } from '../../rules/limits.js';
import { withEmbedded } from '../backup/embedded.js';
import { answersOf, fillMarket } from '../testing/fullMarket.js';
import { startServer } from '../testing/harness.js';

const OWN_PATHS = [
  '/listings/facets',
  '/me/follows/listings',
  '/me/follows/new',
  '/me/listings?status=expired',
  '/me/listings/summary',
  '/me/matches',
  '/me/matches/unseen',
  '/me/ratings/pending',
];
const LONG_LIST = `in (${Array(200).fill('?')})`;
const WALKS = [
  /^SCAN (users|sessions|listings|uploads|saves|follows|blocks|ratings|reports|conversations|participants|messages|moderation_log|usage_events$)\b/,
  // Nearly every listing is active and unexpired.
  /listings_by_status_expires_at \(status=\?( AND expires_at>\?)?\)/,
];

// SQLite keeps no statistics here, so it plans for a few rows as it does for millions.
test('no everyday statement makes SQLite walk a large table', async t => {
  const server = await startServer({ DATABASE_URL: '' });
  t.after(() => server.close());
  const prepare = t.mock.method(Database.prototype, 'prepare');
  const market = await fillMarket(server);
  await answersOf(server, market);
  const { buyer, owner, moderator } = market.people;
  await Promise.all(OWN_PATHS.map(path => buyer.get(path)));
  await moderator.get('/moderation/usage');
  await owner.delete('/me');
  server.clock.advance(HOUR);
  await server.runJobs();

  // The plan of an insert lists checks of foreign keys that never run.
  const statements = prepare.mock.calls
    .map(call => call.arguments[0].replace(/in \([?, ]+\)/g, LONG_LIST))
    .filter(text => /^(select|update|delete)/.test(text));
  assert.ok(statements.length > 100);
  const walks = await withEmbedded(server.env.DATA_DIR, database =>
    statements.flatMap(text =>
      database
        .prepare(`explain query plan ${text}`)
        .all(text.match(/\?/g)?.fill(1) ?? [])
        .filter(({ detail }) => WALKS.some(walk => walk.test(detail)))
        .map(
          ({ detail }) => `${detail}: ${text.replaceAll(LONG_LIST, 'in (…)')}`,
        ),
    ),
  );
  assert.deepEqual(walks, []);
});
