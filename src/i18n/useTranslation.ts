import {createContext, useContext} from 'react';
import {getTranslation, type Translation} from './getTranslation';

export const TranslationContext = createContext(getTranslation('en'));

/** One context read, because nearly every component and list row calls it. */
export function useTranslation(): Translation {
  return useContext(TranslationContext);
}
