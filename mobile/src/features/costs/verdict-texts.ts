import { defineTexts } from '../../i18n/texts.ts';

export const verdictTexts = defineTexts('offerVerdict', {
  void: { it: 'Offerta non valida', en: 'This offer is void' },
  voidHint: {
    it: 'È sotto l’offerta minima: viene scartata anche se è l’unica.',
    en: 'It is below the minimum offer, so it is discarded even if it is the only one.',
  },
  unknown: { it: 'Potrebbe non essere valida', en: 'This offer may be void' },
  unknownHint: {
    it: 'È sotto il prezzo base e non conosciamo l’offerta minima: leggi l’avviso.',
    en: 'It is below the starting price and we do not know the minimum. Read the notice.',
  },
  refusable: { it: 'Valida, ma può essere rifiutata', en: 'Valid, but it may be refused' },
  refusableHint: {
    it: 'È sotto il prezzo base: anche se è l’unica, il giudice può tentare una nuova asta.',
    en: 'It is below the starting price: the judge may try a new round even if it is alone.',
  },
  admissible: { it: 'Offerta valida', en: 'This offer is valid' },
  admissibleHint: {
    it: 'Raggiunge il prezzo base. Le regole di aggiudicazione sono nell’avviso.',
    en: 'It reaches the starting price. The notice says how the lot is awarded.',
  },
  binding: { it: 'Valida: se è l’unica, va accettata', en: 'Valid: if alone, it must be accepted' },
  bindingHint: {
    it: 'Raggiunge il prezzo base. Con più offerte si apre una gara, dalla più alta.',
    en: 'It reaches the starting price. Several offers lead to a contest, from the highest.',
  },
  estimatedMinimum: {
    it: 'La minima è stimata: controlla l’avviso.',
    en: 'The minimum is an estimate: check the notice.',
  },
});
