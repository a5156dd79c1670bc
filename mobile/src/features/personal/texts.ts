import { defineTexts } from '../../i18n/texts.ts';

export const personalTexts = defineTexts('personal', {
  title: { it: 'Area personale', en: 'Personal area' },
  account: { it: 'Account e impostazioni', en: 'Account and settings' },
  favourites: { it: 'Preferiti', en: 'Favourites' },
  searches: { it: 'Ricerche', en: 'Searches' },
  requests: { it: 'Richieste', en: 'My requests' },
});
