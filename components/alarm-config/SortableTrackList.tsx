import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { SoundName } from '@/domain/alarm';
import { getDefaultTrack, type Track } from '@/domain/track';

import { Caption } from './Caption';
import type { TrackIdsChangeHandler } from './section-props';
import { ShowMoreButton, usePagedTracks } from './ShowMoreButton';
import { TrackGrid } from './TrackGrid';
import { useTrackPreview } from './use-track-preview';

interface SortableTrackListProps {
  soundName: SoundName;
  tracks: Track[];
  /** Undefined if no track of the list is playable. */
  nextTrackId: string | undefined;
  onChange: TrackIdsChangeHandler;
}

function describeList({
  soundName,
  tracks,
  nextTrackId,
}: Omit<SortableTrackListProps, 'onChange'>) {
  if (nextTrackId === undefined) {
    const cause = tracks.length === 0 ? 'With no tracks' : 'With every track missing';
    return `${cause}, the built-in ${getDefaultTrack(soundName).title} plays.`;
  }
  return tracks.length > 1
    ? 'A different track each morning'
    : 'Add more for a different track each morning';
}

export const SortableTrackList = memo(function SortableTrackList({
  soundName,
  tracks,
  nextTrackId,
  onChange,
}: SortableTrackListProps): ReactElement {
  const { shownTracks, ...paging } = usePagedTracks(tracks);
  const { playingTrackId, togglePreview } = useTrackPreview(shownTracks);
  const hiddenNextTrack = tracks.slice(shownTracks.length).find(({ id }) => id === nextTrackId);
  // The grid is slow to mount, so it follows the frame in which the section opens.
  const isGridMounted = useDeferredValue(true, false);

  return (
    <>
      <Caption>{describeList({ soundName, tracks, nextTrackId })}</Caption>
      <View style={styles.list}>
        {isGridMounted && (
          <TrackGrid
            tracks={shownTracks}
            isSortable={tracks.length > 1}
            nextTrackId={nextTrackId}
            playingTrackId={playingTrackId}
            onTogglePreview={togglePreview}
            onChange={onChange}
          />
        )}
      </View>
      <ShowMoreButton {...paging} />
      {hiddenNextTrack && <Caption>{`Next: ${hiddenNextTrack.title}`}</Caption>}
    </>
  );
});

const styles = StyleSheet.create({ list: { marginLeft: -SPACING.sm, marginRight: -SPACING.md } });
