import { getDocumentAsync } from 'expo-document-picker';

import type { MediaFilesPort, PickedFile } from '@/services/ports';

/** `public/media-worker.js` answers requests under this path from the cache. */
const MEDIA_PATH = '/imported-media/';
const CACHE_NAME = 'imported-media';
const FREE_SPACE_BYTES = 10_000_000_000;

export interface BrowserMediaFiles extends MediaFilesPort {
  /** Files that the next picker returns without opening the file chooser. */
  nextSelection: File[];
}

/** Resolves once the service worker serves this page's requests for imported files. */
export async function startMediaWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const claimed = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
  await serviceWorker.register('/media-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await claimed;
}

export async function deleteAllMediaFiles(): Promise<void> {
  await caches.delete(CACHE_NAME);
}

export function createBrowserMediaFiles(): BrowserMediaFiles {
  async function pickFiles(type: string, multiple: boolean): Promise<PickedFile[]> {
    const selection = mediaFiles.nextSelection
      .splice(0)
      .map((file) => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size }));
    const assets =
      selection.length > 0 ? selection : (await getDocumentAsync({ type, multiple })).assets;
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
  }

  const mediaFiles: BrowserMediaFiles = {
    nextSelection: [],
    pickAudioFiles: () => pickFiles('audio/*', true),
    pickImageFile: async () => (await pickFiles('image/*', false))[0] ?? null,
    copyFile: async (file, storedName) => {
      const content = await (await fetch(file.uri)).blob();
      const uri = MEDIA_PATH + storedName;
      await (await caches.open(CACHE_NAME)).put(uri, new Response(content));
      return { uri, sizeBytes: content.size };
    },
    releasePickedFile: async (file) => URL.revokeObjectURL(file.uri),
    getFreeSpaceBytes: () => FREE_SPACE_BYTES,
    isImageReadable: async (uri) => {
      const content = await (await caches.match(uri))?.blob();
      if (!content) return false;
      return createImageBitmap(content).then(
        () => true,
        () => false,
      );
    },
    listFileUris: async () => {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      return requests.map((request) => new URL(request.url).pathname);
    },
    deleteFile: async (uri) => {
      await (await caches.open(CACHE_NAME)).delete(uri);
    },
  };
  return mediaFiles;
}
