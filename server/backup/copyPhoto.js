import { fileNamesOf } from '../media/photoStore.js';
import { SetupError } from '../refusal.js';

const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

/** Copies both files of an upload to another store. Returns false, with none copied, if one is not there. */
export async function copyPhoto({ key, purpose }, from, to) {
  const names = Object.values(fileNamesOf(key));
  const files = await Promise.all(names.map(name => from.get(name)));
  // An upload's row comes before its files, so an unattached one may be half written.
  const isThere = bytes =>
    bytes && (purpose !== null || bytes.subarray(-2).equals(END_OF_JPEG));
  if (!files.every(isThere)) {
    return false;
  }
  for (const [index, name] of names.entries()) {
    await to.put(name, files[index]);
  }
  return true;
}

/** A few lost photos must not prevent a copy; all of them lost means a wrong setting. */
export function refuseWithoutPhotos({ photos, lostPhotos }) {
  if (photos === 0 && lostPhotos > 0) {
    throw new SetupError(
      `None of the ${lostPhotos} photos was found. Set DATA_DIR and S3_URL as the server has them.`,
    );
  }
}
