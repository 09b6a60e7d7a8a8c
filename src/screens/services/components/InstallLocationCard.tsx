import {getCoordinates} from '../../../../domain/core/geo';
import type {Customer} from '../../../../domain/customers/records';
import type {Service} from '../../../../domain/services/records';
import {updateService} from '../../../../domain/services/updateService';
import {
  Button,
  FactList,
  FactRow,
  SectionCard,
  Text,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission, useSubmitWrite} from '../../../store/hooks';
import {
  getDestination,
  useOpenDirections,
} from '../../location/hooks/useOpenDirections';
import {useSetLocation} from '../../location/hooks/useSetLocation';

interface InstallLocationCardProps {
  service: Service;
  customer: Customer | undefined;
}

export function InstallLocationCard({
  service,
  customer,
}: InstallLocationCardProps) {
  const {t} = useTranslation();
  const {formatCoordinates} = useFormatter();
  const submitWrite = useSubmitWrite();
  const canEdit = usePermission('service.edit');
  const coordinates = getCoordinates(service);
  const destination =
    coordinates ?? (customer ? getDestination(customer) : null);
  const openDirections = useOpenDirections(destination);
  const {setLocation, dialog} = useSetLocation(
    t('customers.location.setForService'),
    coordinates,
    position => submitWrite(updateService, {id: service.id, ...position}),
  );

  return (
    <SectionCard icon="place" title={t('services.installLocation')}>
      {coordinates ? (
        <FactList>
          <FactRow
            label={t('customers.location.coordinates')}
            value={formatCoordinates(coordinates)}
          />
        </FactList>
      ) : (
        <Text variant="secondary">{t('services.noInstallLocation')}</Text>
      )}
      <Button
        variant="outlined"
        icon="directions"
        label={t('services.routeToService')}
        disabled={!destination}
        onPress={openDirections}
      />
      {canEdit && (
        <Button
          variant="text"
          icon="my-location"
          label={t('customers.location.setFromDevice')}
          onPress={setLocation}
        />
      )}
      {dialog}
    </SectionCard>
  );
}
