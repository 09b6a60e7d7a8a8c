import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(
  ({colors, isDark, radius, sizes, spacing, textInput}) => ({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: isDark ? colors.inset : colors.card,
    },
    onHeader: {borderColor: 'transparent'},
    focused: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
    input: {
      ...textInput,
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      color: colors.text,
    },
  }),
);
