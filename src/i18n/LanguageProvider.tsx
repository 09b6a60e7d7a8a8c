import {useLayoutEffect, type ReactNode} from 'react';
import type {Language} from '../../domain/admin/records';
import {useDevice} from '../device/DeviceProvider';
import {getTranslation} from './getTranslation';
import {resolveLanguage} from './languages';
import {TranslationContext} from './useTranslation';

interface LanguageProviderProps {
  /** Null follows the device. */
  preference: Language | null;
  children: ReactNode;
}

export function LanguageProvider({
  preference,
  children,
}: LanguageProviderProps) {
  const device = useDevice();
  const language =
    preference ?? resolveLanguage(device.getPreferredLanguages());

  useLayoutEffect(() => device.declareLanguage?.(language), [device, language]);

  return (
    <TranslationContext value={getTranslation(language)}>
      {children}
    </TranslationContext>
  );
}
