import { defineTexts } from '../../i18n/texts.ts';

export const favouriteTexts = defineTexts('favourites', {
  add: { it: 'Aggiungi ai preferiti', en: 'Add to favourites' },
  remove: { it: 'Rimuovi dai preferiti', en: 'Remove from favourites' },
  swipeAction: { it: 'Rimuovi', en: 'Remove' },
  removed: { it: 'Rimosso dai preferiti', en: 'Removed from favourites' },
  undo: { it: 'Annulla', en: 'Undo' },
  count_one: { it: '1 preferito', en: '1 favourite' },
  count_other: { it: '{{count}} preferiti', en: '{{count}} favourites' },
  unsent_one: { it: '1 modifica in attesa di connessione', en: '1 change waiting for a connection' },
  unsent_other: {
    it: '{{count}} modifiche in attesa di connessione',
    en: '{{count}} changes waiting for a connection',
  },
  empty: { it: 'Ancora nessun preferito', en: 'No favourites yet' },
  emptyHint: { it: 'Tocca il cuore su un immobile', en: 'Tap the heart on any property' },
  browse: { it: 'Vai alle aste', en: 'Browse auctions' },

  sortTitle: { it: 'Ordina i preferiti', en: 'Sort favourites' },
  deadline: { it: 'Scadenza', en: 'Deadline' },
  added: { it: 'Ultimi salvati', en: 'Last saved' },
  price: { it: 'Prezzo', en: 'Price' },
  discount: { it: 'Sconto', en: 'Discount' },
});
