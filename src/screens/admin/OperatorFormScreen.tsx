import {
  createOperator,
  updateOperator,
} from '../../../domain/admin/operatorWrites';
import type {Operator} from '../../../domain/admin/records';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  SelectField,
  TextField,
  useToast,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useActor, useRecord, useRecordsByName} from '../../store/hooks';
import {useStockGroupOptions} from '../stock/hooks/useStockGroupOptions';
import {describePermissionCount} from './describeStaff';
import {useConfirmOwnDemotion} from './hooks/useConfirmOwnDemotion';

const NEW_STOCK_GROUP = 'new';

function OperatorForm({operator}: {operator?: Operator}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOwnRecord = useActor().operatorId === operator?.id;
  const confirmOwnDemotion = useConfirmOwnDemotion();
  const {records: groups} = useRecordsByName('permission-groups');
  const stockGroupOptions = useStockGroupOptions();
  const newStockGroupOption = {
    value: NEW_STOCK_GROUP,
    label: t('admin.operators.newStockGroup'),
  };

  const form = useWriteForm(operator ? updateOperator : createOperator, {
    record: operator,
    defaultValues: {
      name: operator?.name ?? '',
      email: operator?.email ?? '',
      groupId: operator?.groupId ?? null,
      stockGroupId: operator?.stockGroupId ?? NEW_STOCK_GROUP,
    },
    toInput: ({stockGroupId, ...values}) => ({
      ...values,
      stockGroupId: stockGroupId === NEW_STOCK_GROUP ? null : stockGroupId,
    }),
    confirmSave: async () => !isOwnDemotion() || confirmOwnDemotion(),
    onSaved: handleSaved,
  });

  function isOwnDemotion(): boolean {
    const group = groups.find(({id}) => id === form.getValues('groupId'));
    return isOwnRecord && !group?.perms.includes('admin.manage');
  }

  function handleSaved({id}: {id: string}): void {
    if (isOwnDemotion()) {
      navigation.navigate('More');
    } else if (operator) {
      navigation.goBack();
    } else {
      const name = form.getValues('name');
      toast.showSuccess(t('admin.operators.added', {name}));
      navigation.replace('OperatorDetail', {operatorId: id});
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(operator ? 'admin.operators.edit' : 'admin.operators.add')}
      submit={{needsConnection: true}}>
      <SectionCard icon="badge" title={t('admin.operators.person')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('fields.operators.name')}
        />
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('fields.operators.email')}
          hint={t('admin.operators.emailHint')}
        />
      </SectionCard>
      <SectionCard icon="verified-user" title={t('admin.operators.access')}>
        <SelectField
          form={form}
          name="groupId"
          label={t('fields.operators.groupId')}
          options={groups.map(group => ({
            value: group.id,
            label: group.name,
            description: describePermissionCount(t, group),
          }))}
        />
        <SelectField
          form={form}
          name="stockGroupId"
          label={t('fields.operators.stockGroupId')}
          options={
            operator
              ? stockGroupOptions
              : [newStockGroupOption, ...stockGroupOptions]
          }
        />
      </SectionCard>
    </FormScreen>
  );
}

export function OperatorFormScreen({route}: ScreenProps<'OperatorForm'>) {
  const operatorId = route.params?.operatorId;
  const {data: operator, isLoading} = useRecord('operators', operatorId);
  if (operatorId && !operator) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <OperatorForm key={operatorId} operator={operator} />;
}
