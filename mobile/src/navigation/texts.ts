import { defineTexts } from '../i18n/texts.ts';

export const navigationTexts = defineTexts('navigation', {
  index: { it: 'Cerca', en: 'Search' },
  map: { it: 'Mappa', en: 'Map' },
  personal: { it: 'Area personale', en: 'Personal area' },
  notFound: { it: 'Pagina non trovata', en: 'Page not found' },
  notFoundHint: { it: 'Il link potrebbe essere incompleto.', en: 'The link may be incomplete.' },
  browse: { it: 'Vai alle aste', en: 'Browse auctions' },
});
