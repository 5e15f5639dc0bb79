import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SPACING } from '@/constants/spacing';
import type { SoundName } from '@/domain/alarm';
import { getDefaultTrack, type Track } from '@/domain/track';
import { moveTrackId } from '@/domain/track-list';
import { useServices } from '@/hooks/use-services';

import { Caption } from './Caption';
import { useConfigScrollRef } from './ConfigScrollView';
import { ShowMoreButton, usePagedTracks } from './ShowMoreButton';
import { TrackRow } from './TrackRow';
import { useTrackPreview } from './use-track-preview';

export type TrackIdsChangeHandler = (update: (trackIds: string[]) => string[]) => void;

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
  const { playHaptic } = useServices();
  const scrollRef = useConfigScrollRef();
  const { shownTracks, ...paging } = usePagedTracks(tracks);
  const { playingTrackId, togglePreview } = useTrackPreview(shownTracks);
  const hiddenNextTrack = tracks.slice(shownTracks.length).find(({ id }) => id === nextTrackId);
  const isSortable = tracks.length > 1;
  // The grid is slow to mount, so it follows the frame in which the section opens.
  const isGridMounted = useDeferredValue(true, false);

  const moveTrack = useCallback(
    (trackId: string, offset: number) => onChange((ids) => moveTrackId(ids, trackId, offset)),
    [onChange],
  );
  const removeTrack = useCallback(
    (trackId: string) => onChange((ids) => ids.filter((id) => id !== trackId)),
    [onChange],
  );
  const renderTrack: SortableGridRenderItem<Track> = ({ item, index }) => (
    <TrackRow
      track={item}
      index={index}
      isSortable={isSortable}
      isNext={isSortable && item.id === nextTrackId}
      isPlaying={item.id === playingTrackId}
      onTogglePreview={togglePreview}
      onMove={moveTrack}
      onRemove={removeTrack}
    />
  );

  return (
    <>
      <Caption>{describeList({ soundName, tracks, nextTrackId })}</Caption>
      <View style={styles.list}>
        {isGridMounted && (
          <Sortable.Grid
            data={shownTracks}
            renderItem={renderTrack}
            customHandle
            scrollableRef={scrollRef}
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            onDragStart={() => playHaptic('selection')}
            onDragEnd={({ key, fromIndex, toIndex }) => moveTrack(key, toIndex - fromIndex)}
          />
        )}
      </View>
      <ShowMoreButton {...paging} />
      {hiddenNextTrack && <Caption>{`Next: ${hiddenNextTrack.title}`}</Caption>}
    </>
  );
});

const styles = StyleSheet.create({ list: { marginLeft: -SPACING.sm, marginRight: -SPACING.md } });
