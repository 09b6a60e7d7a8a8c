import {useContext} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../basics/Text';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import {useStyles} from './StatusPill.styles';

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusPill({
  label,
  tone,
  style,
}: Status & {style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const isOnHeader = useContext(IsOnHeaderContext);
  const backgroundColor = isOnHeader
    ? colors.onPrimary
    : tones[tone].background;
  const color = isOnHeader ? colors.headerSelected : tones[tone].text;

  return (
    <View style={[styles.pill, {backgroundColor}, style]}>
      <Text variant="pill" align="center" style={{color}}>
        {label}
      </Text>
    </View>
  );
}
