import {ACCURACY_WARNING_METERS} from '../../../../domain/core/geo';
import {
  Column,
  Inset,
  Notice,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import type {LocationFix} from '../../../device/LocationService';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';

interface LocationFixSummaryProps {
  fix: Pick<LocationFix, 'lat' | 'lng' | 'accuracyMeters'>;
}

/** A fix's coordinates and accuracy, with a warning when the accuracy is poor. */
export function LocationFixSummary({fix}: LocationFixSummaryProps) {
  const {t} = useTranslation();
  const {formatCoordinates, formatDistance} = useFormatter();
  const isInaccurate = fix.accuracyMeters > ACCURACY_WARNING_METERS;

  return (
    <Column>
      <Inset>
        <Row wrap justify="space-between">
          <Text variant="secondary" selectable>
            {formatCoordinates(fix)}
          </Text>
          <StatusPill
            label={`±${formatDistance(fix.accuracyMeters)}`}
            tone={isInaccurate ? 'amber' : 'green'}
          />
        </Row>
      </Inset>
      {isInaccurate && (
        <Notice
          tone="amber"
          icon="warning"
          message={t('customers.location.lowAccuracy', {
            limit: formatDistance(ACCURACY_WARNING_METERS),
          })}
        />
      )}
    </Column>
  );
}
