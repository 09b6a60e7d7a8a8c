import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
} from 'react';
import {View} from 'react-native';
import CanvasPad from 'signature_pad';
import {
  IMAGE_BACKGROUND_COLOR,
  JPEG_MIME_TYPE,
  JPEG_QUALITY,
  limitImageSize,
  SIGNATURE_INK_COLOR,
} from '../shared/images';
import type {SignaturePadProps} from '../views';
import {styles} from './SignaturePad.styles';

/** Matches the bitmap to the displayed size. Resizing erases it, so the ink is redrawn. */
function resizeCanvas(canvas: HTMLCanvasElement, pad: CanvasPad) {
  const {offsetWidth, offsetHeight} = canvas;
  if (offsetWidth === 0 || offsetHeight === 0) {
    return;
  }
  const {width, height} = limitImageSize({
    width: offsetWidth * window.devicePixelRatio,
    height: offsetHeight * window.devicePixelRatio,
  });
  canvas.width = width;
  canvas.height = height;
  canvas.getContext('2d')?.scale(width / offsetWidth, height / offsetHeight);
  pad.redraw();
}

export function SignaturePad(props: SignaturePadProps) {
  const {onChange, accessibilityLabel, style, ref} = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<CanvasPad>(null);
  const reportStroke = useEffectEvent(onChange);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clear();
      onChange(null);
    },
  }));

  useEffect(() => {
    const canvas = canvasRef.current!;
    const pad = new CanvasPad(canvas, {
      penColor: SIGNATURE_INK_COLOR,
      backgroundColor: IMAGE_BACKGROUND_COLOR,
      minWidth: 1,
    });
    padRef.current = pad;
    pad.addEventListener('endStroke', () =>
      reportStroke(pad.toDataURL(JPEG_MIME_TYPE, JPEG_QUALITY)),
    );
    const observer = new ResizeObserver(() => resizeCanvas(canvas, pad));
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  return (
    <View style={[styles.container, style]}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        style={canvasStyle}
      />
    </View>
  );
}

const canvasStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
};
