import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  row: {paddingVertical: spacing.sm},
}));
