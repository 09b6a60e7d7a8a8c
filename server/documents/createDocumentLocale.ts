import type {Locale} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import {formatInTimeZone} from 'date-fns-tz';
import type {Company, Language} from '../../domain/admin/records';
import {createTranslator} from '../i18n/createTranslator';
import {englishTexts} from './texts/en';
import {spanishTexts} from './texts/es';
import {portugueseTexts} from './texts/pt-BR';

const DATE_LOCALES: Record<Language, Locale> = {en: enGB, es, 'pt-BR': ptBR};

const getTranslator = createTranslator({
  en: englishTexts,
  es: spanishTexts,
  'pt-BR': portugueseTexts,
});

export type DocumentLocale = ReturnType<typeof createDocumentLocale>;

export function createDocumentLocale({
  language,
  timeZone,
}: Pick<Company, 'language' | 'timeZone'>) {
  const options = {locale: DATE_LOCALES[language]};
  return {
    language,
    t: getTranslator(language),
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
