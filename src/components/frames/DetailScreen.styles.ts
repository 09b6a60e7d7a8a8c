import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, spacing}) => ({
  banner: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
