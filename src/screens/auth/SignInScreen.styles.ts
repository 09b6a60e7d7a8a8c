import {createStyles} from '../../theme/createStyles';

/** The sign-in backdrop is the same in both themes, and so are the colours on it. */
export const BUTTON_TEXT_COLOR = '#4338CA';
export const PLACEHOLDER_COLOR = '#F5F3FF';

export const useStyles = createStyles(
  ({colors, fonts, radius, sizes, spacing, textInput}) => ({
    page: {flex: 1, backgroundColor: '#764BA2'},
    fill: {flex: 1},
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxl,
    },
    column: {width: '100%', maxWidth: 380, gap: 14},
    brand: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xxl},
    brandName: {marginTop: spacing.md, fontSize: 34, lineHeight: 42},
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: 'rgba(255, 255, 255, 0.4)',
      backgroundColor: 'rgba(255, 255, 255, 0.1)',
    },
    focusedField: {borderColor: colors.onPrimary},
    input: {
      ...textInput,
      flex: 1,
      minHeight: 52,
      paddingHorizontal: spacing.md,
      color: colors.onPrimary,
    },
    codeInput: {fontFamily: fonts.mono, fontSize: 22, letterSpacing: 8},
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.onPrimary,
    },
    buttonLabel: {flexShrink: 1, color: BUTTON_TEXT_COLOR},
    link: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
  }),
);
