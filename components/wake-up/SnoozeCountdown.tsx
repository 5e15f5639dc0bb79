import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatRemainingSnoozes } from '@/components/wake-up/SnoozeButton';
import { SPACING } from '@/constants/spacing';
import { SECOND_MS } from '@/domain/durations';
import { formatTime } from '@/domain/format';
import type { TimeContext } from '@/domain/local-time';
import { computeRampValue } from '@/domain/ramp';
import { countRemainingSnoozes } from '@/domain/ring-session';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useSettings } from '@/hooks/use-snapshot';
import { useTheme } from '@/hooks/use-theme';

const MAX_DIAL_SIZE = 272;
const STROKE_WIDTH = 8;
/** The text has to stay inside the ring, or above the keypad. */
const MAX_DIAL_FONT_SCALE = 1.15;

interface SnoozeCountdownProps {
  view: WakeUpView;
  time: TimeContext;
}

export function SnoozeCountdown({ view, time }: SnoozeCountdownProps): ReactElement {
  const { alarm, session } = view;
  const { use24h } = useSettings();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_DIAL_SIZE, width * 0.75, height * 0.42);
  // The keypad leaves no room for the progress ring.
  const hasProgressRing = alarm.dismissConfig.method !== 'math';

  const endAtMs = session.scheduledMainAt;
  const remainingSec = Math.max(0, Math.ceil((endAtMs - time.nowMs) / SECOND_MS));
  const ramp = { startAtMs: session.snoozedAt ?? endAtMs, endAtMs, startValue: 1, endValue: 0 };
  const ringsAgainText = `Rings again at ${formatTime(endAtMs, time, use24h)}`;
  const snoozesText = formatRemainingSnoozes(countRemainingSnoozes(alarm, session.snoozeCount));
  const captionProps = {
    color: 'onSurfaceVariant',
    maxFontSizeMultiplier: MAX_DIAL_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.countdown, { gap: hasProgressRing ? size / 10 : SPACING.md }]}>
      <Text
        role="heading"
        aria-level={1}
        variant="subtitle"
        {...captionProps}
        style={styles.heading}
      >
        {[alarm.label, formatTime(time.nowMs, time, use24h)].filter(Boolean).join(' · ')}
      </Text>
      {/* The name is constant, so that a screen reader has no ticking digits to announce. */}
      <View accessible role="img" aria-label={`Snoozing. ${ringsAgainText}`}>
        <View aria-hidden style={[styles.dial, hasProgressRing && { width: size, height: size }]}>
          {hasProgressRing && (
            <ProgressRing size={size} progress={computeRampValue(ramp, time.nowMs)} />
          )}
          <Text {...captionProps}>Snoozing</Text>
          <Text variant="display" isTabular style={{ fontSize: size / 4.8 }}>
            {Math.floor(remainingSec / 60)}
            <Unit label=" min " />
            {String(remainingSec % 60).padStart(2, '0')}
            <Unit label=" s" />
          </Text>
          <Text {...captionProps} variant="bodySmall">
            {ringsAgainText}
          </Text>
        </View>
      </View>
      {snoozesText !== null && <Badge tone="music" icon="moon" label={snoozesText} />}
    </View>
  );
}

function Unit({ label }: { label: string }): ReactElement {
  return (
    <Text variant="subtitle" maxFontSizeMultiplier={1} style={styles.unit}>
      {label}
    </Text>
  );
}

/** An arc that runs clockwise from the top, over the share `progress` (0-1) of the circle. */
function ProgressRing({ size, progress }: { size: number; progress: number }): ReactElement {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.surfaceContainerHigh} />
        <Circle
          {...circle}
          stroke={colors.secondary}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  heading: { textAlign: 'center' },
  dial: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  unit: { letterSpacing: 0 },
  ring: { transform: [{ rotate: '-90deg' }] },
});
