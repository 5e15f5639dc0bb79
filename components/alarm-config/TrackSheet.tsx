import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { MAX_TRACKS_PER_LIST } from '@/domain/limits';
import { builtInTracks, type Track } from '@/domain/track';
import { useSnapshot } from '@/hooks/use-snapshot';

import { Caption } from './Caption';
import type { TrackIdsChangeHandler } from './section-props';
import { ShowMoreButton, usePagedTracks } from './ShowMoreButton';
import { TrackOption } from './TrackOption';
import { useTrackPreview } from './use-track-preview';

interface TrackSheetProps {
  trackIds: string[];
  onChange: TrackIdsChangeHandler;
  onImport: () => void;
  onClose: () => void;
}

export function TrackSheet({
  trackIds,
  onChange,
  onImport,
  onClose,
}: TrackSheetProps): ReactElement {
  const importedTracks = useSnapshot(({ state }) => state.tracks);
  const isFull = trackIds.length >= MAX_TRACKS_PER_LIST;
  const groupProps = { trackIds, isFull, onChange };
  return (
    <Sheet
      isOpen
      title="Add tracks"
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {isFull && (
            <Notice
              icon="info"
              title="This list is full"
              message={`It holds up to ${MAX_TRACKS_PER_LIST} tracks. Remove one to add another.`}
            />
          )}
          <Button label="Done" onPress={onClose} />
        </View>
      }
    >
      <MenuRow
        icon="folder"
        label="From this phone"
        description="Choose one or more audio files"
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        disabled={isFull}
        onPress={onImport}
      />
      <TrackGroup title="Built in" tracks={builtInTracks} {...groupProps} />
      {importedTracks.length > 0 && (
        <TrackGroup title="Your tracks" tracks={importedTracks} {...groupProps} />
      )}
    </Sheet>
  );
}

interface TrackGroupProps extends Pick<TrackSheetProps, 'trackIds' | 'onChange'> {
  title: string;
  tracks: readonly Track[];
  isFull: boolean;
}

function TrackGroup({ title, tracks, trackIds, isFull, onChange }: TrackGroupProps): ReactElement {
  const { shownTracks, ...paging } = usePagedTracks(tracks);
  const { playingTrackId, togglePreview } = useTrackPreview(tracks);
  const toggleTrack = useCallback(
    (trackId: string) =>
      onChange((ids) =>
        ids.includes(trackId)
          ? ids.filter((id) => id !== trackId)
          : [...ids, trackId].slice(0, MAX_TRACKS_PER_LIST),
      ),
    [onChange],
  );
  return (
    <>
      <Divider style={styles.divider} />
      <Caption>{title}</Caption>
      {shownTracks.map((track) => (
        <TrackOption
          key={track.id}
          track={track}
          isSelected={trackIds.includes(track.id)}
          isDisabled={isFull && !trackIds.includes(track.id)}
          isPlaying={track.id === playingTrackId}
          onToggle={toggleTrack}
          onTogglePreview={togglePreview}
        />
      ))}
      <ShowMoreButton {...paging} />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.sm },
  footer: { gap: SPACING.md },
});
