import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {MARKER_SHAPES, type MapMarker} from '../MapView';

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

const useStyles = createStyles(({colors, fonts, radius, sizes}) => ({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {borderRadius: radius.pill, backgroundColor: `${colors.primary}33`},
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  position: {width: 20, height: 20, borderWidth: 3},
  dot: {width: 15, height: 15},
  flag: {width: 30, height: 30},
  cluster: {minWidth: 40, height: 40, paddingHorizontal: 6},
  badge: {height: 30, paddingHorizontal: 9, borderRadius: 10},
  selected: {
    minWidth: 24,
    minHeight: 24,
    borderWidth: 3,
    borderColor: colors.text,
  },
  selectedBadge: {height: 40, paddingHorizontal: 12},
  text: {fontFamily: fonts.bold, fontSize: 13, color: colors.onPrimary},
}));
