import {createStyles} from '../../theme/createStyles';

export const FLOATING_BUTTON_SIZE = 56;

export const useStyles = createStyles(({colors, radius, shadows}) => ({
  floatingButton: {
    position: 'absolute',
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
