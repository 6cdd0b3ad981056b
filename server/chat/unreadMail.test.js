import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { openMailbox } from '../testing/mailbox.js';
import { say } from '../testing/socket.js';
import { UNREAD_MAIL_DELAY } from './unreadMail.js';

let mailbox;
let server;
let ana;
let ben;
let id;

before(async () => {
  mailbox = await openMailbox();
  server = await startServer({ SMTP_URL: mailbox.url });
});
after(() => Promise.all([server.close(), mailbox.close()]));
beforeEach(async () => {
  ana = await server.signUp();
  ben = await server.signUp({ displayName: 'Ben <b>' });
  const listing = await ana.publish({ title: 'Evo 9 {{url}}' });
  ({ id } = await ben.post('/conversations', { listingId: listing.id }));
  await say(server, ben, id, 'Still available?');
});

const read = seq => ana.post(`/conversations/${id}/read`, { seq });

async function mailsAfter(delays) {
  server.clock.advance(delays * UNREAD_MAIL_DELAY);
  await server.runJobs();
  return mailbox.to(ana.email);
}

test('unread messages bring one e-mail after a delay, and no more until they are read', async () => {
  await say(server, ben, id, 'Hello?');
  assert.equal((await mailsAfter(0.5)).length, 0);
  const [mail] = await mailsAfter(0.5);
  assert.equal(mail.subject, '2 new messages from Ben <b>');
  assert.ok(mail.text.includes('“Evo 9 {{url}}”'));
  assert.ok(mail.text.includes(`/app/messages/${id}`));
  assert.ok(mail.text.includes('/unsubscribe?'));

  await say(server, ben, id, 'Anyone?');
  assert.equal((await mailsAfter(2)).length, 1);
  await read(3);
  await say(server, ben, id, 'One more thing');
  assert.equal((await mailsAfter(1)).length, 2);
  assert.deepEqual(mailbox.to(ben.email), []);
});

test('a message behind a read one waits its own delay', async () => {
  await mailsAfter(0.75);
  await say(server, ben, id, 'And the bar?');
  await read(1);
  assert.equal((await mailsAfter(0.5)).length, 0);
  assert.equal((await mailsAfter(0.5)).length, 1);
});

test('the e-mail is in the language of its reader', async () => {
  await ana.patch('/me', { language: 'de' });
  assert.equal((await mailsAfter(1))[0].subject, 'Neue Nachricht von Ben <b>');
});

for (const [cause, act] of Object.entries({
  'the message is read': () => read(1),
  'the switch is off': () =>
    ana.patch('/me', { notifications: { messages: false } }),
  'the sender is blocked': () => ana.put(`/blocks/${ben.id}`),
  'the account is deleted': () => ana.delete('/me'),
})) {
  test(`no e-mail comes once ${cause}`, async () => {
    await act();
    assert.deepEqual(await mailsAfter(1), []);
  });
}
