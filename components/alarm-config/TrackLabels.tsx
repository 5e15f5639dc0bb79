import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { Track } from '@/domain/track';

import { describeTrack } from './config-text';

export function TrackLabels({ track, isNext }: { track: Track; isNext?: boolean }): ReactElement {
  const description = describeTrack(track);
  const labelParts = [track.title, isNext && 'Next', track.missing && 'Missing', description];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.labels}
    >
      <View style={styles.titleRow}>
        <Text numberOfLines={2} style={styles.title}>
          {track.title}
        </Text>
        {isNext && <Badge label="Next" tone="light" />}
        {track.missing && <Badge label="Missing" tone="error" />}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, paddingVertical: 6 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { maxWidth: '100%' },
});
