import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes}) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.headerInset,
  },
  count: {paddingHorizontal: 7, borderRadius: radius.pill},
  label: {flexShrink: 1},
}));
