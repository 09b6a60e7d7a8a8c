import {createInstance} from 'i18next';
import {LANGUAGES, type Language} from '../../domain/admin/records';

export type Translate<Key extends string> = (
  key: Key,
  params?: Record<string, string | number>,
) => string;

/** Builds the lookup for one flat catalogue. Its results are plain, unescaped text. */
export function createTranslator<Key extends string>(
  catalogues: Record<Language, Record<Key, string>>,
): (language: Language) => Translate<Key> {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    fallbackLng: 'en',
    keySeparator: false,
    interpolation: {escapeValue: false},
    resources: Object.fromEntries(
      LANGUAGES.map(language => [
        language,
        {translation: catalogues[language]},
      ]),
    ),
  });
  // The app declares i18next's key type globally, for its own catalogue.
  return language => i18n.getFixedT(language) as unknown as Translate<Key>;
}
