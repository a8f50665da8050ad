// Hermes has no Intl.PluralRules, which i18next needs for Czech plurals.
import 'intl-pluralrules';
import type { Language } from '@tapsheet/core/formatters';
import { createInstance, type i18n, type ParseKeys } from 'i18next';
import { applyCzechTypography } from './czech-typography';
import { cs } from './locales/cs';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

/** Each language is named in itself. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'cs', label: 'Čeština' },
  { value: 'en', label: 'English' },
];

/** Czech for a device that prefers Czech or Slovak to English, otherwise English. */
export function getDefaultLanguage(deviceLanguageTags: string[]): Language {
  const preferredTag = deviceLanguageTags.find(tag => /^(cs|sk|en)\b/.test(tag)) ?? 'en';
  return preferredTag.startsWith('en') ? 'en' : 'cs';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.use({ type: 'postProcessor', name: 'czechTypography', process: applyCzechTypography });
  instance.init({
    lng: language,
    resources: { cs: { translation: cs }, en: { translation: en } },
    initAsync: false,
    postProcess: language === 'cs' && 'czechTypography',
    interpolation: { escapeValue: false },
  });
  return instance;
}
