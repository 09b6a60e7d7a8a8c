import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  footer: {paddingHorizontal: spacing.lg},
}));
