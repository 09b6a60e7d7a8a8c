import {View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {useStyles} from './ProgressBar.styles';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /**
   * From 0 to 1. Without one, use `Spinner`: Paper's indeterminate bar keeps
   * animating forever if it unmounts before its first layout.
   */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'blue',
}: ProgressBarProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={fraction}
        color={tones[tone].accent}
        style={styles.bar}
      />
    </View>
  );
}
