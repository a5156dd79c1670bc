import type { Language } from '@aste/domain/language';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import { useLocaleState, useTranslate } from 'react-admin';
import { ApiError } from '../api/call-api.ts';
import { toLanguage, type TextKey } from './i18n-provider.ts';

/** An error whose message is already in the member's language. */
export class LocalizedError extends Error {}

export interface I18n {
  language: Language;
  translate: (key: TextKey, params?: Record<string, string | number>) => string;
  /** In Rome time, whatever the zone of the browser. */
  formatDate: (instant: string, hasTime?: boolean) => string;
  explainError: (error: unknown) => string;
}

export function useI18n(): I18n {
  const translate = useTranslate();
  const language = toLanguage(useLocaleState()[0]);
  return {
    language,
    translate,
    formatDate: (instant, hasTime = true) => formatRomeDateTime(instant, { language, style: 'short', hasTime }),
    explainError(error) {
      if (error instanceof LocalizedError) return error.message;
      if (!(error instanceof ApiError)) return translate('error.network');
      return translate(`error.${error.code}`, { _: translate('error.unknown') });
    },
  };
}
