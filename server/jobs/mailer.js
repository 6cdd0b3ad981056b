import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = {
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

export const mailFolderIn = dataDir => join(dataDir, 'mail');

/**
 * Whether a failed `send` was refused for good because of its address. Codes 530
 * and 5.7.x are about the sender's rights, which the operator can mend.
 */
export const isAddressRefused = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  !/^(530|\d+[ -]5\.7\.)/.test(response);

/** Sends plain-text mail over SMTP. Local mode without SMTP_URL saves it as .eml files. */
export function createMailer({ smtpUrl, mailFrom, dataDir }) {
  const transport = nodemailer.createTransport(
    smtpUrl
      ? { url: smtpUrl, ...SMTP_TIMEOUTS }
      : { streamTransport: true, buffer: true },
  );
  return {
    async send({ to, subject, text, headers }) {
      const { message } = await transport.sendMail({
        from: mailFrom,
        to: { address: to, name: '' },
        subject,
        text,
        headers,
      });
      if (!smtpUrl) {
        const folder = mailFolderIn(dataDir);
        await mkdir(folder, { recursive: true });
        await writeFile(
          join(folder, `${Date.now()}-${randomUUID()}.eml`),
          message,
        );
      }
    },
  };
}
