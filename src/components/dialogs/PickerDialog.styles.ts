import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.tint},
}));
