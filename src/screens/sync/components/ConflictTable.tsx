import {View} from 'react-native';
import type {CollectionName} from '../../../../domain/core/collections';
import {DividedList, Inset, Text} from '../../../components';
import {describeField} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
import {useConflictFields} from '../../../store/hooks';
import type {PendingChange} from '../../../sync/outbox/PendingChange';
import {useFieldValueText} from '../hooks/useFieldValueText';
import {useStyles} from '../SyncScreen.styles';

interface ConflictRowProps {
  label: string;
  collection: CollectionName;
  field: string;
  serverValue: unknown;
  localValue: unknown;
}

function ConflictRow({
  label,
  collection,
  field,
  serverValue,
  localValue,
}: ConflictRowProps) {
  const styles = useStyles();
  const serverText = useFieldValueText(collection, field, serverValue);
  const localText = useFieldValueText(collection, field, localValue);

  return (
    <View role="row" style={styles.tableRow}>
      <Text role="rowheader" variant="secondary" style={styles.labelCell}>
        {label}
      </Text>
      <Text
        selectable
        role="cell"
        variant="secondary"
        color="text"
        style={styles.valueCell}>
        {serverText}
      </Text>
      <Text
        selectable
        role="cell"
        variant="value"
        tone="blue"
        style={styles.valueCell}>
        {localText}
      </Text>
    </View>
  );
}

/** The server's value beside the operator's, for each field that a conflicting change edits. */
export function ConflictTable({change}: {change: PendingChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data: fields = []} = useConflictFields(change);
  const rows = fields.flatMap(conflict => {
    const label = describeField(t, conflict.collection, conflict.field);
    return label ? [{...conflict, label}] : [];
  });

  if (rows.length === 0) {
    return null;
  }
  return (
    <Inset role="table" style={styles.table}>
      <DividedList>
        <View role="row" style={styles.tableRow}>
          <View role="cell" style={styles.labelCell} />
          <Text role="columnheader" variant="value" style={styles.valueCell}>
            {t('sync.serverColumn')}
          </Text>
          <Text role="columnheader" variant="value" style={styles.valueCell}>
            {t('sync.localColumn')}
          </Text>
        </View>
        {rows.map(row => (
          <ConflictRow
            key={`${row.collection}/${row.recordId}/${row.field}`}
            {...row}
          />
        ))}
      </DividedList>
    </Inset>
  );
}
