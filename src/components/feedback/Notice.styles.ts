import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({fonts, spacing}) => ({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: 10,
  },
  message: {flex: 1, fontFamily: fonts.medium},
  title: {fontFamily: fonts.bold},
}));
