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

function useFlexProps({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: ColumnProps): ViewProps {
  const gapStyles = useGapStyles();
  return {
    ...viewProps,
    style: [
      gap !== 'none' && gapStyles[gap],
      align && alignStyles[align],
      justify && {justifyContent: justify},
      fill && styles.fill,
      style,
    ],
  };
}

export function Column(props: ColumnProps) {
  return <View {...useFlexProps(props)} />;
}

export function Row({
  align = 'center',
  wrap,
  ...props
}: ColumnProps & {wrap?: boolean}) {
  const style = [styles.row, wrap && styles.wrap, props.style];
  return <View {...useFlexProps({...props, align, style})} />;
}
