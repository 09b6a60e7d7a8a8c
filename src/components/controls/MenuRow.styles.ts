import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  selectedRow: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  switchRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1},
}));
