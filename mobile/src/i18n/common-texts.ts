import { defineTexts } from './texts.ts';

export const commonTexts = defineTexts('common', {
  back: { it: 'Indietro', en: 'Back' },
  close: { it: 'Chiudi', en: 'Close' },
  clear: { it: 'Cancella', en: 'Clear' },
  done: { it: 'Fatto', en: 'Done' },
  retry: { it: 'Riprova', en: 'Retry' },
  remove: { it: 'Rimuovi {{name}}', en: 'Remove {{name}}' },
  loading: { it: 'Caricamento', en: 'Loading' },
  auctionCount_one: { it: '1 asta', en: '1 auction' },
  auctionCount_other: { it: '{{count, grouped}} aste', en: '{{count, grouped}} auctions' },
  unreachable: { it: 'Server non raggiungibile, riprova', en: "Can't reach server, retry" },
  unreachableHint: { it: 'Controlla la connessione a internet.', en: 'Check your internet connection.' },
  rateLimited: { it: 'Troppe richieste', en: 'Too many requests' },
  rateLimitedHint: { it: 'Aspetta un minuto e riprova.', en: 'Wait a minute and try again.' },
  unexpected: { it: 'Qualcosa non ha funzionato', en: 'Something went wrong' },
  unexpectedHint: { it: 'Riprova tra qualche istante.', en: 'Try again in a moment.' },
});
