import { defineTexts } from '../../i18n/texts.ts';

export const requestTexts = defineTexts('requests', {
  contactSpecialist: { it: 'Contatta uno specialista', en: 'Contact a specialist' },
  askExpert: { it: 'Chiedi a un esperto', en: 'Ask an expert' },
  introduction: {
    it: 'Perizia, offerta, mutuo: scrivici il tuo dubbio. Ti avvisiamo per e-mail quando la risposta è pronta.',
    en: 'Appraisal, offer, mortgage: tell us what is unclear. We will e-mail you when the answer is ready.',
  },
  independence: {
    it: 'Ti risponde il nostro team, non il tribunale. Scriverci non è un’offerta e non ti impegna.',
    en: 'Our team answers, not the court. Writing to us is not an offer and commits you to nothing.',
  },
  message: { it: 'Messaggio', en: 'Message' },
  messageLength: {
    it: '{{length, grouped}} di {{max, grouped}} caratteri',
    en: '{{length, grouped}} of {{max, grouped}} characters',
  },
  phoneHint: { it: 'Solo se vuoi che ti richiamiamo', en: 'Only if you would like a call' },
  send: { it: 'Invia richiesta', en: 'Send request' },
  requestSent: { it: 'Richiesta inviata', en: 'Request sent' },
  hourlyLimit: {
    it: 'Troppe richieste: puoi inviarne {{limit}} all’ora',
    en: 'Too many requests: you can send {{limit}} an hour',
  },
  unsentMessage: { it: 'Non hai ancora inviato questo messaggio.', en: 'You have not sent this message yet.' },

  title: { it: 'Le mie richieste', en: 'My requests' },
  count_one: { it: '1 richiesta', en: '1 request' },
  count_other: { it: '{{count}} richieste', en: '{{count}} requests' },
  empty: { it: 'Ancora nessuna richiesta', en: 'No requests yet' },
  emptyHint: {
    it: 'Hai un dubbio su un’asta? I nostri esperti ti rispondono qui.',
    en: 'Unsure about an auction? Our experts will answer you here.',
  },
  signInTitle: { it: 'Accedi per leggere le risposte', en: 'Sign in to read the answers' },
  signInHint: { it: 'Le richieste sono legate al tuo account.', en: 'Your requests belong to your account.' },
  sent: { it: 'Inviata', en: 'Sent' },
  in_progress: { it: 'In lavorazione', en: 'In progress' },
  answered: { it: 'Risposta ricevuta', en: 'Answered' },
  general: { it: 'Domanda generale', en: 'General question' },
  deletedLot: { it: 'Annuncio rimosso', en: 'Removed listing' },

  conversation: { it: 'Richiesta', en: 'Request' },
  openLot: { it: 'Vedi l’annuncio', en: 'View the listing' },
  romeTime: { it: 'ora italiana', en: 'Rome time' },
  user: { it: 'Tu', en: 'You' },
  staff: { it: 'Specialista', en: 'Specialist' },
  awaitingAnswer: {
    it: 'Ti avvisiamo per e-mail quando la risposta è pronta.',
    en: 'We will e-mail you when the answer is ready.',
  },
  reply: { it: 'Scrivi un messaggio', en: 'Write a message' },
  sendReply: { it: 'Invia', en: 'Send' },
  replyLimit: {
    it: 'Questa conversazione è al completo: apri una nuova richiesta',
    en: 'This conversation is full; start a new request',
  },
});
