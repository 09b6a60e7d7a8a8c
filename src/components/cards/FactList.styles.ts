import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({sizes, spacing}) => ({
  list: {paddingVertical: 0},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 38},
  pressableRow: {minHeight: sizes.touchTarget},
  label: {
    maxWidth: '50%',
    paddingVertical: spacing.sm,
    marginRight: spacing.md,
  },
  wideLabel: {maxWidth: '75%'},
  value: {flex: 1, paddingVertical: spacing.sm, textAlign: 'right'},
}));
