// A backup is laid out like a DATA_DIR, with two more files: SHA256SUMS lists every
// other file as `sha256sum` does, and backup.json holds the checksum of that list.
import { createWriteStream } from 'node:fs';
import { open, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { VERSION } from '../config.js';
import { sqliteFileIn } from '../db/connect.js';
import { SetupError } from '../refusal.js';
import { checksumOf, photoFilesIn } from './files.js';
import { inParallel } from './inParallel.js';

const FORMAT = 1;
const MANIFEST = 'backup.json';
const CHECKSUMS = 'SHA256SUMS';

async function* checksumLines(folder) {
  const lineOf = async path =>
    `${await checksumOf(path)}  ${relative(folder, path)}\n`;
  yield lineOf(sqliteFileIn(folder));
  for await (const path of photoFilesIn(folder)) {
    yield lineOf(path);
  }
}

export async function writeManifest(folder, madeAt) {
  const list = join(folder, CHECKSUMS);
  await pipeline(
    checksumLines(folder),
    createWriteStream(list, { flush: true }),
  );
  const manifest = {
    format: FORMAT,
    release: VERSION,
    madeAt,
    checksum: await checksumOf(list),
  };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2), {
    flush: true,
  });
}

/** Every `{checksum, path}` that a backup lists. */
export async function* filesOfBackup(folder) {
  const list = await open(join(folder, CHECKSUMS));
  for await (const line of list.readLines()) {
    const [checksum, name] = line.split('  ');
    yield { checksum, path: join(folder, name) };
  }
}

const nullIfUnreadable = error =>
  error.code === 'ENOENT' || error instanceof SyntaxError
    ? null
    : Promise.reject(error);

/** Returns the manifest of a backup in which every file is as it was written, or refuses. */
export async function checkBackup(folder) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(nullIfUnreadable);
  if (!manifest?.format) {
    throw new SetupError(
      `${folder} is not a finished backup: it has no readable ${MANIFEST}.`,
    );
  }
  if (manifest.format > FORMAT) {
    throw new SetupError(
      `This backup was made by a newer release of Kite Gear. Restore it with ${manifest.release}.`,
    );
  }
  async function check({ checksum, path }) {
    const found = await checksumOf(path).catch(nullIfUnreadable);
    if (found !== checksum) {
      throw new SetupError(
        `The backup is damaged: ${path} ${found ? 'has changed' : 'is missing'}. Nothing was restored.`,
      );
    }
  }
  await check({ checksum: manifest.checksum, path: join(folder, CHECKSUMS) });
  await inParallel(filesOfBackup(folder), check);
  return manifest;
}
