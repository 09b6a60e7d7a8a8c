import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  disabled: {backgroundColor: colors.track},
}));
