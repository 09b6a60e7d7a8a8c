import {useMemo} from 'react';
import {View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../views';
import {styles} from './PdfView.styles';

export function PdfView({file, accessibilityLabel, onError}: PdfViewProps) {
  const source = useMemo(() => ({uri: file.uri}), [file.uri]);
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={source}
        trustAllCerts={false}
        onError={() => onError()}
        style={styles.fill}
      />
    </View>
  );
}
