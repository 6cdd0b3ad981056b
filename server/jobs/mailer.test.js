import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../rules/limits.js';
import { startServer } from '../testing/harness.js';
import { openMailbox } from '../testing/mailbox.js';

const NO_SUCH_USER = '550 5.1.1 No such user';
const NO_RELAYING = '554 5.7.1 Relay access denied';

/** A follower with news, whose address the mail server answers with `refusal`. */
async function refusedFollower(t, refusal) {
  const mailbox = await openMailbox();
  const server = await startServer({
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'silent',
  });
  t.after(() => server.close().then(mailbox.close));
  const [shop, follower] = [await server.signUp(), await server.signUp()];
  await follower.put(`/follows/${shop.id}`);
  await shop.publish();
  await server.runJobs();

  async function passAnHour() {
    server.clock.advance(HOUR);
    await server.runJobs();
  }
  mailbox.refusals.set(follower.email, refusal);
  await passAnHour();
  const { email } = follower;
  const signIn = await server.visitor.call('POST', '/auth/code/request', {
    email,
  });
  mailbox.refusals.clear();
  await passAnHour();
  return { signIn, mails: mailbox.to(email) };
}

test('mail to an address that does not exist is not tried again', async t => {
  const { signIn, mails } = await refusedFollower(t, NO_SUCH_USER);
  assert.deepEqual([signIn.status, mails.length], [400, 0]);
});

test('a mail server that will not relay is an outage, and no fault of the address', async t => {
  const { signIn, mails } = await refusedFollower(t, NO_RELAYING);
  assert.deepEqual([signIn.status, mails.length], [503, 1]);
});
