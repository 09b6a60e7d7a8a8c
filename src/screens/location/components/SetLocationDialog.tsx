import {useTranslation} from 'react-i18next';
import {getDistanceMeters, type Coordinates} from '../../../../domain/core/geo';
import {Button, Dialog, Notice} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
import {useFormatter} from '../../../i18n/useFormatter';
import {LocationFixSummary} from './LocationFixSummary';

interface SetLocationDialogProps {
  title: string;
  fix: LocationFix;
  savedCoordinates: Coordinates | null;
  onRetry: () => Promise<void>;
  onSave: () => Promise<void>;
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
            onPress={onSave}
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
