import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import { MAX_TRACKS_PER_LIST } from '@/domain/limits';
import type { ImportFailure } from '@/domain/media-import';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';

import type { TrackIdsChangeHandler } from './section-props';

const IMPORT_MUTATION_KEY = ['import'];

export interface MediaImport {
  isImporting: boolean;
  /** The files that the latest import refused. */
  failures: ImportFailure[];
  startImport: () => void;
  clearFailures: () => void;
}

/** Runs `importFiles` with the files retained, since the screen can close before it resolves. */
function useMediaImport(importFiles: () => Promise<ImportFailure[]>): MediaImport {
  const { media, trackPreview } = useServices();
  const { showError } = useAlarmActions();
  const { data, isPending, mutate, reset } = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: () => {
      trackPreview.stop();
      const releaseFiles = media.retainFiles();
      return importFiles().finally(releaseFiles);
    },
    onError: (error) => showError('import files', error),
  });
  return {
    isImporting: isPending,
    failures: data ?? [],
    startImport: () => mutate(),
    clearFailures: reset,
  };
}

/** Appends the picked tracks to a list of `trackCount`. `importedCount` is null while idle. */
export function useTrackImport(
  trackCount: number,
  onChange: TrackIdsChangeHandler,
): MediaImport & { importedCount: number | null } {
  const { media } = useServices();
  const storedCount = useSnapshot(({ state }) => state.tracks.length);
  const [initialStoredCount, setInitialStoredCount] = useState(storedCount);
  const mediaImport = useMediaImport(async () => {
    setInitialStoredCount(storedCount);
    const { tracks, failures } = await media.importTracks(MAX_TRACKS_PER_LIST - trackCount);
    if (tracks.length > 0) onChange((trackIds) => [...trackIds, ...tracks.map(({ id }) => id)]);
    return failures;
  });
  const importedCount = mediaImport.isImporting ? storedCount - initialStoredCount : null;
  return { ...mediaImport, importedCount };
}

export function useImageImport(onImported: (imageUri: string) => void): MediaImport {
  const { media } = useServices();
  return useMediaImport(async () => {
    const result = await media.importImage();
    if (result.status === 'imported') onImported(result.uri);
    return result.status === 'refused' ? [result.failure] : [];
  });
}

/** Returns true while any section is importing, so that its result is not in the config yet. */
export function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}
