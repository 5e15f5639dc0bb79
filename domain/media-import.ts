/** The limits of an import, and the causes for which a file is refused. */
import { MAX_IMAGE_SIZE_BYTES, MAX_TRACK_SIZE_BYTES, MAX_TRACKS_PER_LIST } from './limits';

export type MediaKind = 'audio' | 'image';

export type ImportFailureCause =
  'empty' | 'tooLarge' | 'undecodable' | 'storageFull' | 'unreadable' | 'listFull' | 'notSaved';

export interface ImportFailure {
  fileName: string;
  kind: MediaKind;
  cause: ImportFailureCause;
}

const MAX_SIZE_BYTES = { audio: MAX_TRACK_SIZE_BYTES, image: MAX_IMAGE_SIZE_BYTES };

/** Returns why a file of `sizeBytes` is refused, or null if its size is acceptable or unknown. */
export function checkFileSize(
  kind: MediaKind,
  sizeBytes: number | null,
): ImportFailureCause | null {
  if (sizeBytes === 0) return 'empty';
  return sizeBytes !== null && sizeBytes > MAX_SIZE_BYTES[kind] ? 'tooLarge' : null;
}

/** Returns the name of the app's copy. Only a plain extension is taken from `fileName`. */
export function createStoredFileName(id: string, fileName: string): string {
  const extension = /\.[a-z\d]{2,4}$/i.exec(fileName)?.[0] ?? '';
  return id + extension.toLowerCase();
}

/** Returns the sentence that is shown beside the name of a refused file. */
export function describeImportFailure({ kind, cause }: ImportFailure): string {
  switch (cause) {
    case 'empty':
      return 'This file is empty.';
    case 'tooLarge':
      return `This file is too large. Choose one under ${MAX_SIZE_BYTES[kind] / 1_000_000} MB.`;
    case 'undecodable':
      return kind === 'audio'
        ? 'This file can’t be played. It is damaged or isn’t audio.'
        : 'This file can’t be shown. It is damaged or isn’t a picture.';
    case 'storageFull':
      return 'There isn’t enough free space on this phone.';
    case 'unreadable':
      return 'This file couldn’t be read. If it is stored online, download it first.';
    case 'listFull':
      return `The list is full. It holds up to ${MAX_TRACKS_PER_LIST} tracks.`;
    case 'notSaved':
      return 'This file couldn’t be saved. Please try again.';
  }
}
