import {getDistanceMeters, type Coordinates} from '../../../../domain/core/geo';
import {Button, Dialog, LoadingState, Notice} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {LocationFixSummary} from './LocationFixSummary';

interface SetLocationDialogProps {
  title: string;
  /** Null until the first fix arrives. */
  fix: LocationFix | null;
  savedCoordinates: Coordinates | null;
  onRetry: () => Promise<void>;
  onSave: (fix: LocationFix) => Promise<void>;
  onDismiss: () => void;
}

export function SetLocationDialog({
  title,
  fix,
  savedCoordinates,
  onRetry,
  onSave,
  onDismiss,
}: SetLocationDialogProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();

  if (!fix) {
    return (
      <Dialog title={title} onDismiss={onDismiss}>
        <LoadingState message={t('attachments.location.locating')} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('customers.location.tryAgain')}
            onPress={onRetry}
          />
          <Button
            label={t(
              savedCoordinates
                ? 'customers.location.replace'
                : 'customers.location.save',
            )}
            onPress={() => onSave(fix)}
          />
        </>
      }>
      <LocationFixSummary fix={fix} />
      {savedCoordinates && (
        <Notice
          icon="place"
          message={t('customers.location.pinMoves', {
            distance: formatDistance(getDistanceMeters(savedCoordinates, fix)),
          })}
        />
      )}
    </Dialog>
  );
}
