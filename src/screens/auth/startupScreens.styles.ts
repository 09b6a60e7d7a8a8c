import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors}) => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
