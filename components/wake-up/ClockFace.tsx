import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BatteryNote } from '@/components/wake-up/BatteryNote';
import { useIsCompactHeight } from '@/components/wake-up/control-metrics';
import { SPACING } from '@/constants/spacing';
import { formatDate, formatTime, formatTimeParts, getTimeOfDay } from '@/domain/format';
import type { TimeContext } from '@/domain/local-time';
import { computePreAlarmVolume } from '@/domain/ring-outputs';
import { findTrack, type Track } from '@/domain/track';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useSnapshot } from '@/hooks/use-snapshot';

const MAX_DIGITS_SIZE = 112;
/** The font size of the digits, as a share of the window's width. */
const DIGITS_WIDTH_SHARES = { use24h: 0.28, use12h: 0.24 };

interface ClockFaceProps {
  view: WakeUpView;
  time: TimeContext;
  /** A color value that is legible on the current background. */
  color: string;
}

function findPlayingTrack(view: WakeUpView, tracks: Track[], nowMs: number): Track | undefined {
  const { lastPlayed } = view.alarm.preAlarm;
  if (lastPlayed?.occurrenceId !== view.session.occurrenceId) return undefined;
  if (computePreAlarmVolume(view, nowMs) === null) return undefined;
  return findTrack(tracks, lastPlayed.trackId);
}

/** The date, the current time, and which alarm this is. */
export function ClockFace({ view, time, color }: ClockFaceProps): ReactElement {
  const { alarm, session, isTest } = view;
  const use24h = useSnapshot((snapshot) => snapshot.state.settings.use24h);
  const tracks = useSnapshot((snapshot) => snapshot.state.tracks);
  const { width } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();

  const isRinging = session.state === 'main';
  const isKeypadShown = isRinging && alarm.dismissConfig.method === 'math';
  const fullSize = Math.min(
    MAX_DIGITS_SIZE,
    width * DIGITS_WIDTH_SHARES[use24h ? 'use24h' : 'use12h'],
  );
  const keypadSize = isCompactHeight ? 44 : 64;
  const digitsSize = isKeypadShown ? keypadSize : fullSize;
  const { digits, period } = formatTimeParts(getTimeOfDay(time.nowMs, time), use24h);
  const playingTrack = findPlayingTrack(view, tracks, time.nowMs);
  const textStyle = [styles.text, { color }];

  return (
    <View style={styles.face}>
      {!isKeypadShown && (
        <Text variant="subtitle" maxFontSizeMultiplier={1.3} style={textStyle}>
          {formatDate(time.nowMs, time, 'long')}
        </Text>
      )}
      <View accessible role="heading" aria-level={1} style={styles.time}>
        <Text
          variant="display"
          isTabular
          style={{ color, fontSize: digitsSize, lineHeight: digitsSize * 1.1 }}
        >
          {digits}
        </Text>
        {period !== null && (
          <Text maxFontSizeMultiplier={1} style={{ color, fontSize: digitsSize / 3.5 }}>
            {period}
          </Text>
        )}
      </View>
      {!isRinging && (
        <Text variant="subtitle" weight="medium" style={textStyle}>
          {isTest
            ? 'Testing your alarm'
            : `Alarm at ${formatTime(session.scheduledMainAt, time, use24h)}`}
        </Text>
      )}
      {alarm.label !== '' && (
        <Text variant={isRinging && !isKeypadShown ? 'title' : 'subtitle'} style={textStyle}>
          {alarm.label}
        </Text>
      )}
      {playingTrack && (
        <View
          accessible
          role="group"
          aria-label={`Now playing: ${playingTrack.title}`}
          style={styles.track}
        >
          <Icon name="music" size={15} style={{ color }} />
          <Text variant="bodySmall" numberOfLines={1} style={[styles.trackTitle, { color }]}>
            {playingTrack.title}
          </Text>
        </View>
      )}
      {session.batteryDeferred && session.snoozeCount === 0 && (
        <BatteryNote session={session} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 260,
    marginTop: SPACING.lg,
  },
  trackTitle: { flexShrink: 1 },
});
