/**
 * The search text lives in a context, so that a keystroke renders the field and
 * the results but not the screen frame between them.
 */
import {createContext, useContext, useState, type ReactNode} from 'react';
import type {CustomerStatus} from '../../../../domain/customers/records';
import {SearchField} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCustomerSearch} from '../hooks/useCustomerSearch';
import {CustomerList} from './CustomerList';

type SearchTextState = [text: string, setText: (text: string) => void];

const SearchTextContext = createContext<SearchTextState>(['', () => {}]);

export function CustomerSearchProvider({children}: {children: ReactNode}) {
  const state = useState('');
  return <SearchTextContext value={state}>{children}</SearchTextContext>;
}

export function CustomerSearchField() {
  const {t} = useTranslation();
  const [text, setText] = useContext(SearchTextContext);
  return (
    <SearchField
      value={text}
      onChange={setText}
      placeholder={t('customers.searchPlaceholder')}
    />
  );
}

export function CustomerSearchResults({status}: {status?: CustomerStatus}) {
  const [text] = useContext(SearchTextContext);
  const search = useCustomerSearch(text, status);
  return (
    <CustomerList
      {...search}
      status={status}
      isFiltered={Boolean(text || status)}
    />
  );
}
