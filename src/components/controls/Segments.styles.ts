import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  trackOnHeader: {backgroundColor: colors.headerInset},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selected: {backgroundColor: colors.primary},
  selectedOnHeader: {backgroundColor: colors.onPrimary},
}));
