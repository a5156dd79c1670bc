import { defineTexts } from '../i18n/texts.ts';

export const offlineTexts = defineTexts('offline', {
  banner: { it: 'Offline – stai vedendo i dati salvati', en: 'Offline – showing saved data' },
  needsConnection: { it: 'Non disponibile offline', en: 'Not available offline' },
  search: { it: 'Ricerca non disponibile offline', en: 'Search is unavailable offline' },
  map: { it: 'Mappa non disponibile offline', en: 'The map is unavailable offline' },
  sheet: { it: 'Annuncio non disponibile offline', en: 'This listing is unavailable offline' },
  stillAvailable: {
    it: 'Puoi aprire i preferiti e gli annunci che hai già visto.',
    en: 'You can open your favourites and the listings that you have viewed.',
  },
  viewed: { it: 'Visti di recente', en: 'Recently viewed' },
  openFavourites: { it: 'Vai ai preferiti', en: 'Open favourites' },
  savedCopy: { it: 'Copia del {{date}} (ora italiana)', en: 'Saved on {{date}} (Rome time)' },
  savedCopyHint: { it: 'Date e prezzi potrebbero essere cambiati.', en: 'Dates and prices may have changed since.' },
  heartSaved: { it: 'Aggiunto ai preferiti', en: 'Added to favourites' },
  heartLimit: {
    it: 'Preferito non salvato: ne hai già {{limit}}. Togline uno e riprova.',
    en: 'Favourite not saved: you already have {{limit}}. Remove one and try again.',
  },
  heartRefused: {
    it: 'Preferito non salvato: l’annuncio non è più disponibile',
    en: 'Favourite not saved: the listing is no longer available',
  },
});
