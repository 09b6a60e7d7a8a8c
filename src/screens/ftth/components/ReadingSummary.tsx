import {useState} from 'react';
import type {Reading} from '../../../../domain/ftth/records';
import {Button, Column, Row, SyncMarker, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {DiagnosisNotice} from './DiagnosisNotice';
import {ReadingDetailsDialog} from './ReadingDetailsDialog';
import {SignalGauge} from './SignalGauge';

/** A reading's gauge, source, time and diagnosis. */
export function ReadingSummary({reading}: {reading: Reading}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const source = t(`ftth.reading.sources.${reading.source}`);

  return (
    <Column gap="none">
      <SignalGauge sample={reading} />
      <Row gap="sm">
        <Column fill>
          <Text variant="secondary">
            {joinFacts(source, formatDateTime(reading.at))}
          </Text>
        </Column>
        <SyncMarker collection="readings" id={reading.id} />
        <Button
          variant="text"
          label={t('ftth.reading.details')}
          onPress={() => setAreDetailsOpen(true)}
        />
      </Row>
      {reading.diagnosis && (
        <DiagnosisNotice diagnosis={reading.diagnosis} ctoId={reading.ctoId} />
      )}
      {areDetailsOpen && (
        <ReadingDetailsDialog
          reading={reading}
          onDismiss={() => setAreDetailsOpen(false)}
        />
      )}
    </Column>
  );
}
