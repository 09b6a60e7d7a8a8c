import {Image, View} from 'react-native';
import {
  MAX_LOGO_BYTES,
  removeCompanyLogo,
  setCompanyLogo,
} from '../../../../domain/admin/companyWrites';
import {refuse} from '../../../../domain/core/result';
import {
  Button,
  ButtonRow,
  SectionCard,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {TemporaryFile} from '../../../device/FileStore';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useSubmitWrite} from '../../../store/hooks';
import {useLogoUri} from '../hooks/useLogoUri';
import {useStyles} from './LogoCard.styles';

export function LogoCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const toast = useToast();
  const confirm = useConfirm();
  const submitWrite = useSubmitWrite();
  const {id, logoKey} = useCompany();
  const uri = useLogoUri();

  async function uploadLogo(file: TemporaryFile) {
    const outcome =
      file.sizeBytes > MAX_LOGO_BYTES
        ? refuse('logo_too_large')
        : await submitWrite(setCompanyLogo, {id}, {file});
    toast.showOutcome(outcome, t('admin.logo.saved'));
  }

  async function chooseLogo() {
    const result = await device.documents.pick(['png', 'jpg', 'jpeg']);
    if (result.kind === 'picked') {
      await uploadLogo(result.file);
    } else if (result.kind === 'failed') {
      toast.showError(t('common.unexpectedError'));
    }
  }

  async function removeLogo() {
    const isConfirmed = await confirm({
      title: t('admin.logo.removeTitle'),
      message: t('admin.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      tone: 'red',
    });
    const outcome = isConfirmed && (await submitWrite(removeCompanyLogo, {id}));
    if (outcome && !outcome.ok) {
      toast.showProblem(outcome.problem);
    }
  }

  return (
    <SectionCard icon="image" title={t('admin.logo.title')}>
      {uri && (
        <View style={styles.frame}>
          <Image
            accessibilityLabel={t('admin.logo.title')}
            source={{uri}}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
      )}
      <Text variant="secondary">{t('admin.logo.hint')}</Text>
      <ButtonRow>
        {logoKey !== null && (
          <Button
            needsConnection
            variant="outlined"
            tone="red"
            label={t('common.remove')}
            onPress={removeLogo}
          />
        )}
        <Button
          needsConnection
          variant="outlined"
          label={t('admin.logo.choose')}
          onPress={chooseLogo}
        />
      </ButtonRow>
    </SectionCard>
  );
}
