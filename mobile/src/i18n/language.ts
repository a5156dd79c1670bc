import { LANGUAGES, type Language } from '@aste/domain/language';
import { getLocales } from 'expo-localization';
import type { Device } from '../device/device.ts';
import { i18n } from './texts.ts';

const PREFERENCE_KEY = 'language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function applyLanguage(device: Device, language: Language): void {
  void i18n.changeLanguage(language);
  device.setDocumentLanguage?.(language);
}

/** Applies the saved choice, else the first supported language of the device, else English. */
export function restoreLanguage(device: Device): void {
  const candidates = [device.preferences.getItem(PREFERENCE_KEY), ...getLocales().map((locale) => locale.languageCode)];
  applyLanguage(device, candidates.find(isLanguage) ?? 'en');
}

export function saveLanguage(device: Device, language: Language): void {
  applyLanguage(device, language);
  device.preferences.setItem(PREFERENCE_KEY, language);
}
