import { defineTexts } from '../../i18n/texts.ts';
import { lotTexts } from '../lot/texts.ts';

export const priceTexts = defineTexts('prices', {
  unknown: lotTexts.entries.unknown,
  explain: { it: '{{term}} {{value}}. Che cosa significa?', en: '{{term}} {{value}}. What does it mean?' },
  minimumOffer: { it: 'Offerta minima', en: 'Minimum offer' },
  minimumOfferExplanation: {
    it: 'È la cifra più bassa che puoi offrire: al di sotto, l’offerta non vale. Un’offerta inferiore al prezzo base può comunque essere rifiutata. Fa fede l’avviso di vendita.',
    en: 'The lowest amount that you may offer: anything less is void. An offer below the starting price may still be refused. The sale notice prevails.',
  },
  appraisedValue: { it: 'Valore di stima', en: 'Appraised value' },
  appraisedValueExplanation: {
    it: 'È il valore indicato dal perito del tribunale alla data della perizia. Non è un prezzo precedente, e il valore di mercato di oggi può essere diverso.',
    en: "The value set by the court's expert on the date of the appraisal. It is not a former price, and today's market value may differ.",
  },
  estimatedMinimum: { it: 'Minima stimata', en: 'Estimated minimum' },
  estimatedMinimumExplanation: {
    it: 'L’annuncio non riporta l’offerta minima, quindi la stimiamo: per legge è di norma il 75% del prezzo base. Al di sotto, l’offerta non vale. Controlla la cifra sull’avviso di vendita.',
    en: 'The listing states no minimum offer, so this is an estimate: by law it is usually 75% of the starting price. Anything less is void. Check the figure in the sale notice.',
  },
});
