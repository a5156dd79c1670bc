import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';

/**
 * Starts an SMTP server on loopback for the current test. It rejects the first `rejectionCount` mails that it receives,
 * and withholds each reply until the promise `replyGate` resolves.
 */
export async function startSmtpServer(addCleanup = onTestFinished) {
  const smtp = { acceptedMails: [], rejectedMails: [], rejectionCount: 0, replyGate: Promise.resolve() };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      const mail = { ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) };
      const isRejected = smtp.rejectedMails.length < smtp.rejectionCount;
      (isRejected ? smtp.rejectedMails : smtp.acceptedMails).push(mail);
      await smtp.replyGate;
      callback(isRejected ? new Error(`Mailbox <${mail.recipients[0]}> is unavailable`) : null);
    },
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer(url, 'Aste <avvisi@example.test>');
  addCleanup(() => {
    mailer[Symbol.dispose]();
    server.close();
  });
  return Object.assign(smtp, { url, mailer });
}
