import {View} from 'react-native';
import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconName,
  type Tone,
} from '../../../components';
import {useTheme} from '../../../theme/useTheme';
import {useStyles} from '../HomeScreen.styles';

interface LegendPillProps {
  label: string;
  figure: string;
  tone: Tone;
  /** Replaces the dot for a figure that is not part of the chart. */
  icon?: IconName;
  onPress: () => void;
}

function LegendDot({tone}: {tone: Tone}) {
  const styles = useStyles();
  const {tones} = useTheme();
  return (
    <View style={[styles.legendDot, {backgroundColor: tones[tone].accent}]} />
  );
}

export function LegendPill({
  label,
  figure,
  tone,
  icon,
  onPress,
}: LegendPillProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={styles.legendTarget}>
      <Row gap="sm" style={styles.legendPill}>
        {icon ? (
          <Icon name={icon} size={16} tone={tone} />
        ) : (
          <LegendDot tone={tone} />
        )}
        <Row fill wrap gap="none" justify="space-between">
          <Text variant="value">{label}</Text>
          <Text variant="value">{figure}</Text>
        </Row>
      </Row>
    </Touchable>
  );
}
