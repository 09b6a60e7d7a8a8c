import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, spacing}) => ({
  canvas: {flex: 1, backgroundColor: colors.track},
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controlRow: {flexDirection: 'row'},
}));
