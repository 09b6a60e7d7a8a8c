import {
  createPermissionGroup,
  updatePermissionGroup,
} from '../../../domain/admin/permissionGroupWrites';
import {
  grantPermission,
  listSectionPermissions,
  PERMISSION_SECTIONS,
  withdrawPermission,
  type PermissionSection,
} from '../../../domain/admin/permissionSections';
import type {PermissionGroup} from '../../../domain/admin/records';
import type {Permission} from '../../../domain/core/permissions';
import {
  Card,
  DividedList,
  FormScreen,
  MissingRecordScreen,
  Notice,
  SectionCard,
  SwitchRow,
  TextField,
  useFormField,
  useToast,
  useWriteForm,
  type IconName,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermissionGroup, useRecord} from '../../store/hooks';
import {AuditLink} from './components/AuditLink';
import {describePermissionCount} from './describeStaff';
import {useConfirmOwnDemotion} from './hooks/useConfirmOwnDemotion';

const SECTION_ICONS: Record<PermissionSection, IconName> = {
  customers: 'groups',
  tickets: 'confirmation-number',
  invoices: 'receipt-long',
  field: 'inventory-2',
  management: 'admin-panel-settings',
};

function PermissionGroupForm({group}: {group?: PermissionGroup}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOwnGroup = usePermissionGroup().id === group?.id;
  const confirmOwnDemotion = useConfirmOwnDemotion();
  const form = useWriteForm(
    group ? updatePermissionGroup : createPermissionGroup,
    {
      record: group,
      defaultValues: {name: group?.name ?? '', perms: group?.perms ?? []},
      confirmSave: async () => !isOwnDemotion() || confirmOwnDemotion(),
      onSaved() {
        toast.showSuccess(t('common.saved'));
        if (isOwnDemotion()) {
          navigation.navigate('More');
        } else {
          navigation.goBack();
        }
      },
    },
  );
  const {value: perms, onChange} = useFormField(form, 'perms');

  function isOwnDemotion(): boolean {
    return isOwnGroup && !form.getValues('perms').includes('admin.manage');
  }

  function setPermission(permission: Permission, isGranted: boolean) {
    onChange(
      isGranted
        ? grantPermission(perms, permission)
        : withdrawPermission(perms, permission),
    );
  }

  return (
    <FormScreen
      form={form}
      title={group?.name ?? t('admin.groups.add')}
      subtitle={describePermissionCount(t, {perms})}
      submit={{needsConnection: true}}>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('fields.permission-groups.name')}
        />
      </Card>
      <Notice icon="info" message={t('admin.groups.hint')} />
      {PERMISSION_SECTIONS.map(section => (
        <SectionCard
          key={section}
          icon={SECTION_ICONS[section]}
          title={t(`admin.groups.sections.${section}`)}>
          <DividedList>
            {listSectionPermissions(section).map(permission => (
              <SwitchRow
                key={permission}
                label={t(`admin.permissions.${permission}`)}
                value={perms.includes(permission)}
                onChange={isGranted => setPermission(permission, isGranted)}
              />
            ))}
          </DividedList>
        </SectionCard>
      ))}
      {group && (
        <AuditLink collection="permission-groups" recordId={group.id} />
      )}
    </FormScreen>
  );
}

export function PermissionGroupFormScreen({
  route,
}: ScreenProps<'PermissionGroupForm'>) {
  const groupId = route.params?.groupId;
  const {data: group, isLoading} = useRecord('permission-groups', groupId);
  if (groupId && !group) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <PermissionGroupForm key={groupId} group={group} />;
}
