import { useCallback, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import type { SoundName, TrackList } from '@/domain/alarm';
import { replaceTrackIds } from '@/domain/rotation';
import { findNextPlayableTrack, resolveTracks } from '@/domain/track-list';
import { useSnapshot } from '@/hooks/use-snapshot';

import { AddTracksRow } from './AddTracksRow';
import { ImportFailureDialog } from './ImportFailureDialog';
import type { TrackIdsChangeHandler } from './section-props';
import { SortableTrackList } from './SortableTrackList';
import { TrackSheet } from './TrackSheet';
import { useTrackImport } from './use-media-import';

interface SoundSectionProps extends ComponentProps<typeof Section> {
  soundName: SoundName;
  list: TrackList;
  onChangeList: (update: (list: TrackList) => TrackList) => void;
}

/** A section that ends with a track list. It owns the import, which outlasts a collapse. */
export function SoundSection({
  soundName,
  list: { trackIds, nextTrackIndex },
  onChangeList,
  children,
  ...sectionProps
}: SoundSectionProps): ReactElement {
  const importedTracks = useSnapshot(({ state }) => state.tracks);
  const tracks = useMemo(() => resolveTracks(trackIds, importedTracks), [trackIds, importedTracks]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  const changeTrackIds = useCallback<TrackIdsChangeHandler>(
    (update) => onChangeList((list) => replaceTrackIds(list, update(list.trackIds))),
    [onChangeList],
  );
  const trackImport = useTrackImport(trackIds.length, changeTrackIds);
  const missingWarning = tracks.some((track) => track.missing) ? 'Track missing' : undefined;

  return (
    <>
      <Section {...sectionProps} warning={sectionProps.warning ?? missingWarning}>
        {children}
        <Divider style={styles.divider} />
        <SortableTrackList
          soundName={soundName}
          tracks={tracks}
          nextTrackId={findNextPlayableTrack(tracks, nextTrackIndex)?.id}
          onChange={changeTrackIds}
        />
        <AddTracksRow importedCount={trackImport.importedCount} onPress={openSheet} />
      </Section>
      {isSheetOpen && (
        <TrackSheet
          trackIds={trackIds}
          onChange={changeTrackIds}
          onImport={() => {
            setIsSheetOpen(false);
            trackImport.startImport();
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <ImportFailureDialog failures={trackImport.failures} onClose={trackImport.clearFailures} />
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: SPACING.sm } });
