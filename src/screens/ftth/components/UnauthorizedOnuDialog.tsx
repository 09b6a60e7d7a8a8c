import {listUnauthorizedOnus} from '../../../../domain/ftth/endpoints';
import {
  Dialog,
  DividedList,
  EmptyState,
  ErrorState,
  LoadingState,
  MenuRow,
} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useEndpointQuery} from '../../../store/hooks';

interface UnauthorizedOnuDialogProps {
  oltId: string;
  onPick: (serial: string) => void;
  onDismiss: () => void;
}

/** Asks the OLT for its unauthorized ONUs each time it opens. */
export function UnauthorizedOnuDialog({
  oltId,
  onPick,
  onDismiss,
}: UnauthorizedOnuDialogProps) {
  const {t} = useTranslation();
  const {data, problem, isLoading, reload} = useEndpointQuery(
    listUnauthorizedOnus,
    {id: oltId},
  );

  function renderContent() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (problem) {
      return (
        <ErrorState message={describeProblem(t, problem)} onRetry={reload} />
      );
    }
    if (data && data.items.length > 0) {
      return (
        <DividedList>
          {data.items.map(({serial, ponPort, model}) => (
            <MenuRow
              key={`${ponPort}/${serial}`}
              icon="router"
              label={serial}
              description={joinFacts(`PON ${ponPort}`, model)}
              hasChevron={false}
              onPress={() => onPick(serial)}
            />
          ))}
        </DividedList>
      );
    }
    return (
      <EmptyState
        icon="router"
        title={t('ftth.newOnus.emptyTitle')}
        message={t('ftth.newOnus.emptyMessage')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: reload}}
      />
    );
  }

  return (
    <Dialog title={t('ftth.newOnus.title')} onDismiss={onDismiss}>
      {renderContent()}
    </Dialog>
  );
}
