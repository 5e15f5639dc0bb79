import { useCallback, type ReactElement } from 'react';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { Track } from '@/domain/track';
import { moveTrackId } from '@/domain/track-list';
import { useServices } from '@/hooks/use-services';

import { useConfigScrollRef } from './ConfigScrollView';
import type { TrackIdsChangeHandler } from './section-props';
import { TrackRow } from './TrackRow';

interface TrackGridProps {
  tracks: Track[];
  isSortable: boolean;
  nextTrackId: string | undefined;
  playingTrackId: string | null;
  onTogglePreview: (track: Track) => void;
  onChange: TrackIdsChangeHandler;
}

/** The draggable rows. In a file of its own, its large library is evaluated only when it mounts. */
export function TrackGrid({
  tracks,
  isSortable,
  nextTrackId,
  playingTrackId,
  onTogglePreview,
  onChange,
}: TrackGridProps): ReactElement {
  const { playHaptic } = useServices();
  const scrollRef = useConfigScrollRef();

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
      onTogglePreview={onTogglePreview}
      onMove={moveTrack}
      onRemove={removeTrack}
    />
  );

  return (
    <Sortable.Grid
      data={tracks}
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
  );
}
