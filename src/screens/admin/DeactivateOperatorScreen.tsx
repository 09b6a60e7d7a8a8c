import {deactivateOperator} from '../../../domain/admin/deactivateOperator';
import {loadHoldings, type Holdings} from '../../../domain/admin/holdings';
import type {Operator} from '../../../domain/admin/records';
import {
  FactList,
  FactRow,
  FormScreen,
  MissingRecordScreen,
  Notice,
  SectionCard,
  SelectField,
  useToast,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  usePermission,
  useRecordQuery,
  useRecordsByName,
} from '../../store/hooks';
import {useStockGroupOptions} from '../stock/hooks/useStockGroupOptions';

interface HandoverFormProps {
  operator: Operator;
  holdings: Holdings;
}

interface HandoverValues {
  successorId: string | null;
  toStockGroupId: string | null;
}

const NO_HANDOVER: HandoverValues = {successorId: null, toStockGroupId: null};

function HandoverForm({operator, holdings}: HandoverFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const canViewTickets = usePermission('ticket.view');
  const canViewRequests = usePermission('feasibility.view');
  const {records: operators} = useRecordsByName('operators');
  const {records: groups} = useRecordsByName('permission-groups');
  const stockGroupOptions = useStockGroupOptions();
  const {name} = operator;
  const {tickets, feasibilities, products, eligibleSuccessors} = holdings;
  const successors = operators.filter(({id}) =>
    eligibleSuccessors.some(successor => successor.id === id),
  );
  // Work orders that this group cannot read are not on the device, but may exist.
  const mayHaveWorkOrders =
    tickets.length + feasibilities.length > 0 ||
    !canViewTickets ||
    !canViewRequests;
  const hasStock = products.length > 0;

  const form = useWriteForm(deactivateOperator, {
    record: operator,
    defaultValues: NO_HANDOVER,
    onSaved() {
      toast.showSuccess(t('admin.handover.done', {name}));
      navigation.goBack();
    },
  });

  function suggestStockGroup(successorId: string | null) {
    const successor = successors.find(({id}) => id === successorId);
    form.setValue('toStockGroupId', successor?.stockGroupId ?? null);
  }

  return (
    <FormScreen
      form={form}
      title={t('admin.handover.title')}
      subtitle={name}
      submit={{
        label: t('admin.handover.deactivate'),
        tone: 'red',
        needsConnection: true,
      }}>
      <Notice
        tone="amber"
        icon="warning"
        message={t('admin.handover.warning', {name})}
      />
      <SectionCard icon="assignment" title={t('admin.handover.holdings')}>
        <FactList>
          {canViewTickets && (
            <FactRow
              label={t('admin.handover.tickets')}
              value={tickets.length}
            />
          )}
          {canViewRequests && (
            <FactRow
              label={t('admin.handover.feasibilities')}
              value={feasibilities.length}
            />
          )}
          <FactRow
            label={t('admin.handover.products')}
            value={products.length}
          />
        </FactList>
      </SectionCard>
      {(mayHaveWorkOrders || hasStock) && (
        <SectionCard icon="swap-horiz" title={t('admin.handover.section')}>
          {mayHaveWorkOrders && (
            <SelectField
              form={form}
              name="successorId"
              label={t('admin.handover.successor')}
              emptyTitle={t('admin.handover.noSuccessors')}
              options={successors.map(successor => ({
                value: successor.id,
                label: successor.name,
                description: groups.find(({id}) => id === successor.groupId)
                  ?.name,
              }))}
              onChanged={suggestStockGroup}
            />
          )}
          {hasStock && (
            <SelectField
              form={form}
              name="toStockGroupId"
              label={t('admin.handover.stockDestination')}
              options={stockGroupOptions.map(option =>
                option.value === operator.stockGroupId
                  ? {...option, description: t('admin.handover.keepStock')}
                  : option,
              )}
            />
          )}
        </SectionCard>
      )}
    </FormScreen>
  );
}

export function DeactivateOperatorScreen({
  route,
}: ScreenProps<'DeactivateOperator'>) {
  const {operatorId} = route.params;
  const {data: formProps, isLoading} = useRecordQuery(
    async reader => {
      const operator = await reader.get('operators', operatorId);
      return (
        operator && {operator, holdings: await loadHoldings(reader, operator)}
      );
    },
    [operatorId],
  );
  return formProps ? (
    <HandoverForm key={formProps.operator.id} {...formProps} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
