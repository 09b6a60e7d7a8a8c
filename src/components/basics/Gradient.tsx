import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent with a diagonal gradient through evenly spaced `colors`. */
export const Gradient = memo(function GradientView({
  colors,
}: {
  colors: readonly string[];
}) {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            {colors.map((color, index) => (
              <Stop
                key={color}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
