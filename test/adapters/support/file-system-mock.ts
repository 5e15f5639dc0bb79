/** Replaces expo-file-system with a map, and throws where its Android implementation does. */
export const disk = {
  sizesByUri: new Map<string, number>(),
  directoryUris: new Set<string>(),
  freeBytes: 0,
};

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get name(): string {
    return Paths.basename(this.uri);
  }
}

export class File extends Entry {
  get exists(): boolean {
    return disk.sizesByUri.has(this.uri);
  }

  get size(): number {
    return disk.sizesByUri.get(this.uri) ?? 0;
  }

  delete(): void {
    if (!disk.sizesByUri.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`);
  }

  async copy(destination: File): Promise<void> {
    const directoryUri = destination.uri.slice(0, destination.uri.lastIndexOf('/'));
    if (!this.exists || !disk.directoryUris.has(directoryUri)) throw new Error('ENOENT');
    disk.sizesByUri.set(destination.uri, Math.min(this.size, disk.freeBytes));
    if (this.size > disk.freeBytes) throw new Error('ENOSPC');
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directoryUris.has(this.uri);
  }

  create(options?: { idempotent?: boolean }): void {
    if (this.exists && !options?.idempotent) throw new Error(`uri=${this.uri} already exists`);
    disk.directoryUris.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    const uris = [...disk.sizesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }

  delete(): void {
    for (const file of this.list()) file.delete();
    disk.directoryUris.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///files'),
  basename: (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1),
  get availableDiskSpace(): number {
    return disk.freeBytes;
  },
};
