import { defineTexts } from '../../i18n/texts.ts';

export const aboutTexts = defineTexts('about', {
  title: { it: 'Chi siamo', en: 'About' },
  operator: { it: 'Gestore del servizio', en: 'Operator' },
  sources: { it: 'Fonti dei dati geografici', en: 'Sources of place data' },
  independence: {
    it: 'Aste è un servizio indipendente: non siamo il tribunale, e per fare un’offerta non ti serve un intermediario.',
    en: 'Aste is an independent service: we are not the court, and you need no intermediary to make an offer.',
  },
  noticePrevails: {
    it: 'Per date, prezzi e condizioni fa sempre fede l’avviso di vendita.',
    en: 'For dates, prices and terms, the sale notice always prevails.',
  },
  credits: {
    it: 'Comuni, province e regioni: Istat. Località e coordinate: GeoNames. Dati rielaborati, con licenza CC BY 4.0.',
    en: 'Towns, provinces and regions: Istat. Localities and coordinates: GeoNames. Adapted data, licensed CC BY 4.0.',
  },
});
