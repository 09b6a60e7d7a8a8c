import {sortNewestFirst} from '../../../../domain/ftth/readings';
import type {Reading} from '../../../../domain/ftth/records';
import type {SignalSample} from '../../../../domain/ftth/signalGrade';
import {findCustomerName} from '../../../../domain/ftth/splitterBox';
import {
  Column,
  Dialog,
  FactList,
  FactRow,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery, useRecordsBy} from '../../../store/hooks';
import {useStyles} from './ReadingDetailsDialog.styles';
import {GradePill} from './SignalGauge';

const MAX_LISTED_READINGS = 20;

interface SignalRowProps {
  title: string;
  subtitle: string;
  sample: SignalSample;
}

function SignalRow({title, subtitle, sample}: SignalRowProps) {
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  return (
    <Row gap="sm" style={styles.row}>
      <Column fill gap="none">
        <Text variant="value">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      {sample.signalDbm !== null && (
        <Text variant="value">{formatNumber(sample.signalDbm, 1)}</Text>
      )}
      <GradePill sample={sample} />
    </Row>
  );
}

function OnuFacts({reading}: {reading: Reading}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {onuState, ponPort, distanceMeters, lastDownCause} = reading;
  return (
    <FactList>
      <FactRow
        label={t('ftth.reading.onuState')}
        value={onuState && t(`ftth.reading.onuStates.${onuState}`)}
        tone={onuState === 'online' ? 'green' : 'red'}
      />
      <FactRow label={t('ftth.reading.ponPort')} value={ponPort} />
      <FactRow
        label={t('ftth.reading.distance')}
        value={
          distanceMeters === null ? null : `${formatNumber(distanceMeters)} m`
        }
      />
      <FactRow
        label={t('ftth.reading.lastDownCause')}
        value={lastDownCause && t(`ftth.reading.downCauses.${lastDownCause}`)}
      />
    </FactList>
  );
}

interface ReadingDetailsDialogProps {
  reading: Reading;
  onDismiss: () => void;
}

/** The evidence behind a reading: the ONU's state, its neighbors and the line's history. */
export function ReadingDetailsDialog({
  reading,
  onDismiss,
}: ReadingDetailsDialogProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {data: readings = []} = useRecordsBy(
    'readings',
    'serviceId',
    reading.serviceId,
  );
  const {data: neighbors = []} = useRecordQuery(
    reader =>
      Promise.all(
        reading.neighbors.map(async neighbor => ({
          ...neighbor,
          customerName: await findCustomerName(reader, neighbor.serviceId),
        })),
      ),
    [reading.neighbors],
  );

  return (
    <Dialog title={t('ftth.reading.detailsTitle')} onDismiss={onDismiss}>
      {reading.source === 'olt' && <OnuFacts reading={reading} />}
      {neighbors.length > 0 && (
        <>
          <Text variant="bodyStrong">{t('ftth.reading.neighbors')}</Text>
          <FactList>
            {neighbors.map(({serviceId, customerName, port, ...sample}) => (
              <SignalRow
                key={serviceId}
                title={customerName}
                subtitle={port ? t('ftth.ports.number', {port}) : ''}
                sample={sample}
              />
            ))}
          </FactList>
        </>
      )}
      <Text variant="bodyStrong">{t('ftth.reading.history')}</Text>
      <FactList>
        {sortNewestFirst(readings)
          .slice(0, MAX_LISTED_READINGS)
          .map(item => (
            <SignalRow
              key={item.id}
              title={formatDateTime(item.at)}
              subtitle={t(`ftth.reading.sources.${item.source}`)}
              sample={item}
            />
          ))}
      </FactList>
    </Dialog>
  );
}
