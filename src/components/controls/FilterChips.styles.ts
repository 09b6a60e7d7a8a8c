import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, spacing}) => ({
  // The row scrolls under the page gutter, up to the screen's edges.
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  scrollContent: {paddingHorizontal: spacing.lg},
  group: {flexDirection: 'row', columnGap: spacing.sm},
  wrapped: {flexWrap: 'wrap', columnGap: 6},
  divider: {
    width: 1,
    height: 24,
    alignSelf: 'center',
    backgroundColor: colors.inputBorder,
  },
}));
