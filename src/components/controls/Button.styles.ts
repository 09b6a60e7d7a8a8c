import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  textButton: {paddingHorizontal: spacing.sm, borderWidth: 0},
  disabledFill: {backgroundColor: colors.track, borderColor: colors.track},
  inRow: {flexGrow: 1, minWidth: '40%'},
  labels: {flexShrink: 1},
}));
