import {
  Button,
  FactList,
  FactRow,
  Notice,
  Row,
  Spinner,
  Text,
} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSyncStatus} from '../../../store/hooks';
import {PortGrid} from '../../ftth/components/PortGrid';
import type {BoxPortsState} from '../hooks/useBoxPorts';

export function BoxPortList({
  ports,
  problem,
  isLoading,
  reload,
}: BoxPortsState) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatTimestamp} = useFormatter();
  const {lastSyncedAt} = useSyncStatus();

  return (
    <>
      {ports && (
        <PortGrid portCount={ports.ports} usedPorts={ports.usedPorts} />
      )}
      {isLoading && (
        <Row role="status">
          <Spinner size={20} />
          <Text variant="secondary">{t('map.ports.loading')}</Text>
        </Row>
      )}
      {problem && (
        <Notice
          tone="amber"
          icon="cloud-off"
          title={
            problem.code === 'needs_connection'
              ? `${t('common.needsConnection')}.`
              : describeProblem(t, problem)
          }
          message={
            ports && lastSyncedAt
              ? t('map.ports.lastKnown', {time: formatTimestamp(lastSyncedAt)})
              : t('map.ports.unknown')
          }>
          {problem.code !== 'needs_connection' && (
            <Button
              variant="outlined"
              icon="refresh"
              label={t('common.retry')}
              onPress={reload}
            />
          )}
        </Notice>
      )}
      {ports && !isLoading && (
        <FactList>
          {ports.items.map(({port, used, serviceId, customerName}) =>
            used ? (
              <FactRow
                key={port}
                label={t('map.ports.usedPort', {port})}
                value={customerName}
                onPress={
                  serviceId
                    ? () => navigation.navigate('ServiceDetail', {serviceId})
                    : undefined
                }
              />
            ) : (
              <FactRow
                key={port}
                label={t('map.ports.port', {port})}
                value={t('map.ports.free')}
                tone="green"
              />
            ),
          )}
        </FactList>
      )}
    </>
  );
}
