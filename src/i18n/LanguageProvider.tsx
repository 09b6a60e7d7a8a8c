import {useLayoutEffect, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import type {Language} from '../../domain/admin/records';
import {useDevice} from '../device/DeviceProvider';
import {createI18n} from './createI18n';
import {resolveLanguage} from './languages';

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
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    device.declareLanguage?.(language);
  }, [device, i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
