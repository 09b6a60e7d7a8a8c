import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  // A toast never takes a tap meant for the control beneath it.
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 480,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
}));
