import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { UNREAD_MAIL_DELAY } from '../../server/chat/unreadMail.js';
import { signUpByMail } from '../../server/testing/client.js';
import {
  openMailbox,
  productionSettings,
} from '../../server/testing/mailbox.js';
import { say } from '../../server/testing/socket.js';
import { until } from '../../server/testing/until.js';
import { assertOutage, startVictim } from './victim.js';

test('the mail server goes away and comes back', async t => {
  let mailbox = await openMailbox();
  await mailbox.close();
  t.after(() => mailbox.close());
  const server = await startVictim(t, productionSettings(mailbox), {
    mode: 'production',
  });
  const email = 'ana@test.example';
  const askForCode = () =>
    server.visitor.call('POST', '/auth/code/request', { email });

  await t.test('a rider who asks for a code hears why none comes', async () => {
    // More often than the hourly limit, which failed mail must not use up.
    for (let tries = 0; tries < 7; tries += 1) {
      assertOutage(await askForCode(), /e-mail could not be sent/);
    }
  });

  await t.test(
    'also when the mail server connects and stays silent',
    async () => {
      const silent = createServer().listen(mailbox.port, '127.0.0.1');
      await once(silent, 'listening');
      const answer = await askForCode().finally(() => silent.close());
      assertOutage(answer, /e-mail could not be sent/);
    },
  );

  await t.test(
    'sign-in works once it is back, and a notification waits for it',
    async () => {
      mailbox = await openMailbox(mailbox.port);
      const ana = await signUpByMail(server, mailbox, { email });
      const ben = await signUpByMail(server, mailbox);
      await mailbox.close();

      const { id } = await ana.post('/conversations', { userId: ben.id });
      await say(server, ana, id, 'Is the wind up?');
      await server.advanceClock(UNREAD_MAIL_DELAY);
      await until('the failure to be logged', () =>
        server.output().includes('"job":"mailUnread"'),
      );
      mailbox = await openMailbox(mailbox.port);
      await until('the mail', () => mailbox.mails.length > 0);
      assert.deepEqual(
        mailbox.mails.map(mail => mail.to.text),
        [ben.email],
      );
    },
  );
});
