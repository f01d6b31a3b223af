// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language } from '../model/settings';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The type makes a text that is missing from a translation a compile error. */
const resources: Record<Language, typeof en> = { en, es, de };

/** Returns the first of `languageCodes` that has a catalogue, or English. */
export function chooseLanguage(languageCodes: string[]): Language {
  const matches = languageCodes.flatMap(code => LANGUAGES.filter(language => language === code));
  return matches[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    // React renders values as text. Escaping them would show entities in titles.
    interpolation: { escapeValue: false },
  });
  return instance;
}
