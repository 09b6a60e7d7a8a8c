import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(
  ({colors, radius, shadows, sizes, spacing}) => ({
    band: {
      zIndex: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      backgroundColor: colors.header,
      boxShadow: shadows.header,
    },
    tabBand: {
      borderBottomLeftRadius: radius.header,
      borderBottomRightRadius: radius.header,
    },
    tabContent: {paddingHorizontal: spacing.xl, paddingVertical: spacing.lg},
    detailContent: {paddingHorizontal: spacing.lg, paddingVertical: 14},
    deskHeader: {
      paddingHorizontal: spacing.lg,
      paddingTop: 14,
      paddingBottom: spacing.xs,
    },
    deskActions: {flexShrink: 1},
    titleRow: {flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget},
    titles: {flexGrow: 1, flexShrink: 1},
    backButton: {marginLeft: -spacing.xs},
  }),
);
