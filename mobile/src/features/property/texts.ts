import { defineTexts } from '../../i18n/texts.ts';
import { lotTexts } from '../lot/texts.ts';

const { unknown, startingPrice, auctionOn, auctionHeld, offerDeadline, offersClosed, today } = lotTexts.entries;

export const propertyTexts = defineTexts('property', {
  unknown,
  startingPrice,
  auctionOn,
  auctionHeld,
  offerDeadline,
  offersClosed,
  today,
  share: { it: 'Condividi', en: 'Share' },
  linkCopied: { it: 'Link copiato', en: 'Link copied' },
  shareFailed: { it: 'Condivisione non riuscita, riprova', en: "Couldn't share, try again" },
  notFound: { it: 'Annuncio non trovato', en: 'Listing not found' },
  notFoundHint: {
    it: 'È stato rimosso, oppure il link è incompleto.',
    en: 'It was removed, or the link is incomplete.',
  },
  browse: { it: 'Vai alle aste', en: 'Browse auctions' },

  photos: { it: 'Foto', en: 'Photos' },
  openPhoto: { it: 'Apri la foto {{number}}/{{total}}', en: 'Open photo {{number}}/{{total}}' },
  previousPhoto: { it: 'Foto precedente', en: 'Previous photo' },
  nextPhoto: { it: 'Foto successiva', en: 'Next photo' },

  dates: { it: 'Date da ricordare', en: 'Key dates' },
  romeTime: { it: 'Ora italiana', en: 'Rome time' },
  deadlineUnknown: { it: 'n.d., vedi l’avviso', en: 'n/a, see the notice' },
  auction: { it: 'Asta', en: 'Auction' },
  remaining: { it: 'mancano', en: 'time left' },
  addToCalendar: { it: 'Aggiungi al calendario', en: 'Add to calendar' },
  calendarNote: {
    it: 'Controlla date e orari sull’avviso di vendita.',
    en: 'Check dates and times in the sale notice.',
  },
  calendarDownloaded: {
    it: 'Apri il file scaricato per salvare le date',
    en: 'Open the downloaded file to save the dates',
  },
  calendarFailed: { it: 'Calendario non disponibile, riprova', en: "Couldn't open the calendar, try again" },
  calendarDenied: { it: 'Serve l’accesso al calendario', en: 'Calendar access is needed' },
  calendarDeniedHint: {
    it: 'Nelle impostazioni del telefono scegli Aste e consenti l’accesso al calendario, poi riprova.',
    en: "In your phone's settings, choose Aste and allow calendar access, then try again.",
  },
  openSettings: { it: 'Apri le impostazioni', en: 'Open settings' },

  area: { it: 'Superficie', en: 'Floor area' },
  rooms: { it: 'Locali', en: 'Rooms' },
  occupancy: { it: 'Occupazione', en: 'Occupancy' },
  rightSold: { it: 'Diritto in vendita', en: 'Right sold' },

  description: { it: 'Descrizione', en: 'Description' },
  readMore: { it: 'Leggi tutto', en: 'Read more' },
  readLess: { it: 'Mostra meno', en: 'Show less' },

  round: { it: '{{number}}ª asta', en: 'Round {{number}}' },
  soldFor: { it: 'Aggiudicato a {{amount}}', en: 'Sold for {{amount}}' },

  documents: { it: 'Documenti', en: 'Documents' },
  noDocuments: {
    it: 'Non abbiamo documenti per questo lotto. Cerca avviso e perizia sul Portale delle vendite pubbliche.',
    en: 'We have no documents for this lot. Look for the notice and appraisal on the Portale delle vendite pubbliche.',
  },
  officialListing: { it: 'Annuncio ufficiale', en: 'Official listing' },
  officialListingHint: {
    it: 'Anche per contattare il custode e prenotare una visita',
    en: 'Also to reach the custodian and book a visit',
  },

  procedure: { it: 'Procedura', en: 'Court case' },
  court: { it: 'Tribunale', en: 'Court' },
  caseCode: { it: 'Numero', en: 'Case code' },
  copyCaseCode: { it: 'Copia il numero di procedura {{code}}', en: 'Copy case code {{code}}' },
  caseCodeCopied: { it: 'Numero di procedura copiato', en: 'Case code copied' },
  copyFailed: { it: 'Copia non riuscita', en: "Couldn't copy" },
  lot: { it: 'Lotto', en: 'Lot' },
  singleLot: { it: 'Lotto unico', en: 'Single lot' },
  roundNumber: { it: 'Esperimento', en: 'Round' },
  saleType: { it: 'Tipo di vendita', en: 'Sale type' },
  minimumRaise: { it: 'Rilancio minimo', en: 'Minimum raise' },
  disclaimer: {
    it: 'Aste non è il tribunale. Fa fede l’avviso di vendita.',
    en: 'Aste is not the court. The sale notice prevails.',
  },
});
