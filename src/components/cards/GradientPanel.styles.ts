import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({sizes, spacing}) => ({
  panel: {overflow: 'hidden'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  title: {flex: 1},
}));
