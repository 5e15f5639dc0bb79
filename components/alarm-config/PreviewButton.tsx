import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/spacing';
import type { Track } from '@/domain/track';
import { useStyles, type Theme } from '@/hooks/use-theme';

export const PREVIEW_CIRCLE_SIZE = 36;

interface PreviewButtonProps {
  track: Track;
  isPlaying: boolean;
  onToggle: (track: Track) => void;
}

/** A missing track stays playable, because a successful load clears its flag. */
export function PreviewButton({ track, isPlaying, onToggle }: PreviewButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const idleIcon = track.missing ? 'alert-triangle' : 'play';
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${track.title}`}
      onPress={() => onToggle(track)}
    >
      <View style={[styles.circle, isPlaying && styles.playingCircle]}>
        <Icon
          name={isPlaying ? 'square' : idleIcon}
          size={16}
          color={isPlaying ? 'onPrimary' : 'onSurface'}
        />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: PREVIEW_CIRCLE_SIZE,
      height: PREVIEW_CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceContainerHigh,
    },
    playingCircle: { backgroundColor: colors.primary },
  });
