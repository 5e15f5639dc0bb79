import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import type { GestureDismissProps } from '@/components/wake-up/dismiss-props';
import { RADII, SPACING } from '@/constants/spacing';
import { SECOND_MS } from '@/domain/durations';
import { useServices } from '@/hooks/use-services';

const HOLD_DURATION_SEC = 3;
const LABEL = `Hold ${HOLD_DURATION_SEC} s to dismiss`;

/** Times the hold itself, because `onLongPress` is cancelled once the finger drifts by 10 dp. */
export function HoldToDismiss({
  colors,
  onDismiss,
  accessibilityProps,
}: GestureDismissProps): ReactElement {
  const { playHaptic } = useServices();
  const { pillHeight } = useControlMetrics();
  const [isHeld, setIsHeld] = useState(false);
  const handleHoldComplete = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isHeld) return;
    playHaptic('selection');
    let heldSec = 0;
    const intervalId = setInterval(() => {
      heldSec += 1;
      if (heldSec < HOLD_DURATION_SEC) playHaptic('selection');
      if (heldSec === HOLD_DURATION_SEC) handleHoldComplete();
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, playHaptic]);

  // The bar reports progress, so it also runs with reduced motion.
  const progressStyle = useAnimatedStyle(() => {
    const scaleX = withTiming(isHeld ? 1 : 0, {
      duration: isHeld ? HOLD_DURATION_SEC * SECOND_MS : 150,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    return { transform: [{ scaleX }] };
  });

  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      {...accessibilityProps}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[
        styles.button,
        { minHeight: pillHeight, backgroundColor: colors.container, borderColor: colors.outline },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.progress,
          { backgroundColor: colors.outline },
          progressStyle,
        ]}
      />
      <ControlText variant="subtitle" color={colors.onContainer} style={styles.label}>
        {isHeld ? 'Keep holding…' : LABEL}
      </ControlText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.pill,
    userSelect: 'none',
  },
  progress: { transformOrigin: 'left' },
  label: { paddingHorizontal: SPACING.lg },
});
