import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { RADII } from '@/constants/spacing';
import { getHillsTransform, SUNRISE_LAYOUTS, SUNRISE_SCENE } from '@/constants/sunrise-scene';

const { sky, glow, sunColor, hills } = SUNRISE_SCENE;

interface SunriseSceneProps {
  /** `banner` fills its parent as a background; `round` is a 200 dp illustration. */
  variant: keyof typeof SUNRISE_LAYOUTS;
}

/** The sky stretches to any height. The sun and hills keep their proportions at the bottom. */
export const SunriseScene = memo(function SunriseScene({
  variant,
}: SunriseSceneProps): ReactElement {
  const skyId = useId();
  const glowId = useId();
  const { width, height, sun } = SUNRISE_LAYOUTS[variant];
  return (
    <View aria-hidden style={styles[variant]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={skyId} {...sky.vector}>
            {sky.stops.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${skyId})`} />
      </Svg>
      <View style={[styles.foreground, { aspectRatio: width / height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...sun} r={sun.r * glow.radiusInSunRadii} fill={`url(#${glowId})`} />
          <Circle {...sun} fill={sunColor} />
          <G transform={getHillsTransform(SUNRISE_LAYOUTS[variant])}>
            {hills.map(({ color, path }) => (
              <Path key={color} d={path} fill={color} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.dialog },
  round: {
    width: SUNRISE_LAYOUTS.round.width,
    height: SUNRISE_LAYOUTS.round.height,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  // The 1 dp overhang keeps pixel rounding from exposing the sky below the hills.
  foreground: { position: 'absolute', left: -1, right: -1, bottom: -1 },
});
