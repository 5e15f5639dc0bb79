import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { formatCountdown, formatDate, formatTimeOfDay, formatTimeParts } from '@/domain/format';
import { convertTimestampToWallClock, type TimeOfDay } from '@/domain/local-time';

import type { TimedForecast } from './use-draft-forecast';

interface TimeButtonProps {
  mainTime: TimeOfDay;
  forecast: TimedForecast;
  onPress: () => void;
}

function formatRingDay({ mainAtMs, time }: TimedForecast): string {
  const dayCount = differenceInCalendarDays(
    convertTimestampToWallClock(mainAtMs, time),
    convertTimestampToWallClock(time.nowMs, time),
  );
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : formatDate(mainAtMs, time, 'weekday');
}

function describeNextRing(forecast: TimedForecast): string {
  const { mainAtMs, snoozeEndsAtMs, time } = forecast;
  return snoozeEndsAtMs === null
    ? `${formatRingDay(forecast)}, in ${formatCountdown(mainAtMs - time.nowMs)}`
    : `Snoozed, rings in ${formatCountdown(snoozeEndsAtMs - time.nowMs)}`;
}

export const TimeButton = memo(function TimeButton({
  mainTime,
  forecast,
  onPress,
}: TimeButtonProps): ReactElement {
  const { digits, period } = formatTimeParts(mainTime, forecast.use24h);
  const nextRing = describeNextRing(forecast);
  return (
    <Touchable
      aria-label={`Alarm time, ${formatTimeOfDay(mainTime, forecast.use24h)}, ${nextRing}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.time}>
        <Text variant="display" isTabular style={styles.digits}>
          {digits}
        </Text>
        {period !== null && (
          <Text variant="title" color="onSurfaceVariant">
            {period}
          </Text>
        )}
      </View>
      <Text variant="bodySmall" weight="medium" color="primary" style={styles.nextRing}>
        {nextRing}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', paddingBottom: 2 },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  digits: { lineHeight: 84 },
  nextRing: { textAlign: 'center' },
});
