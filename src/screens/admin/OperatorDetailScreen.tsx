import {reactivateOperator} from '../../../domain/admin/operatorWrites';
import type {Operator} from '../../../domain/admin/records';
import {
  Button,
  Card,
  DetailScreen,
  FactList,
  FactRow,
  ItemHeader,
  MenuCard,
  MenuRow,
  MissingRecordScreen,
  useToast,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecord, useSubmitWrite} from '../../store/hooks';
import {AuditLink} from './components/AuditLink';
import {DevicesCard} from './components/DevicesCard';
import {describeOperatorStatus} from './describeStaff';

function OperatorDetail({operator}: {operator: Operator}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const canViewAudit = usePermission('audit.view');
  const {id: operatorId, name, groupId, stockGroupId} = operator;
  const {data: group} = useRecord('permission-groups', groupId);
  const {data: stockGroup} = useRecord('stock-groups', stockGroupId);

  async function submitReactivation() {
    const outcome = await submitWrite(reactivateOperator, {id: operatorId});
    toast.showOutcome(outcome, t('admin.operators.added', {name}));
  }

  return (
    <DetailScreen
      title={name}
      subtitle={t('admin.operators.operator')}
      status={describeOperatorStatus(t, operator)}
      actions={
        <>
          {operator.active ? (
            <Button
              variant="outlined"
              tone="red"
              label={t('admin.handover.deactivate')}
              onPress={() =>
                navigation.navigate('DeactivateOperator', {operatorId})
              }
            />
          ) : (
            <Button
              needsConnection
              variant="outlined"
              tone="green"
              label={t('admin.operators.reactivate')}
              onPress={submitReactivation}
            />
          )}
          <Button
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('OperatorForm', {operatorId})}
          />
        </>
      }>
      <Card>
        <ItemHeader initialsOf={name} title={name} subtitle={operator.email} />
        <FactList>
          <FactRow
            label={t('fields.operators.groupId')}
            value={group?.name}
            onPress={() =>
              navigation.navigate('PermissionGroupForm', {groupId})
            }
          />
          <FactRow
            label={t('fields.operators.stockGroupId')}
            value={stockGroup?.name}
            onPress={() =>
              navigation.navigate('StockGroupDetail', {stockGroupId})
            }
          />
        </FactList>
      </Card>
      {operator.active && <DevicesCard operatorId={operatorId} />}
      {canViewAudit && (
        <MenuCard>
          <MenuRow
            needsConnection
            icon="history"
            tone="violet"
            label={t('admin.operators.activity')}
            onPress={() => navigation.navigate('AuditLog', {operatorId})}
          />
        </MenuCard>
      )}
      <AuditLink collection="operators" recordId={operatorId} />
    </DetailScreen>
  );
}

export function OperatorDetailScreen({route}: ScreenProps<'OperatorDetail'>) {
  const {data: operator, isLoading} = useRecord(
    'operators',
    route.params.operatorId,
  );
  return operator ? (
    <OperatorDetail operator={operator} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
