import { SECOND_MS } from '@/domain/durations';
import {
  checkFileSize,
  createStoredFileName,
  type ImportFailure,
  type ImportFailureCause,
  type MediaKind,
} from '@/domain/media-import';
import { createTrackTitle, type Track } from '@/domain/track';

import type { AlarmEngine } from './alarm-engine';
import { attemptAction } from './attempt';
import type { AudioPlayer, PickedFile, Ports } from './ports';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
/** A copy that fails with less free space than this, beyond its own size, ran out of space. */
const FREE_SPACE_MARGIN_BYTES = 10_000_000;

interface TrackImportResult {
  tracks: Track[];
  failures: ImportFailure[];
}

type ImageImportResult =
  | { status: 'imported'; uri: string }
  | { status: 'refused'; failure: ImportFailure }
  | { status: 'cancelled' };

/** The caller holds `retainFiles` until it has saved or discarded what it imported. */
export interface MediaService {
  /** Opens the picker and imports up to `maxCount` files. A refused file leaves no copy. */
  importTracks(maxCount: number): Promise<TrackImportResult>;
  importImage(): Promise<ImageImportResult>;
  isImageReadable(uri: string): Promise<boolean>;
}

type FileResult<Value> = { value: Value } | { cause: ImportFailureCause };

export function createMediaService(ports: Ports, engine: AlarmEngine): MediaService {
  const { audio, mediaFiles, system } = ports;

  /** Resolves to the duration of `uri`, and rejects if the player cannot load it. */
  async function probeDurationSec(uri: string): Promise<number> {
    let player: AudioPlayer | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<number>((onLoaded, onError) => {
        const timeoutError = new Error(`uri=${uri} did not load within ${PROBE_TIMEOUT_MS} ms`);
        timer = setTimeout(() => onError(timeoutError), PROBE_TIMEOUT_MS);
        player = audio.createPlayer(uri, { onLoaded, onError });
      });
    } finally {
      clearTimeout(timer);
      player?.release();
    }
  }

  /** Copies `file` and passes the copy to `accept`. The copy is deleted unless it is accepted. */
  async function importFile<Value>(
    file: PickedFile,
    kind: MediaKind,
    accept: (uri: string) => Promise<FileResult<Value>>,
  ): Promise<FileResult<Value>> {
    // Some providers report 0 for an unknown size, so only the copy can prove a file empty.
    if (checkFileSize(kind, file.sizeBytes) === 'tooLarge') return { cause: 'tooLarge' };

    const storedName = createStoredFileName(system.createUuid(), file.name);
    const copy = await attemptAction(system, 'copy file', () =>
      mediaFiles.copyFile(file, storedName),
    );
    if (!copy) {
      const requiredBytes = (file.sizeBytes ?? 0) + FREE_SPACE_MARGIN_BYTES;
      return {
        cause: mediaFiles.getFreeSpaceBytes() < requiredBytes ? 'storageFull' : 'unreadable',
      };
    }

    const cause = checkFileSize(kind, copy.sizeBytes);
    const result = cause ? { cause } : await accept(copy.uri);
    if ('cause' in result) {
      await attemptAction(system, 'delete refused copy', () => mediaFiles.deleteFile(copy.uri));
    }
    return result;
  }

  async function addTrack(uri: string, fileName: string): Promise<FileResult<Track>> {
    const durationSec = await probeDurationSec(uri).catch(() => null);
    if (durationSec === null) return { cause: 'undecodable' };

    const track: Track = {
      id: system.createUuid(),
      title: createTrackTitle(fileName),
      uri,
      durationSec: Math.round(durationSec),
      missing: false,
    };
    const savedState = await attemptAction(system, 'save track', () =>
      engine.applyEdit('tracks', (state) => ({ ...state, tracks: [...state.tracks, track] })),
    );
    return savedState ? { value: track } : { cause: 'notSaved' };
  }

  async function releasePickedFile(file: PickedFile): Promise<void> {
    await attemptAction(system, 'release picked file', () => mediaFiles.releasePickedFile(file));
  }

  async function importTracks(maxCount: number): Promise<TrackImportResult> {
    const tracks: Track[] = [];
    const failures: ImportFailure[] = [];
    for (const file of await mediaFiles.pickAudioFiles()) {
      const result: FileResult<Track> =
        tracks.length < maxCount
          ? await importFile(file, 'audio', (uri) => addTrack(uri, file.name))
          : { cause: 'listFull' };
      await releasePickedFile(file);
      if ('value' in result) tracks.push(result.value);
      else failures.push({ fileName: file.name, kind: 'audio', cause: result.cause });
    }
    return { tracks, failures };
  }

  async function importImage(): Promise<ImageImportResult> {
    const file = await mediaFiles.pickImageFile();
    if (!file) return { status: 'cancelled' };
    const result = await importFile<string>(file, 'image', async (uri) =>
      (await mediaFiles.isImageReadable(uri)) ? { value: uri } : { cause: 'undecodable' },
    );
    await releasePickedFile(file);
    return 'value' in result
      ? { status: 'imported', uri: result.value }
      : { status: 'refused', failure: { fileName: file.name, kind: 'image', cause: result.cause } };
  }

  return { importTracks, importImage, isImageReadable: mediaFiles.isImageReadable };
}
