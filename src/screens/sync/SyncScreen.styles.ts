import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  table: {paddingHorizontal: 0, paddingVertical: 0},
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  labelCell: {flex: 3},
  valueCell: {flex: 4},
}));
