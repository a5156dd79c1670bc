import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../settings.ts';
import type { Mailer } from './mailer.ts';

/** Covers the DNS lookup, the connection, the greeting and STARTTLS. */
const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Creates a mailer over a pool of SMTP connections. Disposing of it closes them. */
export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  connectTimeoutMs = CONNECT_TIMEOUT_MS,
): Mailer & Disposable {
  const isLoopback = isLoopbackUrl(new URL(smtpUrl));
  const transport = createTransport({
    url: smtpUrl,
    // When a connection closes, the pool moves its mail to a new one only if no byte of that mail was sent.
    pool: true,
    requireTLS: !isLoopback,
    // A relay on loopback often offers STARTTLS with a certificate that cannot be verified.
    ignoreTLS: isLoopback,
    connectionTimeout: connectTimeoutMs,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async send(recipient, subject, html, { text, messageId, unsubscribeUrl } = {}) {
      const headers = unsubscribeUrl
        ? {
            // Some receivers ignore this header when it is folded.
            'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : undefined;
      // A string in `to` would be parsed as a list of addresses.
      await transport.sendMail({ from, to: { name: '', address: recipient }, subject, html, text, messageId, headers });
    },
    [Symbol.dispose]: () => transport.close(),
  };
}
