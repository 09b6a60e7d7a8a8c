import type {Locale} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import {formatInTimeZone} from 'date-fns-tz';
import {createInstance} from 'i18next';
import type {Company, Language} from '../../domain/admin/records';
import {englishTexts} from './texts/en';
import {spanishTexts} from './texts/es';
import {portugueseTexts} from './texts/pt-BR';

type Texts = typeof englishTexts;

type TextKey = {
  [Section in keyof Texts]: `${Section}.${keyof Texts[Section] & string}`;
}[keyof Texts];

type Translate = (
  key: TextKey,
  values?: Record<string, string | number | null>,
) => string;

const DATE_LOCALES: Record<Language, Locale> = {en: enGB, es, 'pt-BR': ptBR};

const translator = createInstance({
  initAsync: false,
  // The output is PDF text and plain-text mail, where HTML escapes would show.
  interpolation: {escapeValue: false},
  resources: {
    en: {translation: englishTexts},
    es: {translation: spanishTexts},
    'pt-BR': {translation: portugueseTexts},
  },
});
void translator.init();

export type DocumentLocale = ReturnType<typeof createDocumentLocale>;

export function createDocumentLocale({
  language,
  timeZone,
}: Pick<Company, 'language' | 'timeZone'>) {
  const options = {locale: DATE_LOCALES[language]};
  return {
    language,
    // i18next's own key types are global and describe the app's catalogue.
    t: translator.getFixedT(language) as unknown as Translate,
    /** Formats a `YYYY-MM-DD` day, which no time zone can shift. */
    formatDay: (date: string) =>
      formatInTimeZone(`${date}T12:00:00Z`, 'UTC', 'PPP', options),
    formatDate: (instant: string) =>
      formatInTimeZone(instant, timeZone, 'PPP', options),
    formatDateTime: (instant: string) =>
      formatInTimeZone(instant, timeZone, 'PPP, HH:mm', options),
    formatUtcOffset: (instant: string) =>
      formatInTimeZone(instant, timeZone, "'UTC'xxx"),
  };
}
