import {LANGUAGES, type Language} from '../../domain/admin/records';

/** Each language's name in that language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
};

function getPrimarySubtag(locale: string): string | undefined {
  return locale.toLowerCase().split(/[-_]/)[0];
}

/** The first of the device's `locales`, such as `pt-PT` or `es-419`, that has a catalogue. */
export function resolveLanguage(locales: readonly string[]): Language {
  const matches = locales.flatMap(locale =>
    LANGUAGES.filter(
      language => getPrimarySubtag(language) === getPrimarySubtag(locale),
    ),
  );
  return matches[0] ?? 'en';
}
