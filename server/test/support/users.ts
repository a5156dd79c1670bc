import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { registerAccount, verifyEmail } from '@aste/domain/api/auth';
import { createApiClient } from './api-client.ts';

const MAIL_TIMEOUT_MS = 60_000;

/** Waits for mail number `index` (from 0) to `email` that links to `appPath`, and returns the token of that link. */
export async function waitForLinkToken(mailbox, email, appPath, index = 0) {
  const linkPattern = new RegExp(`${appPath}#token=(\\S+)`);
  const timeout = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  while (!timeout.aborted) {
    const mail = mailbox.mails.filter(({ recipient, text }) => recipient === email && linkPattern.test(text))[index];
    if (mail) return linkPattern.exec(mail.text)[1];
    await sleep(10);
  }
  throw new Error(`No mail with a ${appPath} link reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

export function createUserClient(origin, session) {
  return createApiClient(origin, { authorization: `Bearer ${session.access_token}` });
}

/** Registers a user through the API, and returns the credentials with a `call` and a `send` that are signed in. */
export async function addUser(origin, mailbox, { isVerified = true, ...fields } = {}) {
  const body = { email: `${randomUUID()}@example.test`, password: 'tre gatti sul tetto', language: 'en', ...fields };
  const { call } = createApiClient(origin);
  const session = await call(registerAccount, { body });
  const token = await waitForLinkToken(mailbox, session.account.email, '/verify-email');
  const confirmEmail = () => call(verifyEmail, { body: { token } });
  if (isVerified) await confirmEmail();
  return { ...body, ...createUserClient(origin, session), id: session.account.id, session, confirmEmail };
}
