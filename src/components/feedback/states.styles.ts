import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 40,
  },
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.dialog,
    backgroundColor: colors.track,
  },
  message: {maxWidth: 360},
  action: {marginTop: spacing.md},
}));
