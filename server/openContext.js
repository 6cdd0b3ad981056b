import { randomBytes } from 'node:crypto';
import { createAccessTokens } from './accounts/accessTokens.js';
import { connect } from './db/connect.js';
import { refuseNarrowEncoding } from './db/encoding.js';
import { settleFact } from './db/facts.js';
import { migrate, migrationsOf, refuseNewer } from './db/migrate.js';
import { createMailer } from './jobs/mailer.js';
import { openHub } from './live/hub.js';
import { openPhotoStore } from './media/photoStore.js';
import { openGazetteer } from './places/gazetteer.js';
import { loadRates } from './rates.js';
import { SetupError } from './refusal.js';
import { prepareSearch } from './search/sync.js';
import { explainDatabaseError } from './setupErrors.js';

const WRONG_MODE = {
  local:
    'This database was made in local mode, where accounts are never verified. Give production its own DATA_DIR or DATABASE_URL.',
  production:
    'This database was made in production mode, and local mode would let anyone sign in to its accounts. Run "kitegear serve", or choose another DATA_DIR or DATABASE_URL.',
};

async function checkMode(ctx) {
  const mode = ctx.config.local ? 'local' : 'production';
  const madeIn = await settleFact(ctx, 'mode', mode);
  if (madeIn !== mode) {
    throw new SetupError(WRONG_MODE[madeIn]);
  }
}

// The checks come before the migrations, so that a refused database stays as it was.
async function prepareDatabase(ctx) {
  const done = await migrationsOf(ctx.db);
  await refuseNewer(done);
  if (done.length > 0) {
    await checkMode(ctx);
  } else {
    await refuseNarrowEncoding(ctx.db);
  }
  await migrate(ctx.db);
  await checkMode(ctx);
}

/** Opens everything that logic needs. Every logic function takes this context first. */
export async function openContext({ config, clock, log }) {
  const ctx = {
    config,
    clock,
    log,
    rates: await loadRates(config),
  };
  try {
    ctx.db = connect(config, log);
    await prepareDatabase(ctx);
    ctx.secret =
      config.authSecret ??
      (await settleFact(ctx, 'localSecret', randomBytes(32).toString('hex')));
    ctx.accessTokens = createAccessTokens(ctx.secret, clock);
    ctx.mailer = createMailer(config);
    ctx.photoStore = openPhotoStore(config);
    ctx.gazetteer = openGazetteer();
    ctx.hub = await openHub(config, log);
    await prepareSearch(ctx);
    return ctx;
  } catch (error) {
    await closeContext(ctx);
    throw explainDatabaseError(error, config);
  }
}

export async function closeContext({ hub, gazetteer, db }) {
  await hub?.close();
  gazetteer?.close();
  await db?.destroy();
}
