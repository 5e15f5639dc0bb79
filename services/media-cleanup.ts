import type { AlarmState } from '@/domain/alarm-state';
import { listUsedFileUris, removeUnusedTracks } from '@/domain/media-usage';

import type { AlarmEngine } from './alarm-engine';
import { attemptAction } from './attempt';
import type { Ports } from './ports';
import type { SnapshotStore } from './snapshot-store';

export interface MediaCleanup {
  /**
   * Keeps every imported file while an editor, an import or a pending undo may refer to it.
   * The returned function ends this retention; the last one to end deletes the unused files.
   */
  retainFiles(): () => Promise<void>;
  /** Deletes the tracks and files that nothing refers to, unless files are being retained. */
  deleteUnusedFiles(): Promise<void>;
}

export function createMediaCleanup(
  { mediaFiles, system }: Ports,
  engine: AlarmEngine,
  snapshots: SnapshotStore,
): MediaCleanup {
  const retentions = new Set<symbol>();

  /** After a storage problem, the records that referred to a file may be the ones that were lost. */
  function isCleanupAllowed(state: AlarmState): boolean {
    return retentions.size === 0 && state.settings.storageProblems.length === 0;
  }

  async function deleteFiles(): Promise<void> {
    const storedUris = await mediaFiles.listFileUris();
    const snapshot = snapshots.getSnapshot();
    if (snapshot.status !== 'ready') return;
    if (storedUris.length === 0 && snapshot.state.tracks.length === 0) return;

    const state = await engine.applyEdit('tracks', (current) =>
      isCleanupAllowed(current) ? removeUnusedTracks(current) : current,
    );
    if (!isCleanupAllowed(state)) return;
    const usedUris = new Set(listUsedFileUris(state));
    for (const uri of storedUris) {
      if (!usedUris.has(uri)) await mediaFiles.deleteFile(uri);
    }
  }

  async function deleteUnusedFiles(): Promise<void> {
    if (retentions.size === 0) await attemptAction(system, 'delete unused files', deleteFiles);
  }

  function retainFiles(): () => Promise<void> {
    const retention = Symbol('retention');
    retentions.add(retention);
    return async () => {
      if (retentions.delete(retention)) await deleteUnusedFiles();
    };
  }

  return { retainFiles, deleteUnusedFiles };
}
