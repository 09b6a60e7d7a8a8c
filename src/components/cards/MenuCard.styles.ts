import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  menu: {paddingVertical: spacing.xs},
}));
