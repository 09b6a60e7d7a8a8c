import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.lg},
  rail: {alignItems: 'center', paddingLeft: spacing.xs, top: spacing.xs},
  dot: {width: 12, height: 12, borderRadius: radius.pill},
  line: {flex: 1, width: 2, backgroundColor: colors.rule},
  content: {flex: 1},
  spacedContent: {paddingBottom: spacing.md},
  detail: {
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
