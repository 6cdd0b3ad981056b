import assert from 'node:assert/strict';
import { chanceFrom } from '../../server/demo/chance.js';
import { signUp } from '../../server/testing/client.js';
import { checkSearch } from './checkSearch.js';
import { createSeller } from './seller.js';
import { createTalker } from './talker.js';

/** For a local-mode server, which limits no rates. */
export const NO_POSTING_LIMITS = {
  MAX_POSTS_PER_DAY: 1_000_000,
  MAX_ACTIVE_LISTINGS: 1_000_000,
};

/** Three riders who sell, two of whom also chat, all at once. */
export async function gatherCrowd(server, seed) {
  const riders = await Promise.all([1, 2, 3].map(() => signUp(server)));
  const { id } = await riders[0].post('/conversations', {
    userId: riders[1].id,
  });
  const writers = [
    ...riders.map((rider, index) =>
      createSeller(rider, chanceFrom(`${seed} ${index}`)),
    ),
    ...riders.slice(0, 2).map(rider => createTalker(server, rider, id)),
  ];
  const figures = {
    listingWrites: 0,
    messages: 0,
    cutOff: 0,
    storedButUnanswered: 0,
  };

  async function check() {
    const results = await Promise.all(writers.map(writer => writer.check()));
    await checkSearch(
      server.visitor,
      results.flatMap(result => result.listings),
    );
    return results.filter(result => result.landed).length;
  }

  /** Everyone writes until a write fails. `strike` comes after `count` acknowledgements. */
  async function writeUntilStruck(count, strike) {
    let left = count;
    let struck;
    const failures = await Promise.all(
      writers.map(async writer => {
        for (;;) {
          const write = writer.nextWrite();
          const error = await write().then(
            () => null,
            failure => failure,
          );
          if (error) {
            assert.ok(struck, error);
            return { write, error };
          }
          figures[writer.counts] += 1;
          left -= 1;
          if (left === 0) {
            struck = strike();
          }
        }
      }),
    );
    await struck;
    return failures;
  }

  return {
    figures,
    /** One fault in mid-write, and the checks after `recover`. Returns the errors that it caused. */
    async suffer({ after, strike, recover }) {
      const failures = await writeUntilStruck(after, strike);
      await recover();
      // Before the retries too, since they could mend a half-made write.
      figures.storedButUnanswered += await check();
      await Promise.all(failures.map(({ write }) => write()));
      await check();
      figures.cutOff += failures.length;
      return failures.map(({ error }) => error);
    },
  };
}
