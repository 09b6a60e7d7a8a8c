import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {createId} from '../../../../domain/core/ids';
import {refuse} from '../../../../domain/core/result';
import {fail, type Outcome} from '../../../api/failures';
import {
  Button,
  Column,
  DetailScreen,
  FormError,
  SubmitButton,
  Text,
  useAppForm,
  useFormField,
} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {SignaturePadHandle} from '../../../device/views';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {CapturedSignature} from '../capturedSignature';
import {useCurrentLocation} from '../hooks/useCurrentLocation';
import {useStyles} from './attachments.styles';
import {SigningLocationCard} from './SigningLocationCard';

const MAX_PAD_HEIGHT = 260;
const MAX_PAD_WINDOW_FRACTION = 0.45;

interface SignatureCaptureProps {
  title: string;
  signerName: string | undefined;
  /** The screen closes when this succeeds. */
  onCapture: (signature: CapturedSignature) => Promise<Outcome<unknown>>;
}

/** A whole screen with a fixed pad: neither scrolling nor the back swipe takes a stroke. */
export function SignatureCapture({
  title,
  signerName,
  onCapture,
}: SignatureCaptureProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {files, views} = useDevice();
  const {setOptions} = useNavigation();
  const {goBack} = useAppNavigation();
  const currentLocation = useCurrentLocation();
  const padHeight = Math.min(
    MAX_PAD_HEIGHT,
    useWindowDimensions().height * MAX_PAD_WINDOW_FRACTION,
  );
  const padRef = useRef<SignaturePadHandle>(null);

  useLayoutEffect(() => setOptions({gestureEnabled: false}), [setOptions]);

  async function captureSignature({
    dataUrl,
  }: {
    dataUrl: string | null;
  }): Promise<Outcome<unknown>> {
    if (!dataUrl) {
      return refuse('signature_required');
    }
    const capturedAt = new Date().toISOString();
    const location = await currentLocation.waitForResult();
    const fileName = await files.saveDataUrl(dataUrl).catch(() => null);
    if (!fileName) {
      return fail('storage_error');
    }
    const fix = location.kind === 'fix' ? location.fix : null;
    return onCapture({attachmentId: createId(), fileName, capturedAt, fix});
  }

  const form = useAppForm({
    defaultValues: {dataUrl: null},
    onSubmit: captureSignature,
    onSaved: goBack,
  });
  const {onChange} = useFormField(form, 'dataUrl');

  return (
    <DetailScreen
      scroll={false}
      title={title}
      subtitle={signerName}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('attachments.signature.clear')}
            onPress={() => padRef.current?.clear()}
          />
          <SubmitButton
            form={form}
            submit={{label: t('attachments.signature.save')}}
          />
        </>
      }>
      <Column style={styles.padScreen}>
        <View style={[styles.signatureFrame, {height: padHeight}]}>
          <views.SignaturePad
            ref={padRef}
            accessibilityLabel={t('attachments.signature.pad')}
            onChange={onChange}
            style={styles.fill}
          />
          <View style={styles.signingLine} />
        </View>
        <ScrollView tabIndex={0}>
          <Column>
            <FormError form={form} />
            <Text color="label" align="center">
              {t('attachments.signature.instruction')}
            </Text>
            <SigningLocationCard
              location={currentLocation.result}
              onRefresh={currentLocation.refreshLocation}
            />
          </Column>
        </ScrollView>
      </Column>
    </DetailScreen>
  );
}
