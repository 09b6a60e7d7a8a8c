import type {Company} from '../../domain/admin/records';
import type {RecordStore} from './recordStore';

/** Every write needs the company, whose contract text is too long to read each time. */
export function createCompanyCache(records: RecordStore) {
  let cached: {version: string; company: Company} | undefined;
  return async (version: string): Promise<Company> => {
    if (cached?.version !== version) {
      cached = {version, company: await records.getCompany()};
    }
    return cached.company;
  };
}
