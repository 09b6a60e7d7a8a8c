import {useWatch} from 'react-hook-form';
import {createCustomer} from '../../../domain/customers/createCustomer';
import type {Customer} from '../../../domain/customers/records';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  TextField,
  useConfirm,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRecord, useWorkspace} from '../../store/hooks';
import {CoordinatesField} from '../location/components/CoordinatesField';
import {
  toCoordinateFields,
  toCoordinatesText,
} from '../location/coordinatesText';
import {DuplicateDocumentNotice} from './components/DuplicateDocumentNotice';
import {findDocumentHolder} from './findDocumentHolder';

function CustomerForm({customer}: {customer: Customer | undefined}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();

  async function confirmDocument({document}: {document: string}) {
    if (document === (customer?.document ?? '')) {
      return true;
    }
    const holder = await workspace.runQuery(reader =>
      findDocumentHolder(reader, document, customer?.id),
    );
    return (
      !holder ||
      confirm({
        title: t('customers.duplicate.title'),
        message: t('customers.duplicate.message', {name: holder.name}),
        confirmLabel: t('customers.duplicate.saveAnyway'),
      })
    );
  }

  const form = useWriteForm(customer ? updateCustomer : createCustomer, {
    record: customer,
    defaultValues: {
      name: customer?.name ?? '',
      document: customer?.document ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      address: customer?.address ?? '',
      coordinates: toCoordinatesText(customer),
    },
    toInput: ({coordinates, ...fields}) => ({
      ...fields,
      ...toCoordinateFields(coordinates),
    }),
    confirmSave: confirmDocument,
    onSaved: ({id}) =>
      customer
        ? navigation.goBack()
        : navigation.replace('CustomerDetail', {customerId: id}),
  });
  const typedDocument = useWatch({control: form.control, name: 'document'});

  return (
    <FormScreen
      form={form}
      title={t(customer ? 'customers.editCustomer' : 'customers.newCustomer')}
      subtitle={customer?.name}>
      <SectionCard icon="contacts" title={t('customers.contactDetails')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('fields.customers.name')}
        />
        <TextField
          form={form}
          name="document"
          kind="code"
          label={t('fields.customers.document')}
          isOptional
        />
        <DuplicateDocumentNotice
          document={typedDocument}
          customerId={customer?.id}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          label={t('fields.customers.phone')}
          isOptional
        />
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('fields.customers.email')}
          isOptional
        />
      </SectionCard>
      <SectionCard icon="place" title={t('customers.addressSection')}>
        <TextField
          form={form}
          name="address"
          kind="name"
          label={t('fields.customers.address')}
          isOptional
        />
        <CoordinatesField form={form} name="coordinates" isOptional />
      </SectionCard>
    </FormScreen>
  );
}

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>) {
  const customerId = route.params?.customerId;
  const {data: customer, isLoading} = useRecord('customers', customerId);

  if (customerId && !customer) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <CustomerForm customer={customer} />;
}
