import type {AuditEntry} from '../../../../domain/admin/endpoints';
import type {Language} from '../../../../domain/admin/records';
import type {CollectionName} from '../../../../domain/core/collections';
import {PERMISSIONS} from '../../../../domain/core/permissions';
import {Column, Row, Text} from '../../../components';
import {LANGUAGE_NAMES} from '../../../i18n/languages';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';
import {useFieldValueText} from '../../sync/hooks/useFieldValueText';
import {describeNumberFormat} from '../hooks/useRegionalOptions';
import {useStyles} from './AuditFieldChange.styles';

/** Keeps a contract text from filling the list. */
const MAX_VALUE_LINES = 8;

interface AuditFieldChangeProps {
  entry: AuditEntry;
  field: string;
  label: string;
}

function useAuditValueText(
  collection: CollectionName,
  field: string,
  value: unknown,
): string {
  const {currency} = useCompany();
  const text = useFieldValueText(collection, field, value);
  if (value && field === 'language') {
    return LANGUAGE_NAMES[value as Language];
  }
  if (value && field === 'numberLocale') {
    return describeNumberFormat({currency, numberLocale: text});
  }
  return text;
}

/** A field's new value, below its previous one unless the record is new. */
export function AuditFieldChange({entry, field, label}: AuditFieldChangeProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const before = useAuditValueText(
    entry.collection,
    field,
    entry.before?.[field],
  );
  const after = useAuditValueText(entry.collection, field, entry.after[field]);
  const hadValue = (entry.before?.[field] ?? '') !== '';

  return (
    <Row
      accessible
      role="group"
      aria-label={
        hadValue ? t('admin.audit.change', {label, before, after}) : undefined
      }
      align="flex-start"
      style={styles.row}>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Column gap="none" style={styles.values}>
        {hadValue && (
          <Text
            variant="secondary"
            numberOfLines={MAX_VALUE_LINES}
            style={styles.previousValue}>
            {before}
          </Text>
        )}
        <Text variant="value" numberOfLines={MAX_VALUE_LINES}>
          {after}
        </Text>
      </Column>
    </Row>
  );
}

function includesPermission(perms: unknown, permission: string): boolean {
  return Array.isArray(perms) && perms.includes(permission);
}

/** A row for each permission that an entry of a permission group grants or withdraws. */
export function AuditPermissionChanges({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return PERMISSIONS.map(permission => {
    const isGranted = includesPermission(entry.after.perms, permission);
    const wasGranted = includesPermission(entry.before?.perms, permission);
    return (
      isGranted !== wasGranted && (
        <Row key={permission} align="flex-start" style={styles.row}>
          <Text
            variant="secondary"
            tone={isGranted ? 'green' : 'red'}
            style={styles.label}>
            {t(isGranted ? 'admin.audit.granted' : 'admin.audit.withdrawn')}
          </Text>
          <Text variant="value" style={styles.values}>
            {t(`admin.permissions.${permission}`)}
          </Text>
        </Row>
      )
    );
  });
}
