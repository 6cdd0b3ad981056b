import { sql } from 'kysely';
import { connect } from '../db/connect.js';
import { refuseNarrowEncoding } from '../db/encoding.js';
import { migrate, migrationsOf, refuseNewer } from '../db/migrate.js';
import { diskStore } from '../media/diskStore.js';
import { fileNamesOf, openPhotoStore } from '../media/photoStore.js';
import { SetupError } from '../refusal.js';
import { explainDatabaseError } from '../setupErrors.js';
import { copyPhoto, refuseWithoutPhotos } from './copyPhoto.js';
import { copyTables, isSearchTable } from './copyTables.js';
import { migrationsIn, uploadsIn, withEmbedded } from './embedded.js';
import { inParallel } from './inParallel.js';

/** Keeps every other process out until `source` is closed. Even an idle server holds the file. */
function lockOut(source) {
  source.pragma('busy_timeout = 0');
  source.pragma('locking_mode = EXCLUSIVE');
  try {
    source.exec('begin exclusive');
  } catch (error) {
    throw error.code === 'SQLITE_BUSY'
      ? new SetupError(
          'The embedded database is in use. Stop the server first, or its next writes would be left behind.',
        )
      : error;
  }
}

// Tables without rows may be there: a failed move leaves them.
async function refuseFilled(target) {
  await refuseNewer(await migrationsOf(target));
  for (const {
    schema,
    name,
    isView,
  } of await target.introspection.getTables()) {
    if (!isView && !isSearchTable(name)) {
      const { rows } =
        await sql`select 1 from ${sql.id(schema, name)} limit 1`.execute(
          target,
        );
      if (rows.length > 0) {
        throw new SetupError(
          `The database at DATABASE_URL is not empty: "${name}" has rows. Nothing was moved; create a new database.`,
        );
      }
    }
  }
}

async function copyPhotosToS3(source, config) {
  const [disk, s3] = [diskStore(config.dataDir), openPhotoStore(config)];
  const counts = { photos: 0, lostPhotos: 0 };
  await inParallel(uploadsIn(source), async upload => {
    // The embedded server may have kept its photos in S3 already.
    if (
      (await copyPhoto(upload, disk, s3)) ||
      (await s3.get(fileNamesOf(upload.key).thumb))
    ) {
      counts.photos += 1;
    } else if (upload.purpose !== null) {
      counts.lostPhotos += 1;
    }
  });
  refuseWithoutPhotos(counts);
  return counts;
}

async function copyInstallation(source, target, config) {
  await refuseFilled(target);
  await refuseNarrowEncoding(target);
  const counts = config.s3 && (await copyPhotosToS3(source, config));
  // The source is never migrated, so the target starts out as old as it is.
  await migrate(target, migrationsIn(source).at(-1));
  const rows = await target.transaction().execute(tx => copyTables(source, tx));
  await migrate(target);
  return { rows, ...counts };
}

/**
 * Copies a stopped embedded installation to an empty PostgreSQL, all rows or none,
 * and its photos to S3 if that is set. Returns `{rows, photos?, lostPhotos?}`.
 */
export async function moveToPostgres(config) {
  if (!config.databaseUrl) {
    throw new SetupError(
      'Set DATABASE_URL to the empty PostgreSQL database to move to.',
    );
  }
  return withEmbedded(config.dataDir, async source => {
    lockOut(source);
    // A broken connection fails the next query, which reports it.
    const target = connect(config, { warn() {} });
    try {
      return await copyInstallation(source, target, config);
    } catch (error) {
      throw explainDatabaseError(error, config);
    } finally {
      await target.destroy();
    }
  });
}
