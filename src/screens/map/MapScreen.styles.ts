import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  phoneBody: {flex: 1},
  deskBody: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
  deskMap: {
    flex: 1,
    margin: spacing.lg,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sheet: {
    maxHeight: '58%',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  sidePanel: {
    width: 400,
    margin: spacing.lg,
    marginTop: spacing.sm,
    marginLeft: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  panelHeader: {
    padding: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  panelBody: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
}));
