import type { MediaFilesPort, PickedFile } from '@/services/ports';

export interface FakeFile {
  name: string;
  sizeBytes: number;
  /**
   * `truncated` loads and then fails during playback, `stalling` plays without advancing, `hanging`
   * never finishes loading, and `offline` cannot be copied.
   */
  content: 'audio' | 'image' | 'garbage' | 'truncated' | 'stalling' | 'hanging' | 'offline';
  durationSec?: number;
  /** True if the picker reports no size. */
  isSizeUnknown?: boolean;
}

export interface FakeMediaFiles extends MediaFilesPort {
  /** What the next picker returns. An empty list is a cancelled picker. */
  nextSelection: FakeFile[];
  /** The picker's temporary copies, by URI. */
  pickedFiles: Map<string, FakeFile>;
  /** The app's own copies, by URI. */
  storedFiles: Map<string, FakeFile>;
  freeSpaceBytes: number;
}

export function createAudioFile(name: string, overrides: Partial<FakeFile> = {}): FakeFile {
  return { name, sizeBytes: 4_000_000, content: 'audio', durationSec: 252, ...overrides };
}

export function createImageFile(name: string, overrides: Partial<FakeFile> = {}): FakeFile {
  return { name, sizeBytes: 2_000_000, content: 'image', ...overrides };
}

export function createFakeMediaFiles(): FakeMediaFiles {
  let pickedCount = 0;

  function pickFiles(): PickedFile[] {
    return mediaFiles.nextSelection.splice(0).map((file) => {
      const uri = `file:///cache/${++pickedCount}`;
      mediaFiles.pickedFiles.set(uri, file);
      return { uri, name: file.name, sizeBytes: file.isSizeUnknown ? null : file.sizeBytes };
    });
  }

  const mediaFiles: FakeMediaFiles = {
    nextSelection: [],
    pickedFiles: new Map(),
    storedFiles: new Map(),
    freeSpaceBytes: 10_000_000_000,
    pickAudioFiles: async () => pickFiles(),
    pickImageFile: async () => pickFiles()[0] ?? null,
    copyFile: async (pickedFile, storedName) => {
      const file = mediaFiles.pickedFiles.get(pickedFile.uri);
      if (!file || file.content === 'offline') throw new Error(`Cannot open uri=${pickedFile.uri}`);
      if (file.sizeBytes > mediaFiles.freeSpaceBytes) throw new Error('ENOSPC');
      const uri = `file:///documents/media/${storedName}`;
      mediaFiles.storedFiles.set(uri, { ...file });
      return { uri, sizeBytes: file.sizeBytes };
    },
    releasePickedFile: async (file) => {
      mediaFiles.pickedFiles.delete(file.uri);
    },
    getFreeSpaceBytes: () => mediaFiles.freeSpaceBytes,
    isImageReadable: async (uri) => mediaFiles.storedFiles.get(uri)?.content === 'image',
    listFileUris: async () => [...mediaFiles.storedFiles.keys()],
    deleteFile: async (uri) => {
      mediaFiles.storedFiles.delete(uri);
    },
  };
  return mediaFiles;
}
