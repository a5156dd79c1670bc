import { defineTexts } from '../../i18n/texts.ts';

export const nearbyTexts = defineTexts('nearby', {
  title: { it: 'Prezzo al m²', en: 'Price per m²' },
  thisLot: { it: 'Questo lotto', en: 'This lot' },
  median: { it: 'Mediana {{amount}}', en: 'Median {{amount}}' },
  axisMin: { it: '{{min}} o meno', en: '{{min}} or less' },
  axisMax: { it: '{{max}} o più', en: '{{max}} or more' },
  belowMedian: { it: '−{{percent}}% sulla mediana', en: '{{percent}}% below the median' },
  aboveMedian: { it: '+{{percent}}% sulla mediana', en: '{{percent}}% above the median' },
  chart: {
    it: 'Questo lotto: {{amount}}. Mediana: {{median}}. Quasi tutti i lotti sono tra {{min}} e {{max}}.',
    en: 'This lot: {{amount}}. Median: {{median}}. Most lots lie between {{min}} and {{max}}.',
  },
  city: { it: 'nel comune di {{city}}', en: 'in {{city}}' },
  province: { it: 'in provincia ({{province}})', en: 'in the province ({{province}})' },
  source: {
    it: 'Prezzi base di {{total, grouped}} lotti dello stesso tipo, in piena proprietà, messi all’asta {{scope}} negli ultimi due anni. Non sono valori di mercato.',
    en: 'Starting prices of {{total, grouped}} whole-ownership lots of this kind put up for auction {{scope}} in the last two years. They are not market values.',
  },
  unknownRight: {
    it: 'Non sappiamo se questo lotto è in piena proprietà: se non lo è, il confronto non vale.',
    en: 'We do not know whether this lot is sold in whole ownership. If it is not, the comparison does not hold.',
  },
});
