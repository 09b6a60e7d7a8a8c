import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {createStyles, mapToStyles} from '../../theme/createStyles';
import type {Theme} from '../../theme/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: keyof typeof alignStyles;
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: ColumnProps) {
  const gapStyles = useGapStyles();
  return (
    <View
      {...viewProps}
      style={[
        gap !== 'none' && gapStyles[gap],
        align && alignStyles[align],
        justify && {justifyContent: justify},
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...columnProps
}: ColumnProps & {wrap?: boolean}) {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const useGapStyles = createStyles(({spacing}) =>
  mapToStyles(spacing, gap => ({gap})),
);

const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  'flex-end': {alignItems: 'flex-end'},
  center: {alignItems: 'center'},
  baseline: {alignItems: 'baseline'},
  stretch: {alignItems: 'stretch'},
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
