import { defineTexts } from '../../i18n/texts.ts';

export const planTexts = defineTexts('plan', {
  title: { it: 'Il tuo piano', en: 'Your plan' },
  progress_one: { it: '1 passo fatto su {{total}}', en: '1 of {{total}} steps done' },
  progress_other: { it: '{{count}} passi fatti su {{total}}', en: '{{count}} of {{total}} steps done' },
  limit: { it: 'Limite {{amount}}', en: 'Limit {{amount}}' },
  setLimit: { it: 'Calcola il limite', en: 'Set your limit' },
  limitTooLow: { it: 'Il tuo limite non basta più', en: 'Your limit is no longer enough' },
  limitTooLowHint: {
    it: 'L’offerta più bassa che conosciamo è {{amount}}.',
    en: 'The lowest offer that we know of is {{amount}}.',
  },

  appraisal: { it: 'Leggi perizia e avviso', en: 'Read the appraisal and notice' },
  appraisalHint: { it: 'Abusi, occupanti, spese arretrate', en: 'Unpermitted works, occupants, arrears' },
  visit: { it: 'Visita con il custode', en: 'Visit with the custodian' },
  visitHint: { it: 'Si prenota dall’annuncio ufficiale', en: 'Book through the official listing' },
  mortgage: { it: 'Chiedi il mutuo', en: 'Apply for the mortgage' },
  mortgageHint: { it: 'Se ti serve, fatti dare una pre-delibera', en: 'If you need one, get it approved first' },
  signature: { it: 'Attiva PEC e firma digitale', en: 'Get PEC and a digital signature' },
  signatureHint: {
    it: 'La PEC è la posta certificata, per offrire online. In due serve una procura.',
    en: 'PEC is certified e-mail, for online offers. Joint bidders need a power of attorney.',
  },
  deposit: { it: 'Versa la cauzione', en: 'Pay the deposit' },
  depositHint: {
    it: 'Almeno {{deposit}} se offri {{offer}}. Deve arrivare entro il termine dell’avviso.',
    en: 'At least {{deposit}} if you offer {{offer}}. It must arrive by the date in the notice.',
  },
  offer: { it: 'Invia l’offerta', en: 'Send your offer' },
  offerHint: { it: 'Con bollo da {{stamp}}', en: 'With a {{stamp}} stamp' },
  auction: { it: 'Partecipa all’asta', en: 'Take part in the auction' },
  auctionHint: { it: 'Non superare il tuo limite', en: 'Keep to your limit' },
  balance: { it: 'Se vinci, versa il saldo', en: 'If you win, pay the balance' },
  balanceHint: {
    it: 'Al più tardi; l’ordinanza può dare meno tempo. {{balance}} più rilanci, imposte e spese, con la dichiarazione antiriciclaggio.',
    en: 'At the latest; the order may give less. {{balance}} plus raises, taxes and fees, with the anti-money-laundering declaration.',
  },
  offerTime: { it: 'Entro le {{time}}', en: 'By {{time}}' },
  auctionTime: { it: 'Alle {{time}}', en: 'At {{time}}' },
  unknownTime: { it: 'Vedi l’avviso', en: 'See the notice' },

  today: { it: 'Oggi', en: 'Today' },
  overdue: { it: 'Appena puoi', en: 'Do it now' },
  daysLeft_one: { it: 'Domani', en: 'Tomorrow' },
  daysLeft_other: { it: 'Tra {{count}} giorni', en: 'In {{count}} days' },
  courtDate: { it: 'Data del tribunale', en: 'Court date' },
  legend: {
    it: 'Date del tribunale, in ora italiana. Quelle precedenti sono consigli; il saldo è il limite di legge.',
    en: "The court's dates, in Rome time. Earlier ones are advice; the balance date is the legal limit.",
  },
  unknownDeadline: { it: 'Non conosciamo il termine delle offerte', en: 'We do not know the offer deadline' },
  unknownDeadlineHint: {
    it: 'Scade prima dell’asta: cercalo subito nell’avviso di vendita.',
    en: 'It falls before the auction: look it up in the sale notice now.',
  },
  openNotice: { it: 'Apri l’avviso di vendita', en: 'Open the sale notice' },
  openListing: { it: 'Apri l’annuncio ufficiale', en: 'Open the official listing' },
  forfeit: { it: 'Senza saldo perdi immobile e cauzione', en: 'Miss the balance and you lose the lot and the deposit' },
  forfeitHint: {
    it: 'Vale anche se la banca ti nega il mutuo. Se poi il lotto si vende a meno, paghi la differenza.',
    en: 'That holds even if the bank refuses your mortgage. If the lot then sells for less, you owe the difference.',
  },
});
