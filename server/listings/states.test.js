import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../rules/limits.js';
import { LISTING_STATES } from '../../rules/listingStates.js';
import { inTransaction } from '../db/transaction.js';
import { startServer } from '../testing/harness.js';
import { writeListings } from './writeListing.js';

// Written out here, so that a slip in the rules' own table is caught.
const ALLOWED = [
  'active>paused',
  'paused>active',
  'active>sold',
  'paused>sold',
  'expired>active',
  ...['active', 'paused', 'sold', 'expired', 'hidden'].map(
    status => `${status}>deleted`,
  ),
];

test('whatever an owner asks, only the allowed moves happen', async t => {
  const server = await startServer({
    MAX_POSTS_PER_DAY: '1000',
    MAX_ACTIVE_LISTINGS: '1000',
  });
  t.after(server.close);
  const owner = await server.signUp();
  const steps = fc.array(
    fc.constantFrom(
      ...LISTING_STATES,
      'active',
      'paused',
      'wait',
      'wait',
      'moderate',
    ),
    { minLength: 4, maxLength: 9 },
  );
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(steps, async asked => {
      const { id } = await owner.publish();
      let status = 'active';
      for (const step of asked) {
        if (step === 'wait') {
          server.clock.advance(61 * DAY);
          status = status === 'active' ? 'expired' : status;
        } else if (step === 'moderate') {
          await inTransaction(server.ctx, tx =>
            writeListings(tx, [Number(id)], { status: 'hidden' }),
          );
          status = 'hidden';
        } else {
          const move = `${status}>${step}`;
          const { body } = await owner.call('PATCH', `/listings/${id}`, {
            status: step,
          });
          const allowed = step === status || ALLOWED.includes(move);
          assert.equal(
            body.status ?? body.code,
            allowed ? step : 'state',
            move,
          );
          status = allowed ? step : status;
          seen.add(move);
        }
        const { body } = await owner.call('GET', `/listings/${id}`);
        assert.equal(
          body.status ?? body.code,
          status === 'deleted' ? 'not_found' : status,
        );
        if (status === 'deleted') {
          return;
        }
      }
    }),
    { seed: 7, numRuns: 120 },
  );
  assert.deepEqual(
    ALLOWED.filter(move => !seen.has(move)),
    [],
  );
});
