import {createStyles} from '../theme/createStyles';

export const useStyles = createStyles(({colors, sizes}) => ({
  desk: {flex: 1, flexDirection: 'row', backgroundColor: colors.header},
  panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.page},
  listPane: {
    width: sizes.listPane,
    minWidth: 360,
    maxWidth: '40%',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  mainPane: {flex: 1},
  // `display: none` would collapse a list and lose its scroll position.
  hidden: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    visibility: 'hidden',
    pointerEvents: 'none',
  },
}));
