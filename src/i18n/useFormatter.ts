import {weakMapMemoize} from '@reduxjs/toolkit';
import type {i18n} from 'i18next';
import {useContext} from 'react';
import {I18nContext, useTranslation} from 'react-i18next';
import {useCompany} from '../store/hooks';
import {createFormatter, type Formatter} from './createFormatter';
import {resolveLanguage} from './languages';

/** Shared between components, because each formatter caches costly `Intl` objects. */
const getFormatter = weakMapMemoize(
  (instance: i18n, language: string, timeZone: string, numberLocale: string) =>
    createFormatter({
      language: resolveLanguage([language]),
      t: instance.getFixedT(language),
      timeZone,
      numberLocale,
    }),
);

export function useFormatter(): Formatter {
  // `useTranslation` gives each component its own copy of the instance, which is no cache key.
  const {i18n: instance} = useContext(I18nContext);
  const {language} = useTranslation().i18n;
  const {timeZone, numberLocale} = useCompany();
  return getFormatter(instance, language, timeZone, numberLocale);
}
