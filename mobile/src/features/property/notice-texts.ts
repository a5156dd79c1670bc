import { defineTexts } from '../../i18n/texts.ts';

/** The notices of the sheet. Each has a title, and a message under the same key with the suffix `Hint`. */
export const noticeTexts = defineTexts('propertyNotices', {
  unknownOccupancy: { it: 'Potrebbe essere occupato', en: 'It may be occupied' },
  unknownOccupancyHint: {
    it: 'Non sappiamo se l’immobile è libero: controlla l’avviso o chiedi al custode prima di fare un’offerta.',
    en: "We don't know whether it is vacant: check the notice or ask the custodian before you make an offer.",
  },
  occupied: { it: 'L’immobile è occupato', en: 'The property is occupied' },
  occupiedHint: {
    it: 'Chi lo occupa potrebbe avere diritto a restare dopo la vendita. Leggi la perizia e chiedi al custode.',
    en: 'The occupant may have a right to stay after the sale. Read the appraisal and ask the custodian.',
  },
  occupied_without_title: { it: 'L’immobile è occupato senza titolo', en: 'The property is occupied without title' },
  occupied_without_titleHint: {
    it: 'Liberarlo può richiedere mesi. Chiedi tempi e costi al custode.',
    en: 'Clearing it can take months. Ask the custodian about time and cost.',
  },
  being_vacated: { it: 'L’immobile non è ancora libero', en: 'The property is not vacant yet' },
  being_vacatedHint: {
    it: 'La liberazione è in corso: chiedi al custode a che punto è.',
    en: 'It is being vacated: ask the custodian how far along that is.',
  },

  share: { it: 'Compri solo una quota', en: 'You are buying only a share' },
  shareHint: {
    it: 'Il resto dell’immobile rimane agli altri comproprietari.',
    en: 'The rest of the property stays with its other owners.',
  },
  bare_ownership: { it: 'Compri solo la nuda proprietà', en: 'You are buying only the bare ownership' },
  bare_ownershipHint: {
    it: 'Non puoi usare né affittare l’immobile finché dura l’usufrutto.',
    en: 'You cannot use or let the property while the usufruct lasts.',
  },
  usufruct: { it: 'Compri solo l’usufrutto', en: 'You are buying only the usufruct' },
  usufructHint: {
    it: 'Puoi usare l’immobile finché dura il diritto, ma la proprietà resta ad altri.',
    en: 'You may use the property while the right lasts, but someone else owns it.',
  },
  surface_right: { it: 'Compri solo il diritto di superficie', en: 'You are buying only the surface right' },
  surface_rightHint: {
    it: 'Il suolo resta ad altri e il diritto può avere una scadenza.',
    en: 'Someone else owns the land, and the right may expire.',
  },

  soldHint: { it: 'Questo lotto non è più in vendita.', en: 'This lot is no longer for sale.' },
  withdrawnHint: { it: 'Questa vendita non è più in programma.', en: 'This sale is no longer scheduled.' },
  suspendedHint: {
    it: 'La vendita è ferma e potrebbe riprendere con nuove date.',
    en: 'The sale is on hold and may resume with new dates.',
  },
  desertedHint: {
    it: 'Il lotto potrebbe tornare all’asta, anche a un prezzo più basso.',
    en: 'The lot may return to auction, possibly at a lower price.',
  },

  townPosition: { it: 'Posizione approssimativa', en: 'Approximate position' },
  townPositionHint: {
    it: 'Sulla mappa il lotto compare al centro di {{city}}, non al suo indirizzo.',
    en: 'The map shows this lot at the centre of {{city}}, not at its address.',
  },
  redacted: { it: 'Annuncio archiviato', en: 'Archived listing' },
  redactedHint: {
    it: 'Per riservatezza, tre mesi dopo la chiusura togliamo foto, descrizione, documenti e posizione esatta.',
    en: 'For privacy, we remove photos, description, documents and the exact position three months after a sale closes.',
  },
});
