import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientBarProps {
  /** Two or more colors, spaced evenly from left to right. */
  colors: readonly string[];
  height: number;
  radius: number;
}

export function GradientBar({ colors, height, radius }: GradientBarProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={radius} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
