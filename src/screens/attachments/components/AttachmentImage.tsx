import {Image, View} from 'react-native';
import type {Attachment} from '../../../../domain/attachments/records';
import {Button, Icon, Spinner, Text} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAttachmentUri} from '../../../store/hooks';
import {useStyles} from './attachments.styles';

interface AttachmentImageProps {
  attachment: Attachment;
  /** Absent for a thumbnail, which is cropped and labelled by its button. */
  label?: string;
}

/** Fills its parent with an attachment's image, or with the reason that it is missing. */
export function AttachmentImage({attachment, label}: AttachmentImageProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {uri, problem, reload} = useAttachmentUri(attachment);
  const isThumbnail = label === undefined;

  if (uri) {
    return (
      <Image
        source={{uri}}
        accessible={!isThumbnail}
        aria-label={label}
        resizeMode={isThumbnail ? 'cover' : 'contain'}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={styles.centered}>
      {problem ? <Icon name="cloud-off" size={24} /> : <Spinner size={24} />}
      {problem && !isThumbnail && (
        <>
          <Text variant="secondary" align="center">
            {describeProblem(t, problem)}
          </Text>
          <Button variant="text" label={t('common.retry')} onPress={reload} />
        </>
      )}
    </View>
  );
}
