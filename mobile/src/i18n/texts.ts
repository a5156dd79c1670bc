import { LANGUAGES, type Language } from '@aste/domain/language';
import { formatNumber } from '@aste/domain/numbers';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

export const i18n = createInstance();
// React escapes text. Without Intl.PluralRules (Hermes), i18next uses one/other, which suits both languages.
void i18n.init({ lng: 'it', resources: {}, initAsync: false, interpolation: { escapeValue: false } });
i18n.services.formatter?.add('grouped', (value: number, language) => formatNumber(value, language as Language));

interface Texts<Key extends string> {
  namespace: string;
  entries: Record<Key, Record<Language, string>>;
}

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export interface Translator<T extends Texts<string>> {
  t: (key: WithoutPluralSuffix<keyof T['entries']>, values?: Record<string, string | number>) => string;
  language: Language;
}

/**
 * Registers the texts of a feature. Plural forms are `key_one` and `key_other`, selected by `count`.
 * `{{count, grouped}}` inserts a number with thousands separators.
 */
export function defineTexts<Key extends string>(namespace: string, entries: Texts<Key>['entries']): Texts<Key> {
  for (const language of LANGUAGES) {
    const bundle = Object.entries<Record<Language, string>>(entries).map(([key, text]) => [key, text[language]]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(bundle));
  }
  return { namespace, entries };
}

export function useTexts<T extends Texts<string>>({ namespace }: T): Translator<T> {
  const { t } = useTranslation(namespace, { i18n });
  return { t: (key, values = {}) => t(String(key), values), language: i18n.language as Language };
}
