import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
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
