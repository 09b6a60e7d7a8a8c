import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
