import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {MARKER_SHAPES, type MapMarker} from '../MapView';
import {useStyles} from './MarkerSymbol.styles';

export function getMarkerZIndex({shape, isSelected}: MapMarker): number {
  return isSelected ? MARKER_SHAPES.length : MARKER_SHAPES.indexOf(shape);
}

/** The drawing of a marker inside its touch target, the same on every map. */
export const MarkerSymbol = memo(function MarkerSymbolView({
  shape,
  tone,
  text,
  isSelected,
}: MapMarker) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const backgroundColor =
    shape === 'dot' ? tones[tone].accent : tones[tone].solid;

  return (
    <View
      collapsable={false}
      style={[styles.target, shape === 'position' && styles.halo]}>
      <View
        style={[
          styles.symbol,
          styles[shape],
          {backgroundColor},
          isSelected && styles.selected,
          isSelected && shape === 'badge' && styles.selectedBadge,
        ]}>
        {shape === 'flag' && (
          <MaterialIcons name="flag" size={16} color={colors.onPrimary} />
        )}
        {text ? (
          <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        ) : null}
      </View>
    </View>
  );
});
