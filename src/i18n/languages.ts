export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
};

function getPrimarySubtag(locale: string): string | undefined {
  return locale.toLowerCase().split(/[-_]/)[0];
}

/** Maps a device locale such as `pt_PT` or `es-419` to a supported language. */
export function resolveLanguage(locale: string): Language {
  const subtag = getPrimarySubtag(locale);
  return (
    LANGUAGES.find(language => getPrimarySubtag(language) === subtag) ?? 'en'
  );
}
