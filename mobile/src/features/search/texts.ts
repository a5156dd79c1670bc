import { defineTexts } from '../../i18n/texts.ts';

export const searchTexts = defineTexts('search', {
  placePrompt: { it: 'Dove cerchi?', en: 'Search a location' },
  changePlace: { it: 'Cambia zona: {{place}}', en: 'Change location: {{place}}' },
  clearPlace: { it: 'Cerca in tutta Italia', en: 'Search all of Italy' },
  filters: { it: 'Filtri', en: 'Filters' },
  activeFilters_one: { it: 'Filtri, 1 attivo', en: 'Filters, 1 active' },
  activeFilters_other: { it: 'Filtri, {{count}} attivi', en: 'Filters, {{count}} active' },
  map: { it: 'Mappa', en: 'Map' },
  resultsInTown: { it: '{{results}} a {{town}}', en: '{{results}} in {{town}}' },
  resultsInTownWithA: { it: '{{results}} ad {{town}}', en: '{{results}} in {{town}}' },
  timeZone: { it: 'Date in ora italiana', en: 'Dates in Rome time' },
  demoData: { it: 'Dati dimostrativi', en: 'Demo data' },
  refreshedAt: { it: 'Ultimo aggiornamento {{date}}', en: 'Updated {{date}}' },

  sortTitle: { it: 'Ordina per', en: 'Sort by' },
  auction_date: { it: 'Data più vicina', en: 'Soonest first' },
  price_asc: { it: 'Prezzo più basso', en: 'Lowest price' },
  price_desc: { it: 'Prezzo più alto', en: 'Highest price' },
  newest: { it: 'Più recenti', en: 'Newest' },
  discount_desc: { it: 'Sconto più alto', en: 'Biggest discount' },
  price_per_m2_asc: { it: '€/m² più basso', en: 'Lowest €/m²' },

  noResults: { it: 'Nessuna asta trovata: allarga i filtri', en: 'No auctions match; widen filters' },
  noResultsHint: { it: 'Allarga la zona o togli qualche limite.', en: 'Try a larger area or fewer limits.' },
  reset: { it: 'Azzera', en: 'Reset' },

  drawnArea: { it: 'Area disegnata', en: 'Drawn area' },
  province: { it: '{{name}} (provincia)', en: '{{name}} (province)' },
  near: { it: '{{name}} + {{radius}} km', en: '{{name}} + {{radius}} km' },
  min: { it: 'Min {{value}}', en: 'Min {{value}}' },
  max: { it: 'Max {{value}}', en: 'Max {{value}}' },
  from: { it: 'Dal {{value}}', en: 'From {{value}}' },
  until: { it: 'Fino al {{value}}', en: 'Until {{value}}' },
  onMinimumOffer: { it: '{{range}} (offerta minima)', en: '{{range}} (minimum offer)' },
  pastIncluded: { it: 'Anche aste passate', en: 'Past auctions too' },
});
