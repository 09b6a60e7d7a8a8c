import {z} from 'zod';
import {COMPANY_ID, LANGUAGES} from '../../domain/admin/records';
import {isTimeZone} from '../../domain/core/dates';
import type {DraftSet} from '../../domain/core/defineWrite';
import {createLineSchema, emailSchema} from '../../domain/core/fields';
import {createId} from '../../domain/core/ids';
import {DEFAULT_GROUP_PERMISSIONS} from '../../domain/core/permissions';
import {isCurrency} from '../admin/regionalOptions';
import {SetupError} from '../config/SetupError';
import {changeRecords} from '../database/changeRecords';
import type {DatabaseAccess} from '../database/transaction';
import {getDefaultNames} from '../i18n/defaultNames';

type GroupName = keyof typeof DEFAULT_GROUP_PERMISSIONS;

export const companyOptionsSchema = z.object({
  email: emailSchema,
  name: createLineSchema().min(1),
  company: createLineSchema().min(1),
  'time-zone': createLineSchema().refine(isTimeZone),
  currency: createLineSchema().toUpperCase().refine(isCurrency),
  language: z.enum(LANGUAGES).default('en'),
});

type CompanyOptions = z.output<typeof companyOptionsSchema>;

/** A national currency's code starts with its country: es and MXN give es-MX. */
function inferNumberLocale({language, currency}: CompanyOptions): string {
  const locale = `${language.slice(0, 2)}-${currency.slice(0, 2)}`;
  return new Intl.NumberFormat(locale).resolvedOptions().locale;
}

function buildInitialRecords(options: CompanyOptions): DraftSet {
  const getName = getDefaultNames(options.language);
  const ownerGroupId = createId();
  const stockGroupId = createId();
  const groupNames = Object.keys(DEFAULT_GROUP_PERMISSIONS) as GroupName[];
  return {
    company: [
      {
        id: COMPANY_ID,
        name: options.company,
        address: '',
        logoKey: null,
        currency: options.currency,
        timeZone: options['time-zone'],
        language: options.language,
        numberLocale: inferNumberLocale(options),
        paymentInstructions: '',
        contractText: '',
      },
    ],
    'permission-groups': groupNames.map(name => ({
      id: name === 'Owner' ? ownerGroupId : createId(),
      name: getName(name),
      perms: DEFAULT_GROUP_PERMISSIONS[name],
    })),
    'stock-groups': [{id: stockGroupId, name: getName('Warehouse')}],
    operators: [
      {
        id: createId(),
        email: options.email,
        name: options.name,
        groupId: ownerGroupId,
        stockGroupId,
        active: true,
      },
    ],
  };
}

/** Creates the company, the default groups and the first operator. */
export async function setUpCompany(
  access: DatabaseAccess,
  options: CompanyOptions,
): Promise<void> {
  const origin = {action: 'createOwner', operatorId: null};
  await changeRecords(access, origin, async reader => {
    const company = await reader.get('company', COMPANY_ID);
    if (company) {
      throw new SetupError(
        `This database already holds the company "${company.name}". ` +
          'Add further operators in the app, under More > Administration.',
      );
    }
    return buildInitialRecords(options);
  });
}
