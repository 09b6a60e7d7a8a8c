import {createInstance, type i18n} from 'i18next';
import type {Language} from '../../domain/admin/records';
import {englishCatalogue} from './en/catalogue';
import {spanishCatalogue} from './es/catalogue';
import {portugueseCatalogue} from './pt-BR/catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof englishCatalogue};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React renders text as text, so HTML escaping would only corrupt it.
    interpolation: {escapeValue: false},
    resources: {
      en: {translation: englishCatalogue},
      es: {translation: spanishCatalogue},
      'pt-BR': {translation: portugueseCatalogue},
    },
  });
  return instance;
}
