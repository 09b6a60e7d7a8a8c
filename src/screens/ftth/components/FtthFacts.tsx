import {isOltId, type FtthData} from '../../../../domain/ftth/records';
import {FactList, FactRow, StatusPill} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecord} from '../../../store/hooks';
import {PROVISION_STATE_TONES} from '../tones';

export function FtthFacts({ftth}: {ftth: FtthData}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: olt} = useRecord('olts', ftth.olt || null);
  // Undefined for groups without `map.view`.
  const {data: box} = useRecord('map-features', ftth.ctoId);
  const portLabel =
    ftth.port !== null && t('ftth.ports.number', {port: ftth.port});

  return (
    <FactList>
      <FactRow
        label={t('fields.ftth.olt')}
        value={isOltId(ftth.olt) ? olt?.name : ftth.olt}
      />
      <FactRow
        label={t('fields.ftth.ctoId')}
        value={joinFacts(box?.label, portLabel)}
        onPress={
          box && (() => navigation.navigate('SplitterBox', {featureId: box.id}))
        }
      />
      <FactRow
        label={t('fields.ftth.onuSerial')}
        value={ftth.onuSerial}
        isMono={ftth.onuSerial !== ''}
      />
      <FactRow label={t('fields.ftth.vlan')} value={ftth.vlan} />
      <FactRow label={t('ftth.provision.title')}>
        <StatusPill
          label={t(`values.ftth.provisionState.${ftth.provisionState}`)}
          tone={PROVISION_STATE_TONES[ftth.provisionState]}
        />
      </FactRow>
    </FactList>
  );
}
