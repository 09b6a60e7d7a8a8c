import {useState} from 'react';
import {getCoordinates, type Coordinates} from '../../../domain/core/geo';
import {compareText} from '../../../domain/core/text';
import type {FtthData, Olt} from '../../../domain/ftth/records';
import {
  Button,
  FormScreen,
  MissingRecordScreen,
  NumberField,
  SectionCard,
  SelectField,
  TextField,
} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecordQuery} from '../../store/hooks';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {BoxField} from './components/BoxField';
import {PortField} from './components/PortField';
import {UnauthorizedOnuDialog} from './components/UnauthorizedOnuDialog';
import {useFtthForm} from './hooks/useFtthForm';

interface FtthFormData {
  ftth: FtthData;
  olts: Olt[];
  subtitle: string;
  installLocation: Coordinates | null;
}

async function loadFormData(
  reader: LocalReader,
  serviceId: string,
): Promise<FtthFormData | undefined> {
  const ftth = await reader.get('ftth', serviceId);
  const service = await reader.get('services', serviceId);
  const customer =
    service && (await reader.get('customers', service.customerId));
  if (!ftth || !service || !customer) {
    return undefined;
  }
  return {
    ftth,
    olts: await reader.list('olts'),
    subtitle: joinFacts(customer.name, service.plan),
    installLocation: getCoordinates(service) ?? getCoordinates(customer),
  };
}

function LoadedFtthForm({ftth, olts, subtitle, installLocation}: FtthFormData) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const form = useFtthForm(ftth, () => navigation.goBack());
  const [isOnuListOpen, setIsOnuListOpen] = useState(false);
  const [ctoId, oltId] = form.watch(['ctoId', 'olt']);
  const olt = olts.find(({id}) => id === oltId);
  const oltOptions = olts
    .map(({id, name}) => ({value: id, label: name}))
    .sort((left, right) => compareText(left.label, right.label));

  function pickSerial(serial: string) {
    setIsOnuListOpen(false);
    form.setValue('onuSerial', serial, {shouldDirty: true});
    form.clearErrors('onuSerial');
  }

  return (
    <FormScreen form={form} title={t('ftth.form.title')} subtitle={subtitle}>
      <SectionCard icon="hub" title={t('ftth.form.boxSection')}>
        <BoxField form={form} origin={installLocation} />
        {ctoId && <PortField form={form} serviceId={ftth.id} ctoId={ctoId} />}
      </SectionCard>
      <SectionCard icon="router" title={t('ftth.form.onuSection')}>
        <SelectField
          form={form}
          name="olt"
          label={t('fields.ftth.olt')}
          hint={olts.length === 0 ? t('ftth.form.noOlts') : undefined}
          options={oltOptions}
          isOptional
        />
        <TextField
          form={form}
          name="onuSerial"
          label={t('fields.ftth.onuSerial')}
          hint={t('ftth.form.serialHint')}
          kind="code"
          isOptional
        />
        {olt && olt.vendor !== 'manual' && (
          <Button
            variant="outlined"
            icon="radar"
            label={t('ftth.newOnus.open')}
            needsConnection
            onPress={() => setIsOnuListOpen(true)}
          />
        )}
        <NumberField
          form={form}
          name="vlan"
          label={t('fields.ftth.vlan')}
          isOptional
        />
      </SectionCard>
      <SectionCard icon="speed" title={t('ftth.meter.title')}>
        <NumberField
          form={form}
          name="signalDbm"
          label={t('ftth.meter.signal')}
          hint={t('ftth.meter.hint')}
          suffix="dBm"
          allowsDecimals
          allowsNegative
          isOptional
        />
      </SectionCard>
      {isOnuListOpen && olt && (
        <UnauthorizedOnuDialog
          oltId={olt.id}
          onPick={pickSerial}
          onDismiss={() => setIsOnuListOpen(false)}
        />
      )}
    </FormScreen>
  );
}

export function FtthFormScreen({route}: ScreenProps<'FtthForm'>) {
  const {serviceId} = route.params;
  const {data, isLoading} = useRecordQuery(
    reader => loadFormData(reader, serviceId),
    [serviceId],
  );
  return data ? (
    <LoadedFtthForm key={data.ftth.id} {...data} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
