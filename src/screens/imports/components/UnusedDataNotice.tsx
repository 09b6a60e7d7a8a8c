import type {CustomerReport} from '../../../../domain/imports/reports';
import {Notice} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';

/** Names the filled columns and the sheets that an import leaves out. */
export function UnusedDataNotice({report}: {report: CustomerReport}) {
  const {t} = useTranslation();
  const sheetNames = report.sheets
    .filter(name => name !== report.sheet)
    .join(', ');
  const columnNames = report.columns
    .flatMap(({header, sample, field}, index) =>
      sample && !field
        ? [header || t('imports.customers.columnNumber', {number: index + 1})]
        : [],
    )
    .join(', ');
  const message = [
    columnNames && t('imports.customers.unusedColumns', {names: columnNames}),
    sheetNames && t('imports.customers.unusedSheets', {names: sheetNames}),
  ]
    .filter(Boolean)
    .join('\n');

  return message ? (
    <Notice tone="amber" icon="info-outline" message={message} />
  ) : null;
}
