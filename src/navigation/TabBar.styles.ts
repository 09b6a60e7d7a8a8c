import {createStyles} from '../theme/createStyles';

export const useStyles = createStyles(({colors, spacing}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.header},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  activeIndicator: {backgroundColor: colors.onPrimary},
}));
