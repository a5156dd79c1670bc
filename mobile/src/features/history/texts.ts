import { defineTexts } from '../../i18n/texts.ts';

export const historyTexts = defineTexts('history', {
  title: { it: 'Storico delle aste', en: 'Auction history' },
  priceCut: { it: 'Ribasso {{percent}}%', en: '{{percent}}% price cut' },
  round: { it: '{{number}}ª asta', en: 'Round {{number}}' },
  awaitingOutcome: { it: 'In attesa di esito', en: 'Awaiting outcome' },
  unknownOutcome: { it: 'Esito non noto', en: 'Outcome unknown' },
  soldFor: { it: 'Aggiudicato a {{amount}}', en: 'Sold for {{amount}}' },
  chart: { it: 'Prezzi base, dalla prima asta: {{prices}}', en: 'Starting prices, oldest first: {{prices}}' },
  missingRounds: { it: 'Non conosciamo tutte le aste precedenti.', en: 'We do not know every earlier round.' },
  nextBase: {
    it: 'Dopo un’asta senza offerte, la legge consente di abbassare questa base fino a {{amount}}. È un limite, non una previsione.',
    en: 'After a round with no offers, the law allows this starting price to fall as low as {{amount}}. That is a limit, not a forecast.',
  },
});
