import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP listener. A mail is in `mails` by the time its sender hears that it
 * was taken. `refusals` maps an address to the reply that it gets, such as "550 Gone".
 */
export async function openMailbox(port = 0) {
  const mails = [];
  const refusals = new Map();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      const reply = refusals.get(address);
      done(
        reply &&
          Object.assign(new Error(reply.slice(4)), {
            responseCode: Number(reply.slice(0, 3)),
          }),
      );
    },
    onData(stream, session, done) {
      simpleParser(stream).then(mail => {
        mails.push(mail);
        done();
      }, done);
    },
  });
  // Tests kill senders in mid-sentence.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const { port: boundPort } = smtp.server.address();
  const to = address =>
    mails.filter(mail => mail.to.value[0].address === address);
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    mails,
    refusals,
    to,
    codeFor: address => /\d{6}/.exec(to(address).at(-1).text)[0],
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

/** The settings that production mode needs, with mail going to `mailbox`. */
export const productionSettings = mailbox => ({
  PUBLIC_URL: 'https://gear.example',
  AUTH_SECRET: 'a secret that is only used in tests',
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Kite Gear <mail@gear.example>',
});
