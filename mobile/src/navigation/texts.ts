import { defineTexts } from '../i18n/texts.ts';

export const navigationTexts = defineTexts('navigation', {
  index: { it: 'Cerca', en: 'Search' },
  map: { it: 'Mappa', en: 'Map' },
  personal: { it: 'Area personale', en: 'Personal area' },
  home: { it: 'Aste: vai ai risultati', en: 'Aste: go to the results' },
  favourites: { it: 'Preferiti', en: 'Favourites' },
  searches: { it: 'Ricerche salvate', en: 'Saved searches' },
  askExpert: { it: 'Chiedi a un esperto', en: 'Ask an expert' },
  account: { it: 'Il tuo account', en: 'Your account' },
  invalidLink: {
    it: 'Alcuni filtri del link non sono validi: li abbiamo tolti',
    en: 'Some filters in the link are not valid, so we removed them',
  },
  notFound: { it: 'Pagina non trovata', en: 'Page not found' },
  notFoundHint: { it: 'Il link potrebbe essere incompleto.', en: 'The link may be incomplete.' },
  browse: { it: 'Vai alle aste', en: 'Browse auctions' },
});

/** The document title of each route. */
export const titleTexts = defineTexts('titles', {
  index: { it: 'Aste giudiziarie immobiliari', en: 'Court property auctions' },
  map: { it: 'Mappa delle aste', en: 'Map of auctions' },
  personal: navigationTexts.entries.personal,
  filters: { it: 'Filtri', en: 'Filters' },
  'property/[id]': { it: 'Immobile all’asta', en: 'Property at auction' },
  'costs/[id]': { it: 'Costi', en: 'Costs' },
  'plan/[id]': { it: 'Piano', en: 'Plan' },
  'note/[id]': { it: 'Nota', en: 'Note' },
  contact: navigationTexts.entries.askExpert,
  requests: { it: 'Le tue richieste', en: 'My requests' },
  'requests/[id]': { it: 'Richiesta', en: 'Request' },
  'save-search': { it: 'Salva ricerca', en: 'Save this search' },
  'sign-in': { it: 'Accedi o registrati', en: 'Sign in or register' },
  account: navigationTexts.entries.account,
  'delete-account': { it: 'Elimina account', en: 'Delete account' },
  'verify-email': { it: 'Conferma e-mail', en: 'Confirm e-mail' },
  'reset-password': { it: 'Nuova password', en: 'New password' },
  unsubscribe: { it: 'Disattiva le e-mail', en: 'Unsubscribe' },
  guide: { it: 'Come funziona un’asta', en: 'How an auction works' },
  privacy: { it: 'Privacy', en: 'Privacy' },
  about: { it: 'Informazioni', en: 'About' },
  '+not-found': navigationTexts.entries.notFound,
});
