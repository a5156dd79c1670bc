import { defineTexts } from '../../i18n/texts.ts';

export const watchingTexts = defineTexts('watching', {
  title: { it: 'Nota e prezzo obiettivo', en: 'Note and target price' },
  addDetails: { it: 'Nota e obiettivo', en: 'Note and target' },
  note: { it: 'La tua nota', en: 'Your note' },
  notePlaceholder: { it: 'Impressioni, domande per il custode…', en: 'Impressions, questions for the custodian…' },
  target: { it: 'Prezzo obiettivo', en: 'Target price' },
  targetField: { it: 'Prezzo obiettivo (€)', en: 'Target price (€)' },
  targetHint: {
    it: 'Oggi la base è {{amount}}. Se scende fino al tuo obiettivo, lo leggi nell’e-mail sui preferiti.',
    en: 'The starting price is {{amount}} today. If it falls to your target, the e-mail about favourites tells you.',
  },
  targetInvalid: { it: 'Scrivi un importo come 120.000', en: 'Enter an amount such as 120,000' },
  targetReached: { it: 'Obiettivo raggiunto', en: 'Target reached' },
  save: { it: 'Salva', en: 'Save' },
  saved: { it: 'Salvato', en: 'Saved' },
  notSaved: { it: 'Non salvato. {{reason}}', en: 'Not saved. {{reason}}' },
  favouriteLimit: {
    it: 'Hai già {{limit}} preferiti: togline uno.',
    en: 'You already have {{limit}} favourites: remove one.',
  },
  discard: { it: 'La nota e il prezzo obiettivo non sono salvati.', en: 'The note and target price are not saved.' },
  notFavourite: { it: 'Non è tra i tuoi preferiti', en: 'Not one of your favourites' },
  notFavouriteHint: { it: 'Salva il lotto per aggiungere una nota.', en: 'Save the lot to add a note.' },
  addFavourite: { it: 'Salva nei preferiti', en: 'Save to favourites' },
  plan: { it: 'Piano {{done}}/{{total}}', en: 'Plan {{done}}/{{total}}' },

  settings: { it: 'Segui i tuoi preferiti', en: 'Follow your favourites' },
  mail: { it: 'E-mail sui preferiti', en: 'E-mail about favourites' },
  mailHint: {
    it: 'Ribassi, date cambiate e termini vicini. Al massimo una al giorno.',
    en: 'Price cuts, changed dates and close deadlines. One a day at most.',
  },
  mailUnconfirmed: {
    it: 'Parte quando confermi il tuo indirizzo e-mail.',
    en: 'It starts once you confirm your address.',
  },
  calendar: { it: 'Calendario delle scadenze', en: 'Calendar of deadlines' },
  calendarHint: {
    it: 'Un link privato che si aggiorna se un’asta cambia data.',
    en: 'A private link that updates when a sale moves.',
  },
  subscribe: { it: 'Apri nel calendario', en: 'Open in calendar' },
  copyLink: { it: 'Copia il link', en: 'Copy link' },
  linkCopied: {
    it: 'Link copiato: chi lo ha vede i tuoi preferiti',
    en: 'Link copied: whoever has it sees your favourites',
  },
  copyFailed: { it: 'Copia non riuscita', en: "Couldn't copy" },
  subscribeFailed: {
    it: 'Copia il link e aggiungilo al tuo calendario',
    en: 'Copy the link and add it to your calendar',
  },
  revokeTitle: { it: 'Revocare il link?', en: 'Revoke the link?' },
  revokeHint: {
    it: 'I calendari che lo usano non si aggiorneranno più. Se lo riattivi ricevi un link nuovo.',
    en: 'Calendars that use it stop updating. Switching it on again gives you a new link.',
  },
  revoke: { it: 'Revoca il link', en: 'Revoke link' },
  exportCsv: { it: 'Esporta in CSV', en: 'Export as CSV' },
  exportFailed: { it: 'Esportazione non riuscita, riprova', en: "Couldn't export, try again" },
});
