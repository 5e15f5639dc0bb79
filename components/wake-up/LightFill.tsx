import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BLACK, mixColors, WHITE } from '@/domain/color-contrast';
import type { LightImage } from '@/hooks/use-light-image';

interface FillProps {
  colorHex: string;
  /** From 0 to 1. */
  opacity: number;
  /** The time until the next `opacity`, over which the change is animated. */
  durationMs: number;
}

function useAnimatedOpacity(opacity: number, durationMs: number) {
  return useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: durationMs, easing: Easing.linear }),
  }));
}

/** The color or image, edge to edge, under a black layer that clears as `opacity` rises. */
export function LightFill({
  colorHex,
  opacity,
  durationMs,
  image,
}: FillProps & { image: LightImage | null }): ReactElement {
  const dimmerStyle = useAnimatedOpacity(1 - opacity, durationMs);
  return (
    <View
      aria-hidden
      testID="light-fill"
      style={[StyleSheet.absoluteFill, { backgroundColor: colorHex }]}
    >
      {image && (
        <Image
          testID="light-image"
          source={{ uri: image.uri }}
          resizeMode="cover"
          fadeDuration={0}
          onError={image.onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View
        testID="light-dimmer"
        style={[StyleSheet.absoluteFill, styles.dimmer, dimmerStyle]}
      />
    </View>
  );
}

/** The sun below the bottom edge of the parent. It brightens ahead of the fill, then turns pale. */
export function SunGlow({ colorHex, opacity, durationMs }: FillProps): ReactElement {
  const dawnStyle = useAnimatedOpacity(Math.sqrt(opacity), durationMs);
  const dayStyle = useAnimatedOpacity(opacity ** 2, durationMs);
  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dawnStyle]}>
        <RadialGlow id="dawn-glow" colorHex={colorHex} />
      </Animated.View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dayStyle]}>
        <RadialGlow id="day-glow" colorHex={mixColors(colorHex, WHITE, 0.8)} />
      </Animated.View>
    </>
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
