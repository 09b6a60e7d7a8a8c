import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  title: {flex: 1},
  // Negative margins keep the 48-point target from making the title row taller.
  action: {
    maxWidth: '50%',
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
  },
}));
