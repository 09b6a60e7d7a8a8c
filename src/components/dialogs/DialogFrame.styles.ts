import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  bounds: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    paddingBottom: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tall: {height: 600},
  large: {height: 800, maxWidth: 960},
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: {flex: 1, fontSize: 20, lineHeight: 26},
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  fixedBody: {flexGrow: 1, flexShrink: 1},
  actions: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
