import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ParseKeys, TFunction, TOptions} from 'i18next';
import type {Language} from '../../domain/admin/records';
import {createI18n} from './createI18n';

export interface Translation {
  language: Language;
  t: TFunction;
}

/** i18next resolves a key anew on each call, and list rows repeat the same few. */
function cacheFixedTexts(translate: TFunction): TFunction {
  const getFixedText = weakMapMemoize((key: ParseKeys) => translate(key));
  return ((key: ParseKeys, options?: TOptions) =>
    options ? translate(key, options) : getFixedText(key)) as TFunction;
}

/** Returns the same object for each call with the same `language`. */
export const getTranslation = weakMapMemoize(
  (language: Language): Translation => ({
    language,
    t: cacheFixedTexts(createI18n(language).t),
  }),
);
