import { buildLinkMail, type LinkMailTexts } from '../mail/link-mail.ts';
import type { ComposeMail } from '../mail/mail-queue.ts';
import { createLinkToken } from './link-tokens.ts';
import type { LinkPurpose } from './tables.ts';

const VERIFY_EMAIL_TEXTS: LinkMailTexts = {
  it: {
    subject: 'Conferma la tua e-mail',
    body: 'Conferma questo indirizzo per ricevere gli avvisi delle tue ricerche salvate. Il link vale 7 giorni.',
    action: 'Conferma l’indirizzo',
    footnote: 'Non hai creato tu un account su Aste? Ignora il messaggio: non riceverai avvisi.',
  },
  en: {
    subject: 'Confirm your e-mail address',
    body: 'Confirm this address to receive the alerts of your saved searches. The link is valid for 7 days.',
    action: 'Confirm address',
    footnote: 'Didn’t create an Aste account? Ignore this e-mail and you will receive no alerts.',
  },
};

const RESET_PASSWORD_TEXTS: LinkMailTexts = {
  it: {
    subject: 'Reimposta la tua password',
    body: 'Scegli una nuova password per il tuo account Aste. Il link vale un’ora e funziona una sola volta.',
    action: 'Scegli una nuova password',
    footnote: 'Non l’hai chiesto tu? Ignora il messaggio: la tua password resta la stessa.',
  },
  en: {
    subject: 'Reset your password',
    body: 'Choose a new password for your Aste account. The link is valid for one hour and works once.',
    action: 'Choose a new password',
    footnote: 'Didn’t ask for this? Ignore this e-mail and your password stays the same.',
  },
};

function createLinkMailComposer(purpose: LinkPurpose, appPath: string, texts: LinkMailTexts): ComposeMail {
  return async ({ db, now, site }, account) => {
    // The token is created at sending, so the job payload never holds it.
    const token = await createLinkToken(db, purpose, account.id, now());
    // A browser does not send the fragment, which keeps the token out of proxy logs.
    const url = `${site.public_url}${appPath}#token=${token}`;
    return buildLinkMail(texts[account.language], url);
  };
}

export const composeVerificationMail = createLinkMailComposer('verify_email', '/verify-email', VERIFY_EMAIL_TEXTS);
export const composeResetMail = createLinkMailComposer('reset_password', '/reset-password', RESET_PASSWORD_TEXTS);
