import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  body: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  growing: {flexGrow: 1},
  mainColumn: {flex: 4},
  asideColumn: {flex: 3},
}));
