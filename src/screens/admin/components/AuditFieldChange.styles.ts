import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  row: {paddingVertical: spacing.xs},
  label: {flex: 2},
  values: {flex: 3},
  previousValue: {textDecorationLine: 'line-through'},
}));
