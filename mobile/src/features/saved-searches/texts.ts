import { defineTexts } from '../../i18n/texts.ts';

export const savedSearchTexts = defineTexts('savedSearches', {
  saveSearch: { it: 'Salva ricerca', en: 'Save this search' },
  name: { it: 'Nome della ricerca', en: 'Search name' },
  nameInvalid: {
    it: 'Scrivi un nome, al massimo di {{length}} caratteri',
    en: 'Enter a name of up to {{length}} characters',
  },
  allItaly: { it: 'Tutta Italia', en: 'All of Italy' },
  alerts: { it: 'Avvisi per e-mail', en: 'E-mail alerts' },
  alertsHint: { it: 'Alle 8:00, solo quando ci sono novità', en: 'At 08:00 Rome time, only when there is news' },
  alertsPending: { it: 'Partono quando confermi il tuo indirizzo', en: 'They start once you confirm your address' },
  save: { it: 'Salva', en: 'Save' },
  saved: { it: 'Ricerca salvata', en: 'Search saved' },
  limitReached: {
    it: 'Hai già {{limit}} ricerche salvate. Eliminane una dall’area personale.',
    en: 'You already have {{limit}} saved searches. Delete one in the personal area.',
  },

  count_one: { it: '1 ricerca salvata', en: '1 saved search' },
  count_other: { it: '{{count}} ricerche salvate', en: '{{count}} saved searches' },
  run: { it: 'Cerca: {{name}}', en: 'Run search: {{name}}' },
  edit: { it: 'Rinomina o elimina {{name}}', en: 'Rename or delete {{name}}' },
  editTitle: { it: 'Modifica ricerca', en: 'Edit search' },
  rename: { it: 'Rinomina', en: 'Rename' },
  delete: { it: 'Elimina ricerca', en: 'Delete search' },
  deleted: { it: 'Ricerca eliminata', en: 'Search deleted' },
  undo: { it: 'Annulla', en: 'Undo' },
  offline: { it: 'Offline non puoi avviare o modificare le ricerche', en: 'Searches cannot be run or changed offline' },
  empty: { it: 'Ancora nessuna ricerca salvata', en: 'No saved searches yet' },
  emptyHint: {
    it: 'Salva una ricerca dai Filtri: ti scriviamo quando esce un’asta adatta.',
    en: 'Save a search from Filters, and we will e-mail you when an auction matches.',
  },
  openFilters: { it: 'Apri i filtri', en: 'Open Filters' },
});
