import {Button, Notice} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecordQuery} from '../../../store/hooks';
import {findDocumentHolder} from '../findDocumentHolder';

interface DuplicateDocumentNoticeProps {
  document: string;
  /** The customer being edited, if any. */
  customerId: string | undefined;
}

export function DuplicateDocumentNotice({
  document,
  customerId,
}: DuplicateDocumentNoticeProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: holder} = useRecordQuery(
    reader => findDocumentHolder(reader, document, customerId),
    [document, customerId],
  );

  if (!holder) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="warning"
      message={t('customers.duplicate.message', {name: holder.name})}>
      <Button
        tone="amber"
        label={t('customers.duplicate.open')}
        onPress={() =>
          navigation.navigate('CustomerDetail', {customerId: holder.id})
        }
      />
    </Notice>
  );
}
