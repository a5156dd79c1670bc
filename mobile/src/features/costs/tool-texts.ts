import { defineTexts } from '../../i18n/texts.ts';

export const toolTexts = defineTexts('biddingTools', {
  costs: { it: 'Quanto ti costa davvero?', en: 'What will it really cost?' },
  costsHint: { it: 'Imposte, spese e offerta massima', en: 'Taxes, fees and your highest offer' },
  plan: { it: 'Il tuo piano, passo per passo', en: 'Your plan, step by step' },
  note: { it: 'Nota e prezzo obiettivo', en: 'Note and target price' },
  guide: { it: 'Come funziona un’asta', en: 'How an auction works' },
});
