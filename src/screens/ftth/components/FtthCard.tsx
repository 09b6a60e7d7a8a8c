import {sortNewestFirst} from '../../../../domain/ftth/readings';
import type {FtthData} from '../../../../domain/ftth/records';
import {
  Button,
  ButtonRow,
  ProblemNotice,
  SectionCard,
  SyncNotice,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useRecord, useRecordsBy} from '../../../store/hooks';
import {useCollectInfo} from '../hooks/useCollectInfo';
import {useProvisioning} from '../hooks/useProvisioning';
import {BoxTickets} from './BoxTickets';
import {FtthFacts} from './FtthFacts';
import {MeterReadingButton} from './MeterReadingButton';
import {ProvisionNotice} from './ProvisionNotice';
import {ProvisionProgressDialog} from './ProvisionProgressDialog';
import {ReadingSummary} from './ReadingSummary';
import {SignalGauge} from './SignalGauge';

function OltActions({ftth}: {ftth: FtthData}) {
  const collection = useCollectInfo(ftth.serviceId);
  const provisioning = useProvisioning(ftth);

  return (
    <>
      <ProvisionNotice ftth={ftth} />
      <ProblemNotice problem={provisioning.problem ?? collection.problem} />
      {collection.button && (
        <ButtonRow>
          <Button {...collection.button} variant="outlined" />
          {provisioning.button && <Button {...provisioning.button} />}
        </ButtonRow>
      )}
      {provisioning.isProgressOpen && ftth.provisionJob && (
        <ProvisionProgressDialog
          ftth={ftth}
          job={ftth.provisionJob}
          onDismiss={provisioning.closeProgress}
        />
      )}
    </>
  );
}

/** The FTTH section of a service: its latest reading, its data and the OLT actions. */
export function FtthCard({serviceId}: {serviceId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('ftth.edit');
  const {data: ftth} = useRecord('ftth', serviceId);
  const {data: readings} = useRecordsBy('readings', 'serviceId', serviceId);
  if (!ftth || !readings) {
    return null;
  }
  const [latestReading] = sortNewestFirst(readings);

  return (
    <SectionCard
      icon="cable"
      title={t('ftth.title')}
      action={
        canEdit && {
          label: t('common.edit'),
          accessibilityLabel: t('ftth.form.title'),
          onPress: () => navigation.navigate('FtthForm', {serviceId}),
        }
      }>
      <SyncNotice collection="ftth" id={serviceId} />
      {latestReading ? (
        <ReadingSummary reading={latestReading} />
      ) : (
        <SignalGauge sample={ftth} />
      )}
      <FtthFacts ftth={ftth} />
      {/* The key discards failures that were about data since edited. */}
      <OltActions
        key={[ftth.id, ftth.olt, ftth.onuSerial, ftth.vlan].join()}
        ftth={ftth}
      />
      <MeterReadingButton serviceId={serviceId} />
      {ftth.ctoId && <BoxTickets ctoId={ftth.ctoId} />}
    </SectionCard>
  );
}
