import {updateCompany} from '../../../domain/admin/companyWrites';
import {
  Card,
  FormScreen,
  Notice,
  TextField,
  useToast,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCompany} from '../../store/hooks';

const EDITOR_LINE_COUNT = 16;

export function ContractTextScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const company = useCompany();
  const form = useWriteForm(updateCompany, {
    record: company,
    defaultValues: {contractText: company.contractText},
    onSaved() {
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('admin.routes.ContractText.label')}
      submit={{needsConnection: true}}>
      <Notice icon="info" message={t('admin.company.contractNotice')} />
      <Card>
        <TextField
          form={form}
          name="contractText"
          label={t('fields.company.contractText')}
          hint={t('admin.company.contractHint')}
          multiline
          numberOfLines={EDITOR_LINE_COUNT}
        />
      </Card>
    </FormScreen>
  );
}
