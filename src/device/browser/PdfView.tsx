import {useEffect, type CSSProperties} from 'react';
import type {PdfViewProps} from '../views';

const frameStyle: CSSProperties = {flex: 1, width: '100%', border: 'none'};

export function PdfView({file, accessibilityLabel, onError}: PdfViewProps) {
  const hasViewer = navigator.pdfViewerEnabled;

  useEffect(() => {
    if (!hasViewer) {
      onError();
    }
  }, [hasViewer, onError]);

  if (!hasViewer) {
    return null;
  }
  return (
    <iframe
      title={accessibilityLabel}
      src={`${file.uri}#navpanes=0&view=FitH`}
      style={frameStyle}
    />
  );
}
