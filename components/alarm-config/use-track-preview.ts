import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Track } from '@/domain/track';
import { useServices } from '@/hooks/use-services';

interface TrackPreviewControls {
  playingTrackId: string | null;
  togglePreview: (track: Track) => void;
}

/** The preview stops on unmount, in the background, and when its track leaves `tracks`. */
export function useTrackPreview(tracks: readonly Track[]): TrackPreviewControls {
  const { trackPreview } = useServices();
  const [playingTrackId, setPlayingTrackId] = useState<string | null>(null);
  // The player is shared, so a list stops it only while its own track is playing.
  const playingTrackIdRef = useRef<string | null>(null);

  const togglePreview = useCallback(
    (track: Track) => {
      if (playingTrackIdRef.current === track.id) return trackPreview.stop();
      const storeTrackId = (trackId: string | null) => {
        playingTrackIdRef.current = trackId;
        setPlayingTrackId(trackId);
      };
      trackPreview.start(track, () => storeTrackId(null));
      storeTrackId(track.id);
    },
    [trackPreview],
  );

  const isTrackRemoved = playingTrackId !== null && !tracks.some(({ id }) => id === playingTrackId);
  useEffect(() => {
    if (isTrackRemoved) trackPreview.stop();
  }, [isTrackRemoved, trackPreview]);

  useEffect(() => {
    const stopOwnPreview = () => {
      if (playingTrackIdRef.current !== null) trackPreview.stop();
    };
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') stopOwnPreview();
    });
    return () => {
      subscription.remove();
      stopOwnPreview();
    };
  }, [trackPreview]);

  return { playingTrackId, togglePreview };
}
