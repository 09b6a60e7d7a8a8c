import type {Language} from '../../domain/admin/records';

export function isCurrency(code: string): boolean {
  return Intl.supportedValuesOf('currency').includes(code);
}

export function buildRegionalOptions(language: Language) {
  const currencyNames = new Intl.DisplayNames(language, {type: 'currency'});
  return {
    currencies: Intl.supportedValuesOf('currency').map(code => ({
      code,
      name: currencyNames.of(code) ?? code,
    })),
    timeZones: Intl.supportedValuesOf('timeZone'),
  };
}
