import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, shadows, sizes}) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 4,
    borderRadius: radius.pill,
  },
  floating: {backgroundColor: colors.card, boxShadow: shadows.header},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  headerFace: {backgroundColor: colors.headerControl},
}));
