import {
  NumberField,
  SectionCard,
  SwitchField,
  TextField,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {OltForm} from '../hooks/useOltForm';

interface ConnectionSectionProps {
  form: OltForm;
  hasStoredPassword: boolean;
}

export function OltConnectionSection({
  form,
  hasStoredPassword,
}: ConnectionSectionProps) {
  const {t} = useTranslation();
  return (
    <SectionCard icon="terminal" title={t('ftth.olts.connectionSection')}>
      <TextField
        form={form}
        name="host"
        label={t('fields.olts.host')}
        hint={t('ftth.olts.hostHint')}
        kind="url"
      />
      <NumberField form={form} name="port" label={t('fields.olts.port')} />
      <TextField
        form={form}
        name="username"
        label={t('fields.olts.username')}
        kind="code"
      />
      <TextField
        form={form}
        name="password"
        label={t('fields.olts.password')}
        hint={hasStoredPassword ? t('ftth.olts.passwordHint') : undefined}
        kind="password"
      />
      <SwitchField
        form={form}
        name="legacyAlgorithms"
        label={t('fields.olts.legacyAlgorithms')}
        hint={t('ftth.olts.legacyHint')}
      />
    </SectionCard>
  );
}

interface ProvisioningSectionProps {
  form: OltForm;
  vendor: 'huawei' | 'zte';
}

export function OltProvisioningSection({
  form,
  vendor,
}: ProvisioningSectionProps) {
  const {t} = useTranslation();
  const profileProps = {
    form,
    kind: 'code',
    hint: t(`ftth.olts.profiles.${vendor}.hint`),
    isOptional: !form.watch('writeEnabled'),
  } as const;
  return (
    <SectionCard icon="tune" title={t('ftth.provision.title')}>
      <TextField
        {...profileProps}
        name="lineProfile"
        label={t(`ftth.olts.profiles.${vendor}.line`)}
      />
      <TextField
        {...profileProps}
        name="serviceProfile"
        label={t(`ftth.olts.profiles.${vendor}.service`)}
      />
      <NumberField
        form={form}
        name="gemIndex"
        label={t('fields.olts.gemIndex')}
        hint={t('ftth.olts.gemIndexHint')}
      />
      <NumberField
        form={form}
        name="userVlan"
        label={t('fields.olts.userVlan')}
        hint={t('ftth.olts.userVlanHint')}
        isOptional
      />
      <SwitchField
        form={form}
        name="writeEnabled"
        label={t('fields.olts.writeEnabled')}
        hint={t('ftth.olts.writeHint')}
      />
    </SectionCard>
  );
}
