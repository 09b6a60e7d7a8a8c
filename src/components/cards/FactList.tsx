import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Inset} from './Card';
import {DividedList} from './DividedList';
import {useStyles} from './FactList.styles';

export const EMPTY_VALUE = '—';

/** A value this short, such as a count, leaves most of its row to the label. */
const MAX_SHORT_VALUE_LENGTH = 4;

export function FactList({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Inset style={styles.list}>
      <DividedList>{children}</DividedList>
    </Inset>
  );
}

interface FactRowProps {
  label: string;
  /** An absent value shows as a dash, unless there are `children`. */
  value?: string | number | null;
  tone?: Tone;
  isMono?: boolean;
  /** Makes the row a link. Do not combine it with controls in `children`. */
  onPress?: () => void;
  /** Follows the value: icon buttons or a status pill. */
  children?: ReactNode;
}

export function FactRow({
  label,
  value,
  tone,
  isMono,
  onPress,
  children,
}: FactRowProps) {
  const styles = useStyles();
  const text = String(value ?? '') || (children ? '' : EMPTY_VALUE);
  const isShort = !children && text.length <= MAX_SHORT_VALUE_LENGTH;
  const content = (
    <>
      <Text
        variant="secondary"
        style={[styles.label, isShort && styles.wideLabel]}>
        {label}
      </Text>
      <Text
        variant={isMono ? 'mono' : 'value'}
        tone={onPress ? 'blue' : tone}
        selectable={!onPress}
        style={styles.value}>
        {text}
      </Text>
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.pressableRow]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
