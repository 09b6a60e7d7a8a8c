import {useCallback, useState} from 'react';
import type {CustomerStatus} from '../../../../domain/customers/records';
import {useRecordQuery} from '../../../store/hooks';
import {searchCustomers} from '../../../sync/cache/searchCustomers';

const PAGE_SIZE = 50;

/** The returned values change when results arrive, not on each keystroke. */
export function useCustomerSearch(
  text: string,
  status: CustomerStatus | undefined,
) {
  const queryKey = `${status ?? ''}:${text}`;
  const [paging, setPaging] = useState({queryKey, limit: PAGE_SIZE});
  const limit = paging.queryKey === queryKey ? paging.limit : PAGE_SIZE;
  const isOpeningPage = !text && !status && limit === PAGE_SIZE;
  const {data: result} = useRecordQuery(
    async reader => ({
      queryKey,
      limit,
      customers: await searchCustomers(reader, {text, status, limit}),
    }),
    [text, status, limit],
    {storageKey: isOpeningPage ? 'customers' : undefined},
  );

  const loadNextPage = useCallback(() => {
    if (result && result.customers.length === result.limit) {
      setPaging({queryKey: result.queryKey, limit: result.limit + PAGE_SIZE});
    }
  }, [result]);

  return {
    customers: result?.customers,
    queryKey: result?.queryKey,
    loadNextPage,
  };
}
