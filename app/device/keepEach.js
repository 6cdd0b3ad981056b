/**
 * Runs `keep` on each picked file, one at a time, as each takes some 50 MB to decode.
 * Gives `{photos, leftOut}`. If every file fails, it throws the first reason.
 */
export async function keepEach(originals, keep) {
  const photos = [];
  const failures = [];
  for (const original of originals) {
    await keep(original).then(
      photo => photos.push(photo),
      error => failures.push(error),
    );
  }
  if (photos.length === 0 && failures.length > 0) {
    throw failures[0];
  }
  return { photos, leftOut: failures.length };
}
