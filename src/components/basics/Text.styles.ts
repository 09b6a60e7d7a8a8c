import {StyleSheet} from 'react-native';
import {createStyles, mapToStyles} from '../../theme/createStyles';

export const useVariantStyles = createStyles(({typography}) => typography);

export const useColorStyles = createStyles(({colors}) =>
  mapToStyles(colors, color => ({color})),
);

export const useToneStyles = createStyles(({tones}) =>
  mapToStyles(tones, ({foreground}) => ({color: foreground})),
);

export const alignStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
