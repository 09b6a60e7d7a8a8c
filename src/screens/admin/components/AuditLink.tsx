import type {CollectionName} from '../../../../domain/core/collections';
import {MenuCard, MenuRow} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission} from '../../../store/hooks';

interface AuditLinkProps {
  collection: CollectionName;
  recordId: string;
}

/** Opens one record's audit log. It renders nothing without `audit.view`. */
export function AuditLink({collection, recordId}: AuditLinkProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canViewAudit = usePermission('audit.view');

  if (!canViewAudit) {
    return null;
  }
  return (
    <MenuCard>
      <MenuRow
        needsConnection
        icon="manage-search"
        tone="violet"
        label={t('admin.audit.title')}
        description={t('admin.audit.description')}
        onPress={() => navigation.navigate('AuditLog', {collection, recordId})}
      />
    </MenuCard>
  );
}
