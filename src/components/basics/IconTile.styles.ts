import {StyleSheet} from 'react-native';
import {createStyles, mapToStyles} from '../../theme/createStyles';

function defineTileStyle(size: number) {
  return {
    width: size,
    height: size,
    borderRadius: size / 4,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

export const sizeStyles = StyleSheet.create({
  32: defineTileStyle(32),
  36: defineTileStyle(36),
  48: defineTileStyle(48),
  56: defineTileStyle(56),
  64: defineTileStyle(64),
});

export const useToneStyles = createStyles(({tones}) =>
  mapToStyles(tones, ({solid}) => ({backgroundColor: solid})),
);
