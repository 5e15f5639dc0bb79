import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';
import { BLACK, mixColors, WHITE } from '@/domain/color-contrast';
import { computeFillColor } from '@/domain/wake-up-colors';
import type { LightImage } from '@/hooks/use-light-image';

/** The level whose fill color the glow has at dawn. */
const DAWN_GLOW_LEVEL = 0.9;

interface LightProps {
  colorHex: string;
  /** From 0 to 1. */
  level: number;
  /** The time until the next `level`, over which the change is animated. */
  durationMs: number;
}

function useAnimatedOpacity(opacity: number, durationMs: number) {
  return useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: durationMs, easing: Easing.linear }),
  }));
}

export function ColorFill({ colorHex, level, durationMs }: LightProps): ReactElement {
  const fillHex = computeFillColor(colorHex, level);
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fillHex, { duration: durationMs, easing: Easing.linear }),
  }));
  return <Animated.View testID="light-color" style={[StyleSheet.absoluteFill, fillStyle]} />;
}

/** The image under a black layer that clears as `level` rises. */
export function ImageFill({
  colorHex,
  level,
  durationMs,
  image,
}: LightProps & { image: LightImage }): ReactElement {
  const dimmerStyle = useAnimatedOpacity(1 - level, durationMs);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colorHex }]}>
      <Image
        testID="light-image"
        source={{ uri: image.uri }}
        resizeMode="cover"
        onError={image.onError}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, styles.dimmer, dimmerStyle]} />
    </View>
  );
}

/** The sun below the bottom edge of the parent. It brightens ahead of the fill, then turns pale. */
export function SunGlow({ colorHex, level, durationMs }: LightProps): ReactElement {
  const dawnStyle = useAnimatedOpacity(Math.sqrt(level) * (1 - level ** 4), durationMs);
  const dayStyle = useAnimatedOpacity(level ** 4, durationMs);
  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dawnStyle]}>
        <RadialGlow id="dawn-glow" colorHex={computeFillColor(colorHex, DAWN_GLOW_LEVEL)} />
      </Animated.View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dayStyle]}>
        <RadialGlow id="day-glow" colorHex={mixColors(colorHex, WHITE, 0.8)} />
      </Animated.View>
    </>
  );
}

/** Replaces `SunGlow` while the light is off. */
export function NightGlow(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <RadialGlow id="night-glow" colorHex={DARK_COLORS.secondaryContainer} />
    </View>
  );
}

const GLOW_STOP_OFFSETS = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1];

function RadialGlow({ id, colorHex }: { id: string; colorHex: string }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={id} cx={50} cy={100} r={100} gradientUnits="userSpaceOnUse">
          {GLOW_STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colorHex}
              stopOpacity={(1 - offset) ** 2}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: BLACK },
});
