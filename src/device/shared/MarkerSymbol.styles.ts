import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, fonts, radius, sizes}) => ({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {borderRadius: radius.pill, backgroundColor: `${colors.primary}33`},
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  position: {width: 20, height: 20, borderWidth: 3},
  dot: {width: 15, height: 15},
  flag: {width: 30, height: 30},
  cluster: {minWidth: 40, height: 40, paddingHorizontal: 6},
  badge: {height: 30, paddingHorizontal: 9, borderRadius: 10},
  selected: {
    minWidth: 24,
    minHeight: 24,
    borderWidth: 3,
    borderColor: colors.text,
  },
  selectedBadge: {height: 40, paddingHorizontal: 12},
  text: {fontFamily: fonts.bold, fontSize: 13, color: colors.onPrimary},
}));
