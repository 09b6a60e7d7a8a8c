import {weakMapMemoize} from '@reduxjs/toolkit';
import type {i18n} from 'i18next';
import {useTranslation} from 'react-i18next';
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
  const {i18n: instance} = useTranslation();
  const {timeZone, numberLocale} = useCompany();
  return getFormatter(instance, instance.language, timeZone, numberLocale);
}
