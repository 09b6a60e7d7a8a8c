import {StyleSheet} from 'react-native';
import {createStyles, mapToStyles} from '../../theme/createStyles';

export const useGapStyles = createStyles(({spacing}) =>
  mapToStyles(spacing, gap => ({gap})),
);

export const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  'flex-end': {alignItems: 'flex-end'},
  center: {alignItems: 'center'},
  baseline: {alignItems: 'baseline'},
  stretch: {alignItems: 'stretch'},
});

export const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
