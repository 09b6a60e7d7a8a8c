import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  map: {
    height: '46%',
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  mapNotice: {marginTop: spacing.md, marginHorizontal: spacing.lg},
  summary: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  pointRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selectedRow: {backgroundColor: colors.tint},
  speedTrack: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  speedBar: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
  speed: {minWidth: 64},
}));
