import {View, type ViewProps} from 'react-native';
import {createStyles} from '../../theme/createStyles';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** The pale panel that holds facts inside a card. */
export function Inset({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.inset, style]} />;
}

const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  inset: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
