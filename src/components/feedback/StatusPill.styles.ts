import {createStyles, mapToStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({colors, tones, typography}) => ({
  ...mapToStyles(tones, ({background, text}) => ({
    backgroundColor: background,
    color: text,
  })),
  onHeader: {backgroundColor: colors.onPrimary, color: colors.headerSelected},
  pill: {
    ...typography.pill,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
    overflow: 'hidden',
    textAlign: 'center',
  },
}));
