import type {TFunction} from 'i18next';
import {View} from 'react-native';
import type {HistoryEntry} from '../../../../domain/history/records';
import {Text, type Status} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useTheme} from '../../../theme/useTheme';
import {describeState, STATE_TONES} from '../describeState';
import {useStyles} from './HistoryRow.styles';

/** An entry that reached the server later than this also shows the time received. */
const MAX_UNREPORTED_DELAY_MS = 5 * 60_000;

const KIND_TONES = {
  created: STATE_TONES.open,
  missing_location: 'red',
  transition: 'slate',
  assignment: STATE_TONES.assigned,
  edit: 'slate',
  note: 'slate',
  material: 'slate',
  conversion: 'green',
} as const;

function describeEntry(
  t: TFunction,
  entry: HistoryEntry,
  assigneeName: string,
): Status {
  const kind = entry.toState === 'assigned' ? 'assignment' : entry.kind;
  if (kind === 'transition' && entry.toState) {
    return describeState(t, entry.parentType, entry.toState);
  }
  return {
    label: t(`history.kinds.${kind}`, {name: assigneeName}),
    tone: KIND_TONES[kind],
  };
}

interface HistoryRowProps {
  entry: HistoryEntry;
  isLast: boolean;
  getOperatorName: (operatorId: string | null) => string;
}

export function HistoryRow({entry, isLast, getOperatorName}: HistoryRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = useTheme();
  const {formatTimestamp} = useFormatter();
  const {material, note, at, receivedAt} = entry;
  const {label, tone} = describeEntry(
    t,
    entry,
    getOperatorName(entry.assigneeId),
  );
  const isDelayed =
    Date.parse(receivedAt) - Date.parse(at) > MAX_UNREPORTED_DELAY_MS;

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, {backgroundColor: tones[tone].accent}]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <Text variant="value">{label}</Text>
        <Text variant="secondary">
          {joinFacts(
            getOperatorName(entry.operatorId),
            formatTimestamp(at),
            isDelayed &&
              t('history.receivedAt', {time: formatTimestamp(receivedAt)}),
          )}
        </Text>
        {material && (
          <Text variant="secondary" color="text" style={styles.detail}>
            {joinFacts(
              `${material.qty} × ${material.productName}`,
              material.serial,
            )}
          </Text>
        )}
        {note !== '' && (
          <Text
            selectable
            variant="secondary"
            color="text"
            style={styles.detail}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}
