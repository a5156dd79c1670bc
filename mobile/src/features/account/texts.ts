import { defineTexts } from '../../i18n/texts.ts';

export const accountTexts = defineTexts('account', {
  title: { it: 'Account', en: 'Account' },
  email: { it: 'E-mail', en: 'E-mail' },
  phone: { it: 'Telefono', en: 'Phone' },
  noPhone: { it: 'Non indicato', en: 'Not set' },
  phoneHint: {
    it: 'Lo trovi già scritto quando contatti uno specialista',
    en: 'It is filled in when you contact a specialist',
  },
  save: { it: 'Salva', en: 'Save' },
  changePassword: { it: 'Cambia password', en: 'Change password' },
  passwordChanged: {
    it: 'Password cambiata. Sugli altri dispositivi dovrai accedere di nuovo.',
    en: 'Password changed. Your other devices are signed out.',
  },
  exportData: { it: 'Scarica i miei dati', en: 'Export my data' },
  exportFileName: { it: 'aste-i-miei-dati.json', en: 'aste-my-data.json' },
  signOut: { it: 'Esci', en: 'Sign out' },
  offline: {
    it: 'Offline non puoi modificare l’account o uscire',
    en: 'Account changes and sign-out need a connection',
  },
  language: { it: 'Lingua', en: 'Language' },
  mailLanguageUnchanged: {
    it: 'Le e-mail restano nella lingua di prima. Sceglila di nuovo più tardi.',
    en: 'E-mails stay in the previous language. Choose it again later.',
  },
  help: { it: 'Aiuto e informazioni', en: 'Help and information' },
  askExpert: { it: 'Chiedi a un esperto', en: 'Ask an expert' },
  guide: { it: 'Come funziona un’asta', en: 'How an auction works' },
  privacy: { it: 'Informativa sulla privacy', en: 'Privacy notice' },
  about: { it: 'Chi siamo', en: 'About' },

  confirmTitle: { it: 'Conferma la tua e-mail', en: 'Confirm your e-mail' },
  confirmHint: {
    it: 'Gli avvisi partono quando apri il link inviato a {{email}}.',
    en: 'Alerts start once you open the link sent to {{email}}.',
  },
  resend: { it: 'Invia di nuovo', en: 'Resend the link' },
  resent: { it: 'Link inviato. Controlla anche lo spam.', en: 'Link sent. Check your spam folder too.' },

  deleteAccount: { it: 'Elimina account', en: 'Delete account' },
  deleteWarning: { it: 'Non si può annullare', en: 'This cannot be undone' },
  deleteWarningHint: {
    it: 'L’eliminazione del tuo account Aste è immediata.',
    en: 'Your Aste account is deleted at once.',
  },
  erased: { it: 'Che cosa eliminiamo', en: 'What we delete' },
  erasedHint: {
    it: 'E-mail, telefono e password; preferiti e note; ricerche salvate e avvisi; il testo delle tue richieste e delle risposte.',
    en: 'Your e-mail, phone and password; favourites and notes; saved searches and alerts; the text of your requests and their replies.',
  },
  kept: { it: 'Che cosa resta', en: 'What remains' },
  keptHint: {
    it: 'Solo data, stato e immobile di ogni richiesta, senza alcun legame con te.',
    en: 'Only the date, status and property of each request, with no link to you.',
  },
  confirmationWord: { it: 'Scrivi ELIMINA per confermare', en: 'Type DELETE to confirm' },
  deletionTarget: { it: 'Stai eliminando {{email}}', en: 'You are deleting {{email}}' },
  deletePermanently: { it: 'Elimina definitivamente', en: 'Delete permanently' },
  signInToDelete: { it: 'Accedi per eliminare l’account', en: 'Sign in to delete your account' },
  cannotSignIn: { it: 'Non riesci ad accedere? Scrivici', en: 'Cannot sign in? Write to us' },
  deleted: { it: 'Account eliminato', en: 'Account deleted' },
});
