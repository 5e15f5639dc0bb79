import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/spacing';
import type { Track } from '@/domain/track';
import { useStyles, type Theme } from '@/hooks/use-theme';

import { PreviewButton } from './PreviewButton';
import { TrackLabels } from './TrackLabels';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface TrackRowProps {
  track: Track;
  index: number;
  isSortable: boolean;
  isNext: boolean;
  isPlaying: boolean;
  onTogglePreview: (track: Track) => void;
  onMove: (trackId: string, offset: number) => void;
  onRemove: (trackId: string) => void;
}

export const TrackRow = memo(function TrackRow({
  track,
  index,
  isSortable,
  isNext,
  isPlaying,
  onTogglePreview,
  onMove,
  onRemove,
}: TrackRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <PreviewButton track={track} isPlaying={isPlaying} onToggle={onTogglePreview} />
      <TrackLabels track={track} isNext={isNext} />
      <IconButton
        icon="x"
        iconSize={18}
        color="onSurfaceVariant"
        label={`Remove ${track.title}`}
        onPress={() => onRemove(track.id)}
      />
      {isSortable && (
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`Reorder ${track.title}, position ${index + 1}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(track.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
            }
            style={styles.handle}
          >
            <Icon name="menu" color="onSurfaceVariant" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.sm,
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainerLow,
    },
    handle: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
