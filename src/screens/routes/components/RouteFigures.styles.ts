import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  figure: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  value: {fontVariant: ['tabular-nums']},
}));
