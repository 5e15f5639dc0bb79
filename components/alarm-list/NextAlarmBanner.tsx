import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SunriseScene } from '@/components/ui/SunriseScene';
import { Text } from '@/components/ui/Text';
import { PRE_ACTION_APPEARANCE } from '@/constants/pre-actions';
import { SPACING } from '@/constants/spacing';
import { SUNRISE_LAYOUTS, SUNRISE_SCENE } from '@/constants/sunrise-scene';
import { PRE_ACTION_NAMES } from '@/domain/alarm';
import { getPreActionLeadMs } from '@/domain/alarm-schedule';
import { MINUTE_MS } from '@/domain/durations';
import { formatCountdown, formatTime, formatWeekdayAndTime } from '@/domain/format';
import type { TimeContext } from '@/domain/local-time';
import type { UpcomingRing } from '@/domain/upcoming-rings';

/** Below this window width, in dp, "6 d 23 h 58 min" needs the smaller size. */
const MIN_WIDTH_FOR_HEADLINE = 360;

interface NextAlarmBannerProps {
  ring: UpcomingRing | undefined;
  time: TimeContext;
  use24h: boolean;
}

/** Returns "Wednesday 07:00", followed by the start of the first pre-action while that is ahead. */
function describeRing(ring: UpcomingRing, time: TimeContext, use24h: boolean): string {
  const { alarm, atMs, snoozeCount } = ring;
  const dayAndTime = formatWeekdayAndTime(atMs, time, use24h);
  if (snoozeCount > 0) return `${dayAndTime} · snoozed`;

  const leadMs = getPreActionLeadMs(alarm);
  const firstName = PRE_ACTION_NAMES.find(
    (name) => alarm[name].enabled && alarm[name].intervalMin * MINUTE_MS === leadMs,
  );
  if (!firstName || atMs - leadMs <= time.nowMs) return dayAndTime;
  const start = `${PRE_ACTION_APPEARANCE[firstName].noun} from ${formatTime(atMs - leadMs, time, use24h)}`;
  // No-break spaces make a narrow screen wrap between the two parts.
  return `${dayAndTime} · ${start.replaceAll(' ', '\u00A0')}`;
}

/** The banner stays when every alarm is off, so that a switch does not move under the finger. */
export function NextAlarmBanner({ ring, time, use24h }: NextAlarmBannerProps): ReactElement {
  const { width } = useWindowDimensions();
  const isCompact = width < MIN_WIDTH_FOR_HEADLINE;
  return (
    <View accessible style={styles.banner}>
      <SunriseScene variant="banner" />
      <Text style={styles.detail}>{ring ? 'Next alarm in' : 'All alarms are off'}</Text>
      <Text variant="time" isTabular style={[styles.headline, isCompact && styles.compactHeadline]}>
        {ring ? formatCountdown(ring.atMs - time.nowMs) : 'No alarm set'}
      </Text>
      <Text style={styles.detail}>
        {ring ? describeRing(ring, time, use24h) : 'Switch one on, or add another'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SUNRISE_LAYOUTS.banner.height,
    marginBottom: 6,
    paddingTop: 18,
    paddingHorizontal: 22,
    // Keeps wrapped text above the sun and the hills.
    paddingBottom: 2 * SPACING.xxl,
  },
  headline: { fontSize: 38, letterSpacing: 0, color: SUNRISE_SCENE.textColor },
  compactHeadline: { fontSize: 30 },
  detail: { fontSize: 15, color: SUNRISE_SCENE.textColor },
});
