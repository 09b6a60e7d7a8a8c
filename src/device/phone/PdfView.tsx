import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../views';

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

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
