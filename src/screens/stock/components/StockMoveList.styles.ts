import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  header: {paddingVertical: spacing.xs},
}));
