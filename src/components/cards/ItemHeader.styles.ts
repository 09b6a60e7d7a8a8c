import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  summary: {rowGap: spacing.xs},
  // The pill moves below the titles rather than squeeze them under this width.
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  titlesBesideChevron: {flexBasis: 100},
}));
