import {
  Button,
  DetailScreen,
  FactList,
  FactRow,
  MissingRecordScreen,
  Notice,
  SectionCard,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord} from '../../store/hooks';
import {OltConnectionCard} from './components/OltConnectionCard';
import {OltHostKeyCard} from './components/OltHostKeyCard';
import {getOltStatus} from './oltLabels';

export function OltDetailScreen({route}: ScreenProps<'OltDetail'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: olt, isLoading} = useRecord('olts', route.params.oltId);
  if (!olt) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }

  return (
    <DetailScreen
      title={olt.name}
      subtitle={t(`values.olts.vendor.${olt.vendor}`)}
      status={getOltStatus(t, olt)}
      actions={
        <Button
          variant="outlined"
          icon="edit"
          label={t('ftth.olts.edit')}
          onPress={() => navigation.navigate('OltForm', {oltId: olt.id})}
        />
      }>
      {olt.vendor === 'manual' ? (
        <Notice icon="info" message={t('ftth.olts.manualHint')} />
      ) : (
        <>
          {/* The key discards a test result once the settings change. */}
          <OltConnectionCard key={olt.id + olt.updatedAt} olt={olt} />
          <SectionCard icon="tune" title={t('ftth.provision.title')}>
            {!olt.writeEnabled && (
              <Notice tone="amber" message={t('ftth.olts.readOnlyHint')} />
            )}
            <FactList>
              <FactRow
                label={t(`ftth.olts.profiles.${olt.vendor}.line`)}
                value={olt.lineProfile}
              />
              <FactRow
                label={t(`ftth.olts.profiles.${olt.vendor}.service`)}
                value={olt.serviceProfile}
              />
              <FactRow label={t('fields.olts.gemIndex')} value={olt.gemIndex} />
              <FactRow
                label={t('fields.olts.userVlan')}
                value={olt.userVlan ?? t('ftth.olts.sameAsServiceVlan')}
              />
            </FactList>
          </SectionCard>
          <OltHostKeyCard olt={olt} />
        </>
      )}
    </DetailScreen>
  );
}
