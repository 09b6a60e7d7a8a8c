import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {Icon, Text, Touchable} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useStyles} from './attachments.styles';

/** An empty pad that opens the signature screen. */
export function EmptySignature({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.signatureFrame,
        styles.signaturePreview,
        styles.emptySignature,
      ]}>
      <View style={styles.centered}>
        <Icon name="gesture" size={28} tone="blue" />
        <Text variant="bodyStrong" tone="blue">
          {t('attachments.signature.tapToSign')}
        </Text>
      </View>
    </Touchable>
  );
}

/** A signature that is stored on the device but not yet attached. */
export function SignaturePreview({
  fileName,
  label,
}: {
  fileName: string;
  label: string;
}) {
  const styles = useStyles();
  const {files} = useDevice();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    void files.getUri(fileName).then(setUri);
  }, [files, fileName]);

  return (
    <View style={[styles.signatureFrame, styles.signaturePreview]}>
      {uri !== null && (
        <Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={styles.fill}
        />
      )}
    </View>
  );
}
