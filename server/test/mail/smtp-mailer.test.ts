import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { MailDeliveryError } from '../../src/mail/send-mail.ts';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';

function createSmtpError(responseCode, text) {
  return Object.assign(new Error(text), { responseCode });
}

/** Starts an SMTP server with the given handlers, and returns a function that sends it one mail. */
async function connectMailer(handlers, credentials = '') {
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = createSmtpMailer(`smtp://${credentials}127.0.0.1:${listener.address().port}`, 'avvisi@example.test');
  onTestFinished(() => {
    mailer[Symbol.dispose]();
    server.close();
  });
  return { server, sendMail: () => mailer.send('anna@example.test', 'Subject', '<p>Body</p>') };
}

test('the credentials in SMTP_URL are percent-decoded', async () => {
  const logins = [];
  function onAuth({ username, password }, _session, callback) {
    logins.push({ username, password });
    callback(null, { user: username });
  }
  const { sendMail } = await connectMailer({ onAuth }, 'avvisi%40example.test:p%2Fw%25@');

  await sendMail();

  expect(logins).toEqual([{ username: 'avvisi@example.test', password: 'p/w%' }]);
});

test('no mail fails at a server that allows one mail per connection', async () => {
  let refusalCount = 0;
  function onMailFrom(_address, { transaction }, callback) {
    if (transaction === 1) return callback();
    refusalCount += 1;
    callback(createSmtpError(421, 'Too many messages on this connection'));
  }
  const { sendMail } = await connectMailer({ onMailFrom });

  for (let mailCount = 0; mailCount < 3; mailCount++) await sendMail();

  expect(refusalCount).toBeGreaterThan(0);
});

test('the mailer does not send a mail again when the connection closes before the reply', async () => {
  let receivedCount = 0;
  async function onData(stream) {
    await stream.toArray();
    receivedCount += 1;
    for (const connection of server.connections) connection.close();
  }
  const { server, sendMail } = await connectMailer({ onData });

  await expect(sendMail()).rejects.toThrow('Connection closed');

  expect(receivedCount).toBe(1);
});

test.each([
  [550, '5.1.1 No such user', true],
  [554, '5.7.1 Relay access denied', false],
  [450, '4.1.1 Address not yet verified', false],
])('the reply "%i %s" means that the recipient is unknown: %s', async (responseCode, text, isRecipientUnknown) => {
  const onRcptTo = (_address, _session, callback) => callback(createSmtpError(responseCode, text));
  const { sendMail } = await connectMailer({ onRcptTo });

  expect(await sendMail().catch((error) => new MailDeliveryError(error))).toMatchObject({ isRecipientUnknown });
});
