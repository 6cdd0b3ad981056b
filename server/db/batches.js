/** Cuts any iterable into arrays of up to `size` items, reading no further ahead. */
export function* batchesOf(items, size) {
  let batch = [];
  for (const item of items) {
    if (batch.push(item) === size) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
