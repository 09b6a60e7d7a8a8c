import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCompany} from '../store/hooks';
import {createFormatter, type Formatter} from './createFormatter';
import type {Translation} from './getTranslation';
import {useTranslation} from './useTranslation';

/** Shared between components, because each formatter caches costly `Intl` objects. */
const getFormatter = weakMapMemoize(
  (translation: Translation, timeZone: string, numberLocale: string) =>
    createFormatter({...translation, timeZone, numberLocale}),
);

export function useFormatter(): Formatter {
  const {timeZone, numberLocale} = useCompany();
  return getFormatter(useTranslation(), timeZone, numberLocale);
}
