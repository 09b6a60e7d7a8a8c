import {useState} from 'react';
import {
  listAuditEntries,
  type AuditEntry,
} from '../../../../domain/admin/endpoints';
import type {
  EndpointInput,
  EndpointOutput,
} from '../../../../domain/core/defineEndpoint';
import {useToast} from '../../../components';
import {useCallEndpoint, useEndpointQuery} from '../../../store/hooks';

type AuditFilter = EndpointInput<typeof listAuditEntries>;
type AuditPage = EndpointOutput<typeof listAuditEntries>;

/** The newest page for `filter`, followed by the older pages that continue it. */
export function useAuditEntries(filter: AuditFilter) {
  const callEndpoint = useCallEndpoint();
  const toast = useToast();
  const {data: firstPage, ...request} = useEndpointQuery(
    listAuditEntries,
    filter,
  );
  const [olderPages, setOlderPages] = useState<Record<string, AuditPage>>({});
  const getPageKey = (after: number | null) => JSON.stringify([filter, after]);

  const entries: AuditEntry[] = [];
  let nextCursor: number | null = null;
  for (let page = firstPage; page; page = olderPages[getPageKey(page.next)]) {
    entries.push(...page.items);
    nextCursor = page.next;
  }

  async function loadPage(after: number) {
    const outcome = await callEndpoint(listAuditEntries, {...filter, after});
    if (outcome.ok) {
      setOlderPages(pages => ({...pages, [getPageKey(after)]: outcome.value}));
    } else {
      toast.showProblem(outcome.problem);
    }
  }

  return {
    ...request,
    entries,
    loadOlder: nextCursor !== null && (() => loadPage(nextCursor)),
  };
}
