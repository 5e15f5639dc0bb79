import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

export const SWITCH_WIDTH = 52;
const SWITCH_HEIGHT = 32;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = SWITCH_WIDTH - SWITCH_HEIGHT;
const OFF_THUMB_SCALE = 16 / THUMB_SIZE;
const THUMB_TIMING = { duration: 140 };

/** The drawing of a switch. `Switch` and `SwitchRow` add the role and the target. */
export const SwitchTrack = memo(function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles(createStyles);
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, THUMB_TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbTransform]} />
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: SWITCH_WIDTH,
      height: SWITCH_HEIGHT,
      padding: 2,
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceContainerHigh,
    },
    onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    onThumb: { backgroundColor: colors.onPrimary },
  });
