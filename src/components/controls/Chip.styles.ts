import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withIcon: {paddingLeft: 10, paddingRight: spacing.md},
  narrow: {paddingLeft: 9, paddingRight: 9},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
