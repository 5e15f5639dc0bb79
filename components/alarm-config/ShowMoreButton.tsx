import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Track } from '@/domain/track';

const INITIAL_TRACK_COUNT = 10;
const PAGE_TRACK_COUNT = 15;

interface ShowMoreButtonProps {
  hiddenCount: number;
  onShowMore: () => void;
}

/** Limits the mounted rows, because a sortable list inside a scrolling page cannot recycle them. */
export function usePagedTracks(
  tracks: readonly Track[],
): ShowMoreButtonProps & { shownTracks: Track[] } {
  const [maxCount, setMaxCount] = useState(INITIAL_TRACK_COUNT);
  const shownTracks = useMemo(() => tracks.slice(0, maxCount), [tracks, maxCount]);
  return {
    shownTracks,
    hiddenCount: tracks.length - shownTracks.length,
    onShowMore: () => setMaxCount(maxCount + PAGE_TRACK_COUNT),
  };
}

export function ShowMoreButton({
  hiddenCount,
  onShowMore,
}: ShowMoreButtonProps): ReactElement | null {
  if (hiddenCount === 0) return null;
  const remainder = hiddenCount > PAGE_TRACK_COUNT ? ` of ${hiddenCount}` : '';
  return (
    <Button
      variant="tonal"
      size="small"
      label={`Show ${Math.min(hiddenCount, PAGE_TRACK_COUNT)}${remainder} more`}
      onPress={onShowMore}
    />
  );
}
