import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../settings.ts';
import type { Mailer } from './mailer.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Creates a mailer over a pool of SMTP connections. Disposing of it closes them. */
export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  connectTimeoutMs = CONNECT_TIMEOUT_MS,
): Mailer & Disposable {
  const url = new URL(smtpUrl);
  const transport = createTransport({
    pool: true,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopbackUrl(url),
    // A relay on loopback often offers STARTTLS with a certificate that cannot be verified.
    ignoreTLS: isLoopbackUrl(url),
    dnsTimeout: connectTimeoutMs,
    connectionTimeout: connectTimeoutMs,
    greetingTimeout: connectTimeoutMs,
    socketTimeout: SOCKET_TIMEOUT_MS,
    // Callers count the attempts, so the pool must not resend after a dropped connection.
    maxRequeues: 0,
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
