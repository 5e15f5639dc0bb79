import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native';

import type { MediaFilesPort, PickedFile } from '@/services/ports';

/** Providers label some OGG, Opus and FLAC files, and any without an extension, `application/`. */
const AUDIO_MIME_TYPES = [
  'audio/*',
  'application/ogg',
  'application/x-flac',
  'application/octet-stream',
];

export function createMediaFilesAdapter(): MediaFilesPort {
  return {
    pickAudioFiles,
    pickImageFile,
    copyFile,
    async releasePickedFile({ uri }) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    },
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
    isImageReadable,
    async listFileUris() {
      const directory = getMediaDirectory();
      if (!directory.exists) return [];
      return directory.list().map((entry) => new File(directory, entry.name).uri);
    },
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  };
}

async function pickAudioFiles(): Promise<PickedFile[]> {
  // The picker would copy each file on the main thread, before its size can be checked.
  const { assets } = await getDocumentAsync({
    type: AUDIO_MIME_TYPES,
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: convertSize(size) }));
}

async function pickImageFile(): Promise<PickedFile | null> {
  // This picker always copies. A failed copy or a killed process leaves the copy behind.
  deleteIfPresent(new Directory(Paths.cache, 'ImagePicker'));
  // At quality 1 it copies the bytes, instead of decoding an image of unchecked size.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? Paths.basename(asset.uri),
    sizeBytes: convertSize(asset.fileSize),
  };
}

async function copyFile(
  file: PickedFile,
  storedName: string,
): Promise<{ uri: string; sizeBytes: number }> {
  const directory = getMediaDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, storedName);
  try {
    await new File(file.uri).copy(destination);
  } catch (error) {
    deleteIfPresent(destination);
    throw error;
  }
  return { uri: destination.uri, sizeBytes: destination.size };
}

async function isImageReadable(uri: string): Promise<boolean> {
  // The image cache still knows the size of a deleted file.
  if (!new File(uri).exists) return false;
  return Image.getSize(uri).then(
    ({ width, height }) => width > 0 && height > 0,
    () => false,
  );
}

function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Providers report an unknown size as null, -1 or 0. An empty file shows in its copy's size. */
function convertSize(size: number | null | undefined): number | null {
  return size && size > 0 ? size : null;
}
