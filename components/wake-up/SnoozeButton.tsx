import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, type View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import { RADII, SPACING } from '@/constants/spacing';
import type { ControlColors } from '@/domain/wake-up-colors';
import { useHasElapsed } from '@/hooks/use-has-elapsed';

/** A screen reader moves its focus when the window changes, which has to be over first. */
export const FOCUS_DELAY_MS = 500;

/** Returns "Snoozes left: 2", or null if `remainingCount` is unlimited. */
export function formatRemainingSnoozes(remainingCount: number): string | null {
  return Number.isFinite(remainingCount) ? `Snoozes left: ${remainingCount}` : null;
}

interface SnoozeButtonProps {
  snoozeMin: number;
  remainingCount: number;
  colors: ControlColors;
  onPress: () => void;
}

/** Takes the screen reader's focus when it appears. */
export function SnoozeButton({
  snoozeMin,
  remainingCount,
  colors,
  onPress,
}: SnoozeButtonProps): ReactElement {
  const { pillHeight } = useControlMetrics();
  const buttonRef = useRef<View>(null);
  const isFocusDue = useHasElapsed(FOCUS_DELAY_MS);
  const label = `Snooze ${snoozeMin} min`;
  const remainingText = formatRemainingSnoozes(remainingCount);

  useEffect(() => {
    if (!isFocusDue || !buttonRef.current) return;
    AccessibilityInfo.sendAccessibilityEvent(buttonRef.current, 'focus');
  }, [isFocusDue]);

  return (
    <Touchable
      ref={buttonRef}
      aria-label={remainingText === null ? label : `${label}, ${remainingText}`}
      onPress={onPress}
      style={[styles.button, { minHeight: pillHeight, backgroundColor: colors.snooze }]}
    >
      <ControlText weight="semibold" color={colors.onSnooze} style={styles.label}>
        {label}
      </ControlText>
      {remainingText !== null && (
        <ControlText variant="bodySmall" color={colors.onSnooze}>
          {remainingText}
        </ControlText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: '#00000026',
    borderRadius: RADII.pill,
  },
  label: { fontSize: 19 },
});
