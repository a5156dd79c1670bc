import type { Language } from '@aste/domain/language';
import italianMessages from '@dslab/ra-language-italian';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import { ACCESS_TEXTS } from '../access/texts.ts';
import { ADMIN_TEXTS } from '../admin/texts.ts';
import { CATALOGUE_TEXTS } from '../catalogue/texts.ts';
import { HOME_TEXTS } from '../home/texts.ts';
import { IMPORT_TEXTS } from '../imports/texts.ts';
import { INBOX_TEXTS } from '../inbox/texts.ts';
import { COMMON_TEXTS } from '../ui/texts.ts';
import { ERROR_TEXTS } from './error-texts.ts';

const TEXTS = {
  ...COMMON_TEXTS,
  ...ERROR_TEXTS,
  ...ACCESS_TEXTS,
  ...ADMIN_TEXTS,
  ...CATALOGUE_TEXTS,
  ...HOME_TEXTS,
  ...IMPORT_TEXTS,
  ...INBOX_TEXTS,
} satisfies Record<string, Record<Language, string>>;
export type TextKey = keyof typeof TEXTS;

export function toLanguage(locale: string): Language {
  return locale.startsWith('en') ? 'en' : 'it';
}

export const i18nProvider = polyglotI18nProvider((locale) => {
  const language = toLanguage(locale);
  const messages = Object.fromEntries(Object.entries(TEXTS).map(([key, text]) => [key, text[language]]));
  return { ...englishMessages, ...(language === 'it' && italianMessages), ...messages };
}, toLanguage(navigator.language));
