import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native';

import { createMediaFilesAdapter } from '@/adapters/media-files';

import { disk } from './support/file-system-mock';

jest.mock('expo-file-system', () => jest.requireActual('./support/file-system-mock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const mediaFiles = createMediaFilesAdapter();
const documentPicker = getDocumentAsync as jest.Mock;
const imagePicker = launchImageLibraryAsync as jest.Mock;

const ORIGINAL_FILE = { uri: 'content://provider/1', name: '../../<b>Song.MP3', sizeBytes: null };
const CACHED_URI = 'file:///cache/ImagePicker/copy.heic';

beforeEach(() => {
  disk.sizesByUri = new Map([
    [ORIGINAL_FILE.uri, 500],
    [CACHED_URI, 300],
  ]);
  disk.directoryUris = new Set(['file:///cache/ImagePicker']);
  disk.freeBytes = 1000;
  documentPicker.mockResolvedValue({ canceled: true, assets: null });
  imagePicker.mockResolvedValue({ canceled: true, assets: null });
});

describe('pickers', () => {
  it('resolves to an empty list if the audio picker is cancelled', async () => {
    expect(await mediaFiles.pickAudioFiles()).toEqual([]);
  });

  it('resolves to null if the image picker is cancelled', async () => {
    expect(await mediaFiles.pickImageFile()).toBeNull();
  });

  it('offers several audio files, also mislabelled ones, without copying them', async () => {
    await mediaFiles.pickAudioFiles();

    expect(documentPicker).toHaveBeenLastCalledWith({
      type: expect.arrayContaining(['audio/*', 'application/ogg', 'application/octet-stream']),
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it.each([
    [3_000_000_000, 3_000_000_000],
    [null, null],
    [undefined, null],
    [-1, null],
    [0, null],
  ])('converts size=%s to sizeBytes=%s', async (size, expectedSizeBytes) => {
    documentPicker.mockResolvedValue({ assets: [{ ...ORIGINAL_FILE, size }] });

    expect(await mediaFiles.pickAudioFiles()).toEqual([
      { ...ORIGINAL_FILE, sizeBytes: expectedSizeBytes },
    ]);
  });

  it('names an image without a name after its copy', async () => {
    imagePicker.mockResolvedValue({ assets: [{ uri: CACHED_URI, fileName: null, fileSize: 300 }] });

    expect(await mediaFiles.pickImageFile()).toEqual({
      uri: CACHED_URI,
      name: 'copy.heic',
      sizeBytes: 300,
    });
  });

  it('deletes the copy that an interrupted image pick left behind', async () => {
    await mediaFiles.pickImageFile();

    expect(disk.sizesByUri.has(CACHED_URI)).toBe(false);
  });

  it('releases the cached copy, and never the original', async () => {
    await mediaFiles.releasePickedFile(ORIGINAL_FILE);
    await mediaFiles.releasePickedFile({ ...ORIGINAL_FILE, uri: CACHED_URI });

    expect([...disk.sizesByUri.keys()]).toEqual([ORIGINAL_FILE.uri]);
  });
});

describe('stored files', () => {
  it('copies to the stored name and measures the copy', async () => {
    expect(await mediaFiles.copyFile(ORIGINAL_FILE, 'id.mp3')).toEqual({
      uri: 'file:///files/media/id.mp3',
      sizeBytes: 500,
    });
  });

  it('leaves no partial file on a full disk', async () => {
    disk.freeBytes = 100;

    await expect(mediaFiles.copyFile(ORIGINAL_FILE, 'id.mp3')).rejects.toThrow('ENOSPC');

    expect(await mediaFiles.listFileUris()).toEqual([]);
  });

  it('reports the free space', () => {
    disk.freeBytes = 100;

    expect(mediaFiles.getFreeSpaceBytes()).toBe(100);
  });

  it('lists nothing before the first import', async () => {
    expect(await mediaFiles.listFileUris()).toEqual([]);
  });

  it('lists the URIs that copyFile returned', async () => {
    const first = await mediaFiles.copyFile(ORIGINAL_FILE, 'first');
    const second = await mediaFiles.copyFile(ORIGINAL_FILE, 'second.ogg');

    expect(await mediaFiles.listFileUris()).toEqual([first.uri, second.uri]);
  });

  it('deletes a file, and accepts one that is already gone', async () => {
    const { uri } = await mediaFiles.copyFile(ORIGINAL_FILE, 'id.mp3');

    await mediaFiles.deleteFile(uri);
    await mediaFiles.deleteFile(uri);

    expect(await mediaFiles.listFileUris()).toEqual([]);
  });
});

it.each([
  ['a decodable image', CACHED_URI, async () => ({ width: 4, height: 3 }), true],
  [
    'a deleted image whose size is cached',
    'file:///x',
    async () => ({ width: 4, height: 3 }),
    false,
  ],
  ['a file without dimensions', CACHED_URI, async () => ({ width: -1, height: -1 }), false],
  ['a decoding error', CACHED_URI, () => Promise.reject(new Error('Unknown format')), false],
])('checks readability for %s', async (_description, uri, getSize, expectedIsReadable) => {
  jest.spyOn(Image, 'getSize').mockImplementation(getSize);

  expect(await mediaFiles.isImageReadable(uri)).toBe(expectedIsReadable);
});
