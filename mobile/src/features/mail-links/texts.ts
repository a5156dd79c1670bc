import { defineTexts } from '../../i18n/texts.ts';

export const mailLinkTexts = defineTexts('mailLinks', {
  invalidLink: { it: 'Link scaduto o incompleto', en: 'This link has expired or is incomplete' },
  openPersonalArea: { it: 'Vai all’area personale', en: 'Open the personal area' },

  verifyTitle: { it: 'Conferma dell’e-mail', en: 'E-mail confirmation' },
  verified: { it: 'Indirizzo confermato', en: 'Address confirmed' },
  verifiedHint: { it: 'Ora puoi ricevere gli avvisi per e-mail.', en: 'You can now receive alerts by e-mail.' },
  verifyAgain: { it: 'Puoi chiederne uno nuovo dall’area personale.', en: 'Ask for a new one in the personal area.' },

  resetTitle: { it: 'Reimposta la password', en: 'Reset your password' },
  resetHint: {
    it: 'Dopo il cambio dovrai accedere di nuovo su ogni dispositivo.',
    en: 'After the change you will need to sign in again on every device.',
  },
  savePassword: { it: 'Salva la password', en: 'Save password' },
  passwordSaved: { it: 'Password cambiata', en: 'Password changed' },
  passwordSavedHint: { it: 'Ora puoi accedere con quella nuova.', en: 'You can now sign in with the new one.' },
  signIn: { it: 'Accedi', en: 'Sign in' },
  resetAgain: { it: 'Il link vale un’ora e si usa una sola volta.', en: 'A link works once, within one hour.' },
  requestLink: { it: 'Chiedi un nuovo link', en: 'Ask for a new link' },

  unsubscribeTitle: { it: 'Avvisi per e-mail', en: 'E-mail alerts' },
  unsubscribeQuestion: { it: 'Non vuoi più ricevere questo avviso?', en: 'Stop receiving this alert?' },
  unsubscribeHint: {
    it: 'Gli altri avvisi e ciò che hai salvato restano come sono.',
    en: 'Your other alerts and everything you saved stay as they are.',
  },
  unsubscribe: { it: 'Disattiva l’avviso', en: 'Turn off this alert' },
  unsubscribed: { it: 'Avvisi disattivati per «{{name}}»', en: 'Alerts for “{{name}}” are off' },
  alreadyOff: { it: 'Questo avviso non è più attivo', en: 'This alert is no longer active' },
  manageAlerts: {
    it: 'Puoi gestire gli avvisi dall’area personale.',
    en: 'You can manage alerts in the personal area.',
  },
});
