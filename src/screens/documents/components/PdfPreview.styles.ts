import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  frame: {
    flex: 1,
    margin: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
}));
