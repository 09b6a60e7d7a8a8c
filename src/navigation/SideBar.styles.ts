import {createStyles} from '../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  bar: {
    width: sizes.sideBar,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    backgroundColor: colors.header,
  },
  brand: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
  tabs: {flex: 1, gap: 2},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  activeTab: {backgroundColor: colors.onPrimary},
}));
