import {View, type FlexStyle, type ViewProps} from 'react-native';
import type {Theme} from '../../theme/theme';
import {alignStyles, styles, useGapStyles} from './layout.styles';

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
