import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { PRE_ACTION_APPEARANCE } from '@/constants/pre-actions';
import { SPACING } from '@/constants/spacing';
import type { AlarmConfig, PreActionName } from '@/domain/alarm';
import { listPreActionSpans, type PreActionSpan } from '@/domain/draft-forecast';
import { formatTime } from '@/domain/format';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

import type { TimedForecast } from './use-draft-forecast';

const LANE_HEIGHT = 18;
/** The height of a shape at level 0, in percent of the lane, so that its start stays visible. */
const MIN_SHAPE_HEIGHT = 10;
const FLASH_LEVEL = 80;
const MAX_FONT_SCALE = 1.4;

type PreActions = Pick<AlarmConfig, PreActionName>;

/** Returns the level (0-100) of `name` at its start and at the main time. */
function getLevels({ preAlarm, screenLight }: PreActions, name: PreActionName): [number, number] {
  if (name === 'preAlarm') return [preAlarm.startVolume, preAlarm.endVolume];
  return name === 'screenLight' ? [0, screenLight.maxBrightness] : [FLASH_LEVEL, FLASH_LEVEL];
}

/** Returns a trapezoid from `startX` to the right edge of a 100 by 100 view box. */
function createShapePath(startX: number, levels: [number, number]): string {
  const [startY, endY] = levels.map((level) => (100 - MIN_SHAPE_HEIGHT) * (1 - level / 100));
  return `M${startX} 100V${startY}L100 ${endY}V100Z`;
}

function describeLateStart(spans: PreActionSpan[]): string | null {
  const nouns = spans
    .filter((span) => span.startsOnSave)
    .map(({ name }) => PRE_ACTION_APPEARANCE[name].noun);
  if (nouns.length === 0) return null;
  const subject =
    nouns.length === 1
      ? `${nouns[0]} starts`
      : `${nouns.slice(0, -1).join(', ')} and ${nouns.at(-1)} start`;
  return `The alarm is close, so the ${subject} as soon as you save.`;
}

export const Timeline = memo(function Timeline({
  forecast,
  ...preActions
}: PreActions & { forecast: TimedForecast }): ReactElement {
  const styles = useStyles(createStyles);
  const { mainAtMs, time, use24h } = forecast;
  const spans = listPreActionSpans(preActions, forecast, time.nowMs);
  const firstAtMs = Math.min(...spans.map(({ startAtMs }) => startAtMs));
  const lanes = spans.map(({ name, startAtMs, startsOnSave }) => ({
    ...PRE_ACTION_APPEARANCE[name],
    startLabel: startsOnSave ? 'Now' : formatTime(startAtMs, time, use24h),
    path: createShapePath(
      (100 * (startAtMs - firstAtMs)) / (mainAtMs - firstAtMs),
      getLevels(preActions, name),
    ),
  }));
  const mainLabel = formatTime(mainAtMs, time, use24h);
  const steps = lanes.map(({ noun, startLabel }) => `${noun} ${startLabel}`);
  const lateStart = describeLateStart(spans);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Timeline: ${[...steps, `alarm ${mainLabel}`].join(', ')}`}
        style={styles.timeline}
      >
        <View style={styles.labelColumn}>
          {lanes.map(({ noun, icon, color, startLabel }) => (
            <LaneLabel key={noun} icon={icon} color={color} text={startLabel} />
          ))}
        </View>
        <View style={styles.laneColumn}>
          {lanes.map(({ noun, color, path }) => (
            <Lane key={noun} path={path} color={color} />
          ))}
          {lanes.length === 0 && (
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.emptyText}>
              No music or light before the alarm
            </Text>
          )}
        </View>
        <View style={styles.mainColumn}>
          <Icon name="bell" size={18} />
          <Text variant="caption" weight="medium" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {mainLabel}
          </Text>
        </View>
      </View>
      {lateStart !== null && (
        <Text variant="caption" color="primary">
          {lateStart}
        </Text>
      )}
    </Card>
  );
});

interface LaneLabelProps {
  icon: IconName;
  color: ColorRole;
  text: string;
}

const LaneLabel = memo(function LaneLabel({ icon, color, text }: LaneLabelProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} color={color} />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
});

const Lane = memo(function Lane({ path, color }: { path: string; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.lane}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    timeline: { flexDirection: 'row' },
    labelColumn: { justifyContent: 'space-around' },
    label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: 10 },
    laneColumn: {
      flex: 1,
      justifyContent: 'space-around',
      borderRightWidth: 2,
      borderRightColor: colors.onSurface,
    },
    lane: {
      height: LANE_HEIGHT,
      marginVertical: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    emptyText: { paddingRight: SPACING.sm },
    mainColumn: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingLeft: SPACING.md },
  });
