import {addNote} from '../../../../domain/history/addNote';
import {canAnnotateParent} from '../../../../domain/history/parents';
import {sortHistory} from '../../../../domain/history/sortHistory';
import {
  getParentFields,
  type WorkOrder,
} from '../../../../domain/workOrders/workOrder';
import {
  Column,
  FormDialog,
  SectionCard,
  Text,
  TextField,
  useOpenDialog,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useActor, useOperatorNames, useRecordsBy} from '../../../store/hooks';
import {HistoryRow} from './HistoryRow';

interface HistoryCardProps {
  workOrder: WorkOrder;
}

function NoteDialog({
  workOrder,
  onDismiss,
}: HistoryCardProps & {onDismiss: () => void}) {
  const {t} = useTranslation();
  const form = useWriteForm(addNote, {
    defaultValues: {...getParentFields(workOrder), note: ''},
    onSaved: onDismiss,
  });
  return (
    <FormDialog form={form} title={t('history.addNote')} onDismiss={onDismiss}>
      <TextField
        autoFocus
        multiline
        form={form}
        name="note"
        label={t('fields.history.note')}
      />
    </FormDialog>
  );
}

export function HistoryCard({workOrder}: HistoryCardProps) {
  const {t} = useTranslation();
  const canAddNote = canAnnotateParent(useActor(), workOrder.type);
  const getOperatorName = useOperatorNames();
  const {data: entries} = useRecordsBy('history', 'parentId', workOrder.id);
  const openDialog = useOpenDialog();

  return (
    <SectionCard
      icon="history"
      title={t('history.title')}
      action={
        canAddNote && {
          label: t('history.addNote'),
          onPress: () => openDialog(NoteDialog, {workOrder}),
        }
      }>
      {entries?.length === 0 ? (
        <Text variant="secondary">{t('history.empty')}</Text>
      ) : (
        <Column role="list" gap="none">
          {sortHistory(entries ?? []).map((entry, index, {length}) => (
            <HistoryRow
              key={entry.id}
              entry={entry}
              isLast={index === length - 1}
              getOperatorName={getOperatorName}
            />
          ))}
        </Column>
      )}
    </SectionCard>
  );
}
