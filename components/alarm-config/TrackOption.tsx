import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import type { Track } from '@/domain/track';
import { useStyles, type Theme } from '@/hooks/use-theme';

import { describeTrack } from './config-text';
import { PreviewButton } from './PreviewButton';
import { TrackLabels } from './TrackLabels';

interface TrackOptionProps {
  track: Track;
  isSelected: boolean;
  isDisabled: boolean;
  isPlaying: boolean;
  onToggle: (trackId: string) => void;
  onTogglePreview: (track: Track) => void;
}

/** A row of the track sheet, checked while its track is in the list. */
export const TrackOption = memo(function TrackOption({
  track,
  isSelected,
  isDisabled,
  isPlaying,
  onToggle,
  onTogglePreview,
}: TrackOptionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <PreviewButton track={track} isPlaying={isPlaying} onToggle={onTogglePreview} />
      <Touchable
        role="checkbox"
        aria-label={track.title}
        aria-checked={isSelected}
        accessibilityHint={describeTrack(track)}
        disabled={isDisabled}
        onPress={() => onToggle(track.id)}
        style={styles.option}
      >
        <View aria-hidden style={styles.labels}>
          <TrackLabels track={track} />
        </View>
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      </Touchable>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    labels: { flex: 1, flexDirection: 'row' },
    checkbox: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
    },
    checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
