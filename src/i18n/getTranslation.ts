import {weakMapMemoize} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import type {Language} from '../../domain/admin/records';
import {createI18n} from './createI18n';

export interface Translation {
  language: Language;
  t: TFunction;
}

/** Returns the same object for each call with the same `language`. */
export const getTranslation = weakMapMemoize(
  (language: Language): Translation => ({language, t: createI18n(language).t}),
);
