import { memo, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import type { AlarmConfig } from '@/domain/alarm';
import { formatTimeOfDay } from '@/domain/format';
import { VOLUME_RANGE } from '@/domain/limits';
import type { TimeOfDay } from '@/domain/local-time';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

import { formatMinutes, formatPercent } from './config-text';

const PLOT_HEIGHT = 76;
const DOT_RADIUS = 5;
const GRID_VOLUMES = [0, 50, 100];
const MINUTES_PER_DAY = 24 * 60;

interface RampChartProps {
  preAlarm: AlarmConfig['preAlarm'];
  mainTime?: TimeOfDay;
}

function subtractMinutes({ hour, minute }: TimeOfDay, minuteCount: number): TimeOfDay {
  const minuteOfDay = (hour * 60 + minute - minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

function computeY(volume: number): number {
  return DOT_RADIUS + (PLOT_HEIGHT - 2 * DOT_RADIUS) * (1 - volume / VOLUME_RANGE.max);
}

interface PlotBackgroundProps {
  width: number;
  gradientId: string;
}

/** The grid and the fill's gradient, which a drag of a slider does not change. */
const PlotBackground = memo(function PlotBackground({
  width,
  gradientId,
}: PlotBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.secondary} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.secondary} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path
        d={GRID_VOLUMES.map((volume) => `M0 ${computeY(volume)}H${width}`).join('')}
        stroke={colors.outline}
        strokeOpacity={0.4}
        strokeDasharray="2 5"
      />
    </>
  );
});

export function RampChart({ preAlarm, mainTime }: RampChartProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const use24h = useSnapshot(({ state }) => state.settings.use24h);
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const { intervalMin, startVolume, endVolume } = preAlarm;
  const startTime = mainTime
    ? formatTimeOfDay(subtractMinutes(mainTime, intervalMin), use24h)
    : `${formatMinutes(intervalMin)} before`;
  const endTime = mainTime ? formatTimeOfDay(mainTime, use24h) : 'Alarm';
  const startLabel = `${startTime} · ${formatPercent(startVolume)}`;
  const endLabel = `${endTime} · ${formatPercent(endVolume)}`;

  const start = { x: DOT_RADIUS, y: computeY(startVolume) };
  const end = { x: width - DOT_RADIUS, y: computeY(endVolume) };
  const linePath = `M${start.x} ${start.y}L${end.x} ${end.y}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Music volume, from ${startLabel} to ${endLabel}`}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <PlotBackground width={width} gradientId={gradientId} />
          <Path d={`${linePath}V${computeY(0)}H${start.x}Z`} fill={`url(#${gradientId})`} />
          <Path d={linePath} stroke={colors.secondary} strokeWidth={2.5} />
          <Circle cx={start.x} cy={start.y} r={DOT_RADIUS} fill={colors.secondary} />
          <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={colors.secondary} />
        </Svg>
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="onSurfaceVariant" isTabular style={styles.startLabel}>
          {startLabel}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isTabular style={styles.endLabel}>
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: {
      gap: 2,
      marginBottom: SPACING.xs,
      padding: SPACING.md,
      paddingBottom: SPACING.sm,
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainer,
    },
    plot: { height: PLOT_HEIGHT },
    labels: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
    startLabel: { flexShrink: 1 },
    endLabel: { flexShrink: 1, textAlign: 'right' },
  });
