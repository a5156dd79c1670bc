import { defineTexts } from '../../i18n/texts.ts';

export const guideTexts = defineTexts('guide', {
  title: { it: 'Come funziona un’asta', en: 'How an auction works' },
  read: { it: 'Leggi i documenti', en: 'Read the documents' },
  readText: {
    it: 'L’*avviso di vendita* fissa date, prezzi e regole. La *perizia* descrive l’immobile, chi lo abita e gli abusi da sanare. Il *custode* te lo fa visitare.',
    en: 'The *sale notice* sets the dates, prices and rules. The *appraisal* describes the property, who lives in it and any unpermitted works. The *custodian* shows you round.',
  },
  offer: { it: 'Offri prima dell’asta', en: 'Offer before the auction' },
  offerText: {
    it: 'Le offerte chiudono al *termine offerte*. Di norma l’*offerta minima* è il 75% del *prezzo base*. Versi una *cauzione* di almeno un decimo dell’offerta, che ti torna se non vinci. Online servono *PEC* (posta certificata) e firma digitale.',
    en: 'Offers close at the *offer deadline*. The *minimum offer* is usually 75% of the *starting price*. You pay a *deposit* of at least a tenth of your offer, and get it back if you lose. Online you need *PEC* (certified e-mail) and a digital signature.',
  },
  sale: { it: 'Il giorno della vendita', en: 'On the day of the sale' },
  saleText: {
    it: 'Il *delegato* del giudice apre le offerte. Se sono più di una c’è una gara, a colpi di *rilancio minimo*. Se non ce n’è nessuna l’asta è *deserta*, e la successiva può partire più in basso.',
    en: "The judge's *delegate* opens the offers. Several lead to a contest, in steps of at least the *minimum raise*. With none, the next *round* may start lower.",
  },
  balance: { it: 'Se vinci, paga il saldo', en: 'If you win, pay the balance' },
  balanceText: {
    it: 'Il *saldo* è il prezzo meno la cauzione. Va versato entro il termine dell’*ordinanza* del giudice, al massimo 120 giorni; poi ci sono imposte e spese. Se non paghi perdi la cauzione.',
    en: "The *balance* is the price less the deposit. It is due within the term in the judge's *order*, 120 days at most; taxes and fees come on top. If you do not pay, you lose the deposit.",
  },
  askExpert: { it: 'Hai un dubbio? Chiedi a un esperto', en: 'In doubt? Ask an expert' },
  independent: { it: 'Puoi partecipare senza intermediari', en: 'You can bid without an intermediary' },
  independentHint: {
    it: 'Aste non è il tribunale e non riceve offerte. Fa sempre fede l’avviso di vendita.',
    en: 'Aste is not the court and takes no offers. The sale notice always prevails.',
  },
});
