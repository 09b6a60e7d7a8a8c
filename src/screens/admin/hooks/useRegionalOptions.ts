import {listRegionalOptions} from '../../../../domain/admin/endpoints';
import {formatMoney, type MoneyFormat} from '../../../../domain/invoices/money';
import type {Option} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useEndpointQuery} from '../../../store/hooks';

const SAMPLE_AMOUNT = 123456789;

const NUMBER_LOCALES = [
  'en-US',
  'en-IN',
  'en-ZA',
  'es-MX',
  'es-AR',
  'es-ES',
  'pt-BR',
  'pt-PT',
];

/** A number format is named by an amount that is written in it. */
export function describeNumberFormat(format: MoneyFormat): string {
  return formatMoney(SAMPLE_AMOUNT, format);
}

function listNumberFormats({currency, numberLocale}: MoneyFormat): Option[] {
  // A currency has its short symbol only in a locale of its own country.
  const countryLocales = ['en', 'es', 'pt'].map(
    language => `${language}-${currency.slice(0, 2)}`,
  );
  const options = [numberLocale, ...countryLocales, ...NUMBER_LOCALES].map(
    value => ({
      value,
      label: describeNumberFormat({currency, numberLocale: value}),
    }),
  );
  return options.filter(
    option => option === options.find(({label}) => label === option.label),
  );
}

/** The choices of the company form. Offline, the lists hold only the saved values. */
export function useRegionalOptions(selectedFormat: MoneyFormat) {
  const {language} = useTranslation();
  const company = useCompany();
  const {data, problem, reload} = useEndpointQuery(listRegionalOptions, {
    language,
  });
  const timeZones = new Set([company.timeZone, ...(data?.timeZones ?? [])]);

  return {
    currencies: data?.currencies.map(({code, name}) => ({
      value: code,
      label: code,
      description: name,
    })) ?? [{value: company.currency, label: company.currency}],
    timeZones: Array.from(timeZones, value => ({
      value,
      label: value.replace(/_/g, ' '),
    })),
    numberFormats: listNumberFormats(selectedFormat),
    problem,
    reload,
  };
}
