import {lightColors} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';

export const useStyles = createStyles(({colors, radius, spacing}) => ({
  fill: {flex: 1},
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
    borderWidth: 1,
    borderColor: colors.border,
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
  padScreen: {
    flex: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingBottom: 0,
  },
  signingLine: {
    position: 'absolute',
    right: spacing.xxl,
    bottom: '22%',
    left: spacing.xxl,
    height: 1,
    backgroundColor: lightColors.inputBorder,
    pointerEvents: 'none',
  },
}));
