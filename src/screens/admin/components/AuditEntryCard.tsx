import type {TFunction} from 'i18next';
import type {AuditEntry} from '../../../../domain/admin/endpoints';
import type {CollectionName} from '../../../../domain/core/collections';
import {
  Card,
  Column,
  Inset,
  ItemHeader,
  Text,
  type IconName,
} from '../../../components';
import {describeField, describeWrite} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecord, useRecordQuery} from '../../../store/hooks';
import {readRecordLabel} from '../../sync/readRecordLabel';
import {AuditFieldChange, AuditPermissionChanges} from './AuditFieldChange';

const COLLECTION_ICONS: Partial<Record<CollectionName, IconName>> = {
  company: 'business',
  'permission-groups': 'verified-user',
  'stock-groups': 'warehouse',
  operators: 'badge',
  olts: 'dns',
  customers: 'person',
  services: 'wifi',
  tickets: 'confirmation-number',
  feasibilities: 'travel-explore',
  attachments: 'image',
  'map-features': 'place',
  ftth: 'cable',
  readings: 'speed',
  products: 'inventory-2',
  loans: 'router',
  'stock-moves': 'swap-horiz',
  invoices: 'receipt-long',
  emails: 'mail',
};

/** Adds labels for the stock fields that no form edits. */
function describeAuditField(
  t: TFunction,
  collection: CollectionName,
  field: string,
) {
  const stockLabels: Record<string, string> = {
    quantity: t('stock.onHand'),
    faultyQuantity: t('stock.faulty'),
    stockGroupId: t('stock.stockGroup'),
    toGroupId: t('stock.form.destination'),
  };
  return describeField(t, collection, field) ?? stockLabels[field];
}

/** The fields that have a label, without those that a new record left empty. */
function listShownFields(
  t: TFunction,
  {collection, before, after}: AuditEntry,
) {
  return Object.entries(after).flatMap(([field, value]) => {
    const label = describeAuditField(t, collection, field);
    const isEmpty = value === null || value === '' || value === false;
    return label && (before || !isEmpty) ? [{field, label}] : [];
  });
}

export function AuditEntryCard({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {collection, recordId, labelFields, operatorId} = entry;
  const {data: operator} = useRecord('operators', operatorId);
  const {data: recordLabel} = useRecordQuery(
    reader => readRecordLabel(reader, collection, recordId, labelFields),
    [collection, recordId, labelFields],
  );
  const fields = listShownFields(t, entry);

  return (
    <Card testID="audit-entry">
      <ItemHeader
        icon={COLLECTION_ICONS[collection] ?? 'edit'}
        tone={entry.before ? 'blue' : 'green'}
        title={describeWrite(t, entry.action)}
        subtitle={recordLabel}
      />
      {fields.length > 0 && (
        <Inset>
          <Column gap="none">
            {fields.map(({field, label}) =>
              field === 'perms' ? (
                <AuditPermissionChanges key={field} entry={entry} />
              ) : (
                <AuditFieldChange
                  key={field}
                  entry={entry}
                  field={field}
                  label={label}
                />
              ),
            )}
          </Column>
        </Inset>
      )}
      <Text variant="secondary">
        {joinFacts(
          operatorId ? operator?.name : t('admin.audit.system'),
          formatDateTime(entry.at),
        )}
      </Text>
    </Card>
  );
}
