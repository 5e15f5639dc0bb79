import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import type { GestureDismissProps } from '@/components/wake-up/dismiss-props';
import { RADII, SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';

const LABEL = 'Slide to dismiss';
const THUMB_INSET = SPACING.sm;
/** The share of the track that the thumb has to cover. */
const DISMISS_THRESHOLD = 0.75;

/** The drag may start anywhere on the track, but its length decides, so a tap does nothing. */
export function SlideToDismiss({
  colors,
  onDismiss,
  accessibilityProps,
}: GestureDismissProps): ReactElement {
  const { playHaptic } = useServices();
  const { pillHeight } = useControlMetrics();
  const maxOffset = useSharedValue(Infinity);
  const offset = useSharedValue(0);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('slide-to-dismiss')
        .activeOffsetX([-SPACING.sm, SPACING.sm])
        .onStart(() => scheduleOnRN(playHaptic, 'selection'))
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, maxOffset.get())))
        .onEnd(({ translationX }, isCompleted) => {
          const isDismissed = isCompleted && translationX >= maxOffset.get() * DISMISS_THRESHOLD;
          offset.set(withTiming(isDismissed ? maxOffset.get() : 0, { duration: 180 }));
          if (isDismissed) scheduleOnRN(onDismiss);
        }),
    [maxOffset, offset, onDismiss, playHaptic],
  );

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * offset.get()) / maxOffset.get()),
  }));
  const thumbSize = pillHeight - 2 * THUMB_INSET;

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={LABEL}
        {...accessibilityProps}
        onLayout={({ nativeEvent }) =>
          maxOffset.set(Math.max(1, nativeEvent.layout.width - pillHeight))
        }
        style={[
          styles.track,
          { height: pillHeight, backgroundColor: colors.container, borderColor: colors.outline },
        ]}
      >
        <Animated.View style={[{ marginLeft: thumbSize }, labelStyle]}>
          <ControlText variant="subtitle" numberOfLines={1} color={colors.onContainer}>
            {LABEL}
          </ControlText>
        </Animated.View>
        <Animated.View
          style={[
            styles.thumb,
            { width: thumbSize, height: thumbSize, backgroundColor: colors.accent },
            thumbStyle,
          ]}
        >
          <Icon name="arrow-right" size={26} style={{ color: colors.onAccent }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', borderWidth: 1, borderRadius: RADII.pill, userSelect: 'none' },
  thumb: {
    position: 'absolute',
    left: THUMB_INSET - 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
