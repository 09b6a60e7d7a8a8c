import {createStyles} from '../../theme/createStyles';

export const useFieldStyles = createStyles(
  ({colors, fonts, radius, sizes, spacing, textInput, tones}) => ({
    frame: {gap: 6},
    fill: {flex: 1},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget + 2,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.inset,
    },
    paddedBox: {gap: spacing.sm, paddingHorizontal: spacing.md},
    focusedBox: {
      borderColor: colors.link,
      boxShadow: `0 0 0 1px ${colors.link}`,
    },
    invalidBox: {
      borderColor: tones.red.foreground,
      boxShadow: `0 0 0 1px ${tones.red.foreground}`,
    },
    input: {
      ...textInput,
      flex: 1,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      color: colors.text,
    },
    multilineInput: {minHeight: 96, lineHeight: 22, textAlignVertical: 'top'},
    monoInput: {fontFamily: fonts.mono},
    readOnlyInput: {color: colors.muted},
    suffix: {marginRight: spacing.md},
    selection: {flex: 1, paddingVertical: spacing.sm},
    dateBox: {flexGrow: 3, flexBasis: 150},
    timeBox: {flexGrow: 2, flexBasis: 125},
  }),
);
