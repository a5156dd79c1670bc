import { defineTexts } from '../../i18n/texts.ts';

export const signInTexts = defineTexts('signIn', {
  title: { it: 'Accedi o registrati', en: 'Sign in or register' },
  signIn: { it: 'Accedi', en: 'Sign in' },
  register: { it: 'Registrati', en: 'Register' },
  createAccount: { it: 'Crea l’account', en: 'Create account' },
  password: { it: 'Password', en: 'Password' },

  general: { it: 'Segui le aste che ti interessano', en: 'Follow the auctions you care about' },
  favourite: { it: 'Tieni d’occhio questo immobile', en: 'Keep an eye on this property' },
  saveSearch: { it: 'Ricevi le nuove aste per e-mail', en: 'Get new auctions by e-mail' },
  contact: { it: 'Un ultimo passo per inviare', en: 'One last step to send it' },
  saveLimit: { it: 'Salva il tuo limite', en: 'Save your limit' },
  planStep: { it: 'Tieni traccia del tuo piano', en: 'Keep track of your plan' },
  expired: { it: 'La sessione è scaduta', en: 'Your session has expired' },
  benefits: {
    it: 'Con un account gratuito salvi preferiti e ricerche, e scrivi ai nostri specialisti.',
    en: 'A free account keeps your favourites and searches, and lets you write to our specialists.',
  },
  contactHint: {
    it: 'Il tuo messaggio parte appena accedi o ti registri.',
    en: 'Your message is sent as soon as you sign in or register.',
  },
  expiredHint: { it: 'Accedi di nuovo per continuare.', en: 'Sign in again to continue.' },

  invalidCredentials: { it: 'E-mail o password non corretta', en: 'Incorrect e-mail or password' },
  emailTaken: {
    it: 'Esiste già un account con questa e-mail: scegli Accedi',
    en: 'An account with this e-mail exists; choose Sign in',
  },
  privacy: { it: 'Come trattiamo i tuoi dati', en: 'How we handle your data' },
  registered: { it: 'Account creato. Controlla la tua e-mail.', en: 'Account created. Check your e-mail.' },

  forgotPassword: { it: 'Password dimenticata?', en: 'Forgot your password?' },
  resetHint: {
    it: 'Ti mandiamo un link per sceglierne una nuova.',
    en: 'We will send you a link to choose a new one.',
  },
  sendLink: { it: 'Invia il link', en: 'Send the link' },
  linkSent: { it: 'Controlla la tua e-mail', en: 'Check your e-mail' },
  linkSentHint: {
    it: 'Se {{email}} ha un account, riceverà un link valido per un’ora.',
    en: 'If {{email}} has an account, it will get a link that works for one hour.',
  },
  backToSignIn: { it: 'Torna ad Accedi', en: 'Back to sign-in' },
});
