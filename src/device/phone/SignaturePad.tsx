import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import {
  IMAGE_BACKGROUND_COLOR,
  JPEG_MIME_TYPE,
  SIGNATURE_INK_COLOR,
} from '../shared/images';
import type {SignaturePadProps} from '../views';
import {styles} from './SignaturePad.styles';
import {SIGNATURE_EXPORT_SCRIPT, SIGNATURE_PAGE_STYLE} from './signaturePage';

const WEBVIEW_PROPS = {injectedJavaScript: SIGNATURE_EXPORT_SCRIPT};

export function SignaturePad(props: SignaturePadProps) {
  const {onChange, accessibilityLabel, style, ref} = props;
  const canvasRef = useRef<SignatureViewRef>(null);
  const hasInkRef = useRef(false);

  function reportChange(dataUrl: string | null) {
    hasInkRef.current = dataUrl !== null;
    onChange(dataUrl);
  }

  // iOS can terminate the web process, after which the page reloads empty.
  function handleLoadEnd() {
    if (hasInkRef.current) {
      reportChange(null);
    }
  }

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
  }));

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      style={[styles.container, style]}>
      <SignatureCanvas
        ref={canvasRef}
        imageType={JPEG_MIME_TYPE}
        penColor={SIGNATURE_INK_COLOR}
        backgroundColor={IMAGE_BACKGROUND_COLOR}
        minWidth={1}
        webStyle={SIGNATURE_PAGE_STYLE}
        webviewProps={WEBVIEW_PROPS}
        onEnd={() => canvasRef.current?.readSignature()}
        onOK={reportChange}
        onClear={() => reportChange(null)}
        onLoadEnd={handleLoadEnd}
      />
    </View>
  );
}
