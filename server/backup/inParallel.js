const WORKERS = 16;

/** Runs `work` on several of `items` at a time, reading no further ahead. The first failure ends it. */
export async function inParallel(items, work) {
  const queue = (async function* () {
    yield* items;
  })();
  const outcomes = await Promise.allSettled(
    Array.from({ length: WORKERS }, async () => {
      for await (const item of queue) {
        await work(item);
      }
    }),
  );
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
