import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  image: {flex: 1},
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.inset,
  },
  thumbnail: {
    width: 74,
    height: 74,
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  /** White in both themes, like the image in it. */
  signatureFrame: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.onPrimary,
  },
  signaturePreview: {height: 132},
  emptySignature: {borderStyle: 'dashed'},
  padScreen: {flex: 1, padding: spacing.lg},
  pad: {flex: 1, maxHeight: 280},
}));
