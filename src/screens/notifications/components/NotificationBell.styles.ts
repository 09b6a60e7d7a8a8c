import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({radius, spacing, tones}) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.red.solid,
    pointerEvents: 'none',
  },
}));
