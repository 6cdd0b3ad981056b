import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPostgres } from '../../scripts/postgres.js';
import { CLOSE } from '../../server/chat/link.js';
import { UNREAD_MAIL_DELAY } from '../../server/chat/unreadMail.js';
import { signUp } from '../../server/testing/client.js';
import { openMailbox } from '../../server/testing/mailbox.js';
import { connectSocket, say } from '../../server/testing/socket.js';
import { NOT_FOREVER, until } from '../../server/testing/until.js';
import { gatherCrowd, NO_POSTING_LIMITS } from './crowd.js';
import { assertOutage, startVictim } from './victim.js';

test('PostgreSQL restarts under a running server', NOT_FOREVER, async t => {
  const postgres = await startPostgres();
  t.after(postgres.stop);
  const mailbox = await openMailbox();
  t.after(mailbox.close);
  const server = await startVictim(t, {
    ...NO_POSTING_LIMITS,
    DATABASE_URL: postgres.url,
    SMTP_URL: mailbox.url,
  });
  const [ana, ben] = [await signUp(server), await signUp(server)];
  const { id } = await ana.post('/conversations', { userId: ben.id });
  const crowd = await gatherCrowd(server, process.env.FAULT_SEED);

  for (const [way, mode] of Object.entries({
    stop: 'fast',
    crash: 'immediate',
  })) {
    await t.test(
      `a ${way} in mid-write is refused clearly, and loses nothing`,
      async () => {
        const idle = await connectSocket(server, ana);
        const errors = await crowd.suffer({
          after: 30,
          strike: () => postgres.halt(mode),
          async recover() {
            for (const path of ['/health', '/listings', '/me']) {
              assertOutage(await ana.call('GET', path), /unavailable/);
            }
            const answer = await idle.send({
              conversationId: id,
              text: 'Hello?',
            });
            assert.equal(answer.code, 'unavailable');
            await postgres.resume();
            assert.equal(await idle.closed, CLOSE.catchUp[0]);
          },
        });
        errors.forEach(error =>
          assert.match(error.message, /"code":"unavailable"/),
        );
      },
    );
  }

  await t.test('live events flow again', async () => {
    const listener = await connectSocket(server, ben);
    const message = await say(server, ana, id, 'Back again');
    assert.deepEqual(await listener.next('message:new'), message);
    await listener.close();
  });

  await t.test('a job that falls due in the outage runs after it', async () => {
    await postgres.halt();
    const logged = server.output().length;
    await server.advanceClock(UNREAD_MAIL_DELAY);
    await until('the job runner to notice', () =>
      server.output().includes('jobs could not be read', logged),
    );
    await postgres.resume();
    await until('the mail', () => mailbox.to(ben.email).length > 0);
    assert.equal(mailbox.to(ben.email).length, 1);
  });
});
