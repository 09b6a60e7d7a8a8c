import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import type {Theme} from '../../theme/theme';
import {useTheme} from '../../theme/useTheme';

interface ColumnProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: FlexStyle['alignItems'];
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
  const {spacing} = useTheme();
  const flexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View {...viewProps} style={[flexStyle, fill && styles.fill, style]} />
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

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
