import {sql} from 'kysely';
import {
  MAX_LOGO_BYTES,
  removeCompanyLogo,
  setCompanyLogo,
  updateCompany,
} from '../../domain/admin/companyWrites';
import {refuse} from '../../domain/core/result';
import {createInvoice} from '../../domain/invoices/createInvoice';
import {exceedsPixelLimit, prepareLogo} from '../documents/pdf/images';
import {defineEffect, type WriteEvent} from '../routes/areaModule';
import {isCurrency} from './regionalOptions';

/** Invoices store minor units of the company's currency, so another currency would revalue them. */
async function checkCurrencyChange({
  input: {currency},
  changes: [change],
  transaction: {database},
}: WriteEvent<{currency?: string}>) {
  if (!currency || currency === change?.previous?.currency) {
    return undefined;
  }
  if (!isCurrency(currency)) {
    return refuse('invalid_value', {field: 'currency'});
  }
  // Waits for uncommitted inserts, which the query would not see.
  await sql`lock table invoices in share mode`.execute(database);
  const invoice = await database
    .selectFrom('invoices')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return invoice && refuse('currency_in_use', {field: 'currency'});
}

/**
 * The rule saw the company as it was before the transaction. The insert has
 * since waited for any currency change that held the table lock, so this read is final.
 */
async function checkInvoiceCurrency({company, transaction}: WriteEvent) {
  const {currency} = await transaction.database
    .selectFrom('company')
    .select('currency')
    .executeTakeFirstOrThrow();
  return currency === company.currency ? undefined : refuse('currency_changed');
}

/** Refuses a logo that PDFs would leave out, or that would make each of them large. */
async function checkLogo({file}: WriteEvent) {
  if (!file) {
    return undefined;
  }
  if (file.content.length > MAX_LOGO_BYTES || exceedsPixelLimit(file.content)) {
    return refuse('logo_too_large', {field: 'file'});
  }
  return prepareLogo(file.content)
    ? undefined
    : refuse('unsupported_image', {field: 'file'});
}

async function deletePreviousLogo({
  changes: [change],
  transaction,
}: WriteEvent) {
  const key = change?.previous?.logoKey;
  if (typeof key === 'string') {
    await transaction.database
      .deleteFrom('files')
      .where('key', '=', key)
      .execute();
  }
}

export const companyEffects = [
  defineEffect(updateCompany, checkCurrencyChange),
  defineEffect(createInvoice, checkInvoiceCurrency),
  defineEffect(setCompanyLogo, checkLogo),
  defineEffect(setCompanyLogo, deletePreviousLogo),
  defineEffect(removeCompanyLogo, deletePreviousLogo),
];
